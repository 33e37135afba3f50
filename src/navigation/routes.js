import account from './screens/account';
import cost from './screens/cost';
import jeonse from './screens/jeonse';
import listing from './screens/listing';
import map from './screens/map';
import market from './screens/market';
import paneTabs from './screens/paneTabs';
import prices from './screens/prices';

const SCREENS = [
  account,
  cost,
  jeonse,
  listing,
  map,
  market,
  paneTabs,
  prices,
].flat();

const TAB_LOOKS = {
  Map: { icon: 'map' },
  Prices: { icon: 'stats-chart' },
  Check: { icon: 'shield-checkmark', raised: true },
  Agents: { icon: 'people' },
  Account: { icon: 'person' },
};

export const TABS = Object.entries(TAB_LOOKS).flatMap(([name, look]) =>
  SCREENS.filter(screen => screen.name === name).map(screen => ({
    ...screen,
    ...look,
  })),
);

export const PUSHED_SCREENS = SCREENS.filter(({ name }) => !TAB_LOOKS[name]);
