import {
  cardShadow,
  radius,
  themedStyles,
  TOUCH_SIZE,
} from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

// `variant` is well, floating (over a map) or plain.
const IconButton = ({
  icon,
  color = 'text',
  variant = 'well',
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  well: { backgroundColor: colors.well },
  floating: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    ...cardShadow(colors),
  },
}));

export default IconButton;
