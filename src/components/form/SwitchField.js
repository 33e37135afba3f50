import { View } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import AppText from '../controls/AppText';
import Touchable from '../controls/Touchable';
import Field from './Field';
import { useFormField } from './useFormField';

// The whole row is the switch, which makes a target that a thumb can hit.
const SwitchField = ({ name, label, hint, disabled }) => {
  const styles = useStyles();
  const { value, error, setValue } = useFormField(name);
  return (
    <Field error={error}>
      <Touchable
        role="switch"
        label={label}
        accessibilityHint={hint}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={() => setValue(!value)}
        style={styles.row}
      >
        <View style={styles.words}>
          <AppText variant="strong">{label}</AppText>
          {Boolean(hint) && (
            <AppText variant="small" color="muted">
              {hint}
            </AppText>
          )}
        </View>
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
    </Field>
  );
};

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldEdge,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.fill },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
}));

export default SwitchField;
