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
    // Android's Text does not read aria-live.
    accessibilityLiveRegion={props['aria-live']}
    style={[
      typography[variant],
      { color: useColors()[color], textAlign: align },
      style,
    ]}
    {...props}
  />
);

export default AppText;
