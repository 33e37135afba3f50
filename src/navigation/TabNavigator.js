import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CoveredEdge from '../components/frame/CoveredEdge';
import { useSession } from '../stores/session';
import { TABS } from './routes';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

// Signing out starts every tab afresh, so nothing that the person typed stays.
const TabContent = ({ children }) => (
  <CoveredEdge key={useSession(session => session.signOuts)} edge="bottom">
    {children}
  </CoveredEdge>
);

const renderTabBar = props => <TabBar {...props} />;
const renderContent = ({ children }) => <TabContent>{children}</TabContent>;

const TabNavigator = () => (
  <Tabs.Navigator
    tabBar={renderTabBar}
    screenLayout={renderContent}
    screenOptions={{ headerShown: false }}
  >
    {TABS.map(({ name, component, icon, raised }) => (
      <Tabs.Screen
        key={name}
        name={name}
        component={component}
        options={{ icon, raised }}
      />
    ))}
  </Tabs.Navigator>
);

export default TabNavigator;
