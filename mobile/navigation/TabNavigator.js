import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CommunityScreen from '../screens/community/CommunityScreen.js';
import ExploreScreen from '../screens/explore/ExploreScreen.js';
import DashboardScreen from '../screens/home/DashboardScreen.js';
import LanguageScreen from '../screens/language/LanguageScreen.js';
import MeScreen from '../screens/me/MeScreen.js';
import TabBar from './TabBar.js';

const Tab = createBottomTabNavigator();

export const TAB_ROUTES = [
  { name: 'Home', path: '', icon: 'home', component: DashboardScreen },
  { name: 'Explore', path: 'explore', icon: 'compass', component: ExploreScreen, isDark: true },
  { name: 'Language', path: 'language', icon: 'language', component: LanguageScreen },
  { name: 'Community', path: 'community', icon: 'people', component: CommunityScreen },
  { name: 'Me', path: 'me', icon: 'person', component: MeScreen },
];

const renderTabBar = ({ state, navigation }) => (
  <TabBar tabs={TAB_ROUTES} state={state} navigation={navigation} />
);

export default function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TAB_ROUTES.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
