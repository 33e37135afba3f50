import { View } from 'react-native';
import { cardShadow, radius, space, themedStyles } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// Phones say that a chosen button is selected, and browsers that it is pressed.
const stateOf = (role, selected) =>
  role
    ? { 'aria-checked': selected }
    : { 'aria-pressed': selected, accessibilityState: { selected } };

const Chip = ({
  title,
  label = title,
  selected,
  icon,
  trailingIcon,
  floating,
  role,
  ...props
}) => {
  const styles = useStyles();
  const ink = selected ? 'onFill' : 'soft';
  return (
    <Touchable
      role={role}
      label={label}
      style={styles.target}
      {...stateOf(role, selected)}
      {...props}
    >
      <View
        style={[
          styles.pill,
          floating && styles.floating,
          selected && styles.chosen,
        ]}
      >
        {icon && <Icon name={icon} size={16} color={ink} />}
        <AppText variant="strong" color={ink} style={styles.title}>
          {title}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={ink} />}
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 3 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  floating: { backgroundColor: colors.card, ...cardShadow(colors) },
  chosen: { backgroundColor: colors.fill, borderColor: colors.fill },
  title: { flexShrink: 1 },
}));

export default Chip;
