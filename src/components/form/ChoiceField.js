import ChoiceChips from '../controls/ChoiceChips';
import Field from './Field';
import { useFormField } from './useFormField';

// With `optional`, tapping the chosen chip takes the answer back.
const ChoiceField = ({ name, label, hint, optional, style, ...props }) => {
  const { value, error, setValue } = useFormField(name);
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <ChoiceChips
        label={label}
        value={value}
        onChange={choice =>
          setValue(optional && choice === value ? '' : choice)
        }
        {...props}
      />
    </Field>
  );
};

export default ChoiceField;
