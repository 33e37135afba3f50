import CheckScreen from '../../screens/checks/CheckScreen';
import AgentsScreen from '../../screens/AgentsScreen';

export default [
  { name: 'Check', component: CheckScreen, path: 'check/:pane?' },
  { name: 'Agents', component: AgentsScreen, path: 'agents/:pane?' },
];
