import { ActivityIndicator } from 'react-native';
import {
  glowShadow,
  radius,
  space,
  themedStyles,
  TOUCH_SIZE,
  useColors,
} from '../../constants/theme';
import AppText from './AppText';
import Gradient from './Gradient';
import Icon from './Icon';
import Touchable from './Touchable';

const INKS = {
  primary: 'onFill',
  secondary: 'link',
  neutral: 'soft',
  text: 'link',
  call: 'onFill',
  delete: 'onFill',
  deleteText: 'danger',
};

const Button = ({
  title,
  label = title,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...props
}) => {
  const styles = useStyles();
  const colors = useColors();
  const ink = INKS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...props}
    >
      {variant === 'primary' && <Gradient />}
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={18} color={ink} />}
      <AppText
        variant={compact ? 'strong' : 'cardTitle'}
        color={ink}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: space.md },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.fill, ...glowShadow(colors) },
  secondary: { backgroundColor: colors.wash },
  neutral: { backgroundColor: colors.well },
  call: { backgroundColor: colors.call },
  delete: { backgroundColor: colors.delete },
}));

export default Button;
