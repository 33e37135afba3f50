import { useState } from 'react';
import { useFormField } from './useFormField';

// Keeps the text as typed while the form holds its number: '' for an empty
// field, and NaN for text that `parse` cannot read.
export const useTypedNumber = (
  name,
  { parse, write = String, tidy = text => text },
) => {
  const field = useFormField(name);
  const value = field.value ?? '';
  const [typed, setTyped] = useState(null);
  const isNumber = Number.isFinite(value);
  const written = isNumber ? write(value) : '';

  const onChangeText = raw => {
    const text = tidy(raw);
    const number = text.trim() === '' ? '' : parse(text);
    setTyped({ text, number });
    field.setValue(number);
  };

  const onBlur = () => {
    if (isNumber) {
      setTyped(null);
    }
    field.touch();
  };

  return {
    number: isNumber ? value : null,
    unreadable: Number.isNaN(value),
    setValue: field.setValue,
    inputProps: {
      value: Object.is(typed?.number, value) ? typed.text : written,
      error: field.error,
      autoComplete: 'off',
      autoCorrect: false,
      maxLength: 40,
      onChangeText,
      onBlur,
    },
  };
};
