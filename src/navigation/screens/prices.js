import OfficeScreen from '../../screens/offices/OfficeScreen';
import ComplexScreen from '../../screens/prices/complex/ComplexScreen';
import FinderScreen from '../../screens/prices/finder/FinderScreen';
import SavedFiltersScreen from '../../screens/prices/finder/SavedFiltersScreen';
import PricesScreen from '../../screens/prices/PricesScreen';

export default [
  { name: 'Prices', component: PricesScreen, path: 'prices' },
  {
    name: 'Complex',
    component: ComplexScreen,
    path: 'complexes/:complexId',
    parse: { complexId: Number, areaType: Number },
  },
  {
    name: 'Finder',
    component: FinderScreen,
    path: 'finder',
    parse: { filterId: Number },
  },
  { name: 'SavedFilters', component: SavedFiltersScreen, path: 'filters' },
  {
    name: 'Office',
    component: OfficeScreen,
    path: 'offices/:officeId',
    parse: { officeId: Number },
  },
];
