import InputBox from './InputBox';
import { useFormField } from './useFormField';

const TextField = ({ name, ...props }) => {
  const { value, error, setValue, touch } = useFormField(name);
  return (
    <InputBox
      value={value ?? ''}
      error={error}
      onChangeText={setValue}
      onBlur={touch}
      {...props}
    />
  );
};

export default TextField;
