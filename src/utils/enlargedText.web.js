import { StyleSheet } from 'react-native';

const USUAL_PX = 16;
const wanted =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PX;

export const deviceFontScale = () => wanted;

// Sizes in pixels ignore the browser's font size setting, so it is applied
// here as a phone applies its own.
export const enlargedText = (style, most) => {
  if (wanted <= 1) {
    return style;
  }
  const scale = Math.min(wanted, most);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    {
      fontSize: fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    },
  ];
};
