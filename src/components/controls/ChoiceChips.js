import Chip from './Chip';
import ChipRow from './ChipRow';

// One of `options`, each { value, label }.
const ChoiceChips = ({
  label,
  options,
  value,
  onChange,
  disabled,
  floating,
  ...props
}) => (
  <ChipRow role="radiogroup" aria-label={label} {...props}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        role="radio"
        title={option.label}
        selected={option.value === value}
        disabled={disabled}
        floating={floating}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ChipRow>
);

export default ChoiceChips;
