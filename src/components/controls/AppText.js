import { Text } from 'react-native';
import { MAX_FONT_SCALE, typography, useColors } from '../../constants/theme';
import { enlargedText } from '../../utils/enlargedText';

// `variant` names a type style and `color` a colour token.
const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...props
}) => (
  <Text
    maxFontSizeMultiplier={maxFontSizeMultiplier}
    lineBreakStrategyIOS="hangul-word"
    // Android's Text does not read aria-live.
    accessibilityLiveRegion={props['aria-live']}
    style={enlargedText(
      [
        typography[variant],
        { color: useColors()[color], textAlign: align },
        style,
      ],
      maxFontSizeMultiplier,
    )}
    {...props}
  />
);

export default AppText;
