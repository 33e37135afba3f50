import { StyleSheet, useColorScheme } from 'react-native';
import { dark, light } from './colors';
import { font } from './font';

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
};
export const radius = { badge: 8, control: 14, card: 16, sheet: 20, pill: 999 };
export const TOUCH_SIZE = 44;

const face = (fontSize, lineHeight, weight) => ({
  fontSize,
  lineHeight,
  ...font(weight),
});
// Tabular figures also widen hyphens and spaces, so running text goes without.
const tabular = { fontVariant: ['tabular-nums'] };

export const typography = StyleSheet.create({
  figure: { ...face(26, 34, 800), ...tabular },
  header: face(24, 32, 700),
  title: face(22, 30, 800),
  price: { ...face(18, 26, 800), ...tabular },
  section: face(17, 24, 700),
  cardTitle: face(16, 22, 700),
  body: face(14, 22, 400),
  strong: face(14, 22, 600),
  amount: { ...face(14, 22, 600), ...tabular },
  caption: face(12, 18, 600),
  small: face(12, 18, 400),
});

export const cardShadow = colors => ({
  boxShadow: `0 2px 8px ${colors.shadow}`,
});
export const glowShadow = colors => ({
  boxShadow: `0 5px 10px ${colors.glowShadow}`,
});

// `ink` and `ground` name colour tokens.
export const TONES = {
  neutral: { ink: 'soft', ground: 'well' },
  info: { ink: 'link', ground: 'wash' },
  safe: { ink: 'safe', ground: 'safeWash', icon: 'checkmark-circle' },
  caution: { ink: 'caution', ground: 'cautionWash', icon: 'alert-circle' },
  danger: { ink: 'danger', ground: 'dangerWash', icon: 'warning' },
};

export const useColors = () => (useColorScheme() === 'dark' ? dark : light);

// Turns `colors => styles` into a hook that follows the device's light or dark setting.
export const themedStyles = describe => {
  const lightSheet = StyleSheet.create(describe(light));
  const darkSheet = StyleSheet.create(describe(dark));
  return function useStyles() {
    return useColors().isDark ? darkSheet : lightSheet;
  };
};
