import { View } from 'react-native';
import { space, themedStyles } from '../../constants/theme';

// The line between two rows.
const Rule = () => <View style={useStyles().rule} />;

const useStyles = themedStyles(colors => ({
  rule: { height: 1, marginVertical: space.xs, backgroundColor: colors.line },
}));

export default Rule;
