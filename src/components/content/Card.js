import { View } from 'react-native';
import { cardShadow, radius, space, themedStyles } from '../../constants/theme';
import Touchable from '../controls/Touchable';

const Card = ({ style, ...props }) => {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[styles.card, style]} {...props} />;
};

const useStyles = themedStyles(colors => ({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...cardShadow(colors),
  },
}));

export default Card;
