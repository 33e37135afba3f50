import { Text } from 'react-native';
import { typography, useColors } from '../../constants/theme';
import { enlargedText } from '../../utils/enlargedText';
import { useMostScale } from './BarText';

// `variant` names a type style and `color` a colour token.
const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = Infinity,
  style,
  ...props
}) => {
  const face = typography[variant];
  const look = { color: useColors()[color], textAlign: align };
  const most = Math.min(maxFontSizeMultiplier, useMostScale(face.fontSize));
  return (
    <Text
      maxFontSizeMultiplier={most}
      lineBreakStrategyIOS="hangul-word"
      // Android's Text does not read aria-live.
      accessibilityLiveRegion={props['aria-live']}
      style={enlargedText([face, look, style], most)}
      {...props}
    />
  );
};

export default AppText;
