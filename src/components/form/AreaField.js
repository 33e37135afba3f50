import { parseArea } from '../../../domain/areaText';
import { useFormat } from '../../hooks';
import InputBox from './InputBox';
import { useTypedNumber } from './useTypedNumber';

const AreaField = ({ name, ...props }) => {
  const format = useFormat();
  const { number, inputProps } = useTypedNumber(name, { parse: parseArea });
  return (
    <InputBox
      keyboardType="decimal-pad"
      unit="m²"
      readBack={number > 0 && format.pyeong(number)}
      {...inputProps}
      {...props}
    />
  );
};

export default AreaField;
