import { PixelRatio } from 'react-native';

export const deviceFontScale = () => PixelRatio.getFontScale();

// A phone applies its own text size setting.
export const enlargedText = style => style;
