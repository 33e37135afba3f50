import { useState } from 'react';
import { radius, space, themedStyles } from '../../constants/theme';
import Row from '../content/Row';
import AppText from '../controls/AppText';
import BareInput from '../controls/BareInput';
import Field from './Field';

// A typed field. `readBack` says the value in other words, beside the label.
const InputBox = ({
  label,
  hint,
  error,
  readBack,
  unit,
  accessory,
  style,
  onFocus,
  onBlur,
  ...props
}) => {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field hint={hint} error={error} style={style}>
      <Row spread wrap gap="xs">
        <AppText variant="strong" style={styles.label}>
          {label}
        </AppText>
        {Boolean(readBack) && (
          <AppText aria-live="polite" variant="strong" color="link">
            {readBack}
          </AppText>
        )}
      </Row>
      <Row
        style={[
          styles.box,
          accessory && styles.withAccessory,
          focused && styles.focused,
          error && styles.wrong,
        ]}
      >
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur();
          }}
          {...props}
        />
        {Boolean(unit) && (
          <AppText variant="strong" color="muted">
            {unit}
          </AppText>
        )}
        {accessory}
      </Row>
    </Field>
  );
};

const useStyles = themedStyles(colors => ({
  label: { flexShrink: 1 },
  box: {
    minHeight: 56,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  withAccessory: { paddingRight: space.xs },
  focused: {
    borderColor: colors.fill,
    boxShadow: `0 0 0 3px ${colors.faintGlow}`,
  },
  wrong: { borderColor: colors.delete },
}));

export default InputBox;
