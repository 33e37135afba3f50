import { Text } from 'react-native';
import { typography, useColors } from '../../constants/theme';

// `variant` names a type style and `color` a colour token.
const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}) => (
  <Text
    maxFontSizeMultiplier={2}
    lineBreakStrategyIOS="hangul-word"
    style={[
      typography[variant],
      { color: useColors()[color], textAlign: align },
      style,
    ]}
    {...props}
  />
);

export default AppText;
