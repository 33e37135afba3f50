import MapScreen from '../../screens/map/MapScreen';

export default [{ name: 'Map', component: MapScreen, path: '' }];
