import Ionicons from '@react-native-vector-icons/ionicons/static';
import { useColors } from '../../constants/theme';

// Decoration: the control or text beside an icon carries its meaning.
const Icon = ({ size = 20, color = 'soft', ...props }) => (
  <Ionicons aria-hidden size={size} color={useColors()[color]} {...props} />
);

export default Icon;
