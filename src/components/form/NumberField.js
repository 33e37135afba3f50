import { Platform } from 'react-native';
import InputBox from './InputBox';
import { useTypedNumber } from './useTypedNumber';

// The number pads of iOS have no minus key.
export const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
});

export const parseNumber = typed => {
  const text = typed
    .normalize('NFKC')
    .trim()
    .replace(/,(?=\d{3})/g, '');
  return /^-?\d+\.?\d*$/.test(text) ? Number(text) : NaN;
};

const NumberField = ({ name, decimal, signed, ...props }) => {
  const { inputProps } = useTypedNumber(name, { parse: parseNumber });
  const keypad = decimal ? 'decimal-pad' : 'number-pad';
  return (
    <InputBox
      keyboardType={signed ? SIGNED_KEYPAD : keypad}
      {...inputProps}
      {...props}
    />
  );
};

export default NumberField;
