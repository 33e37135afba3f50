import { useField } from 'formik';
import { useState } from 'react';
import { exactWonText, groupDigits, parseWon } from '../../../domain/wonText';
import Field from '../../components/Field';
import { useWording } from '../../hooks/useWording';

// Reads 9억 and 900M as well as digits. Unclear text stays, and the schema refuses it.
const WonField = ({ name, ...field }) => {
  const { t, language } = useWording();
  const [{ value }, , { setValue, setTouched }] = useField(name);
  const [typing, setTyping] = useState(null);
  const isAmount = Number.isFinite(value);
  const change = ({ target }) => {
    const krw = parseWon(target.value);
    setTyping(target.value);
    setValue(Number.isNaN(krw) ? target.value.trim() : krw);
  };
  const leave = () => {
    setTyping(null);
    setTouched(true);
  };
  return (
    <Field
      {...field}
      name={name}
      unit={t('wonUnit')}
      value={typing ?? (isAmount ? groupDigits(value) : (value ?? ''))}
      hint={isAmount && exactWonText(value, language)}
      onChange={change}
      onBlur={leave}
    />
  );
};

export default WonField;
