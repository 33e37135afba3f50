import { Platform } from 'react-native';
import { PUSHED_SCREENS, TABS } from './routes';

const pathsOf = screens =>
  Object.fromEntries(
    screens.map(({ name, path, parse, stringify }) => [
      name,
      { path, parse, stringify },
    ]),
  );

// In a browser each screen has an address. The phone apps register no links.
export const linking = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(PUSHED_SCREENS) },
  },
};
