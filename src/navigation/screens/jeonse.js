import JeonseCheckScreen from '../../screens/checks/jeonse/JeonseCheckScreen';
import JeonseHistoryScreen from '../../screens/checks/jeonse/JeonseHistoryScreen';

export default [
  {
    name: 'JeonseCheck',
    component: JeonseCheckScreen,
    path: 'jeonse-check',
    parse: { areaM2: Number, depositKrw: Number, checkId: Number },
  },
  {
    name: 'JeonseHistory',
    component: JeonseHistoryScreen,
    path: 'jeonse-history',
  },
];
