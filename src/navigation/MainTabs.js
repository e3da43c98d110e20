import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useAreaEntries } from '../components';
import { PillTabBar } from './PillTabBar';

const Tab = createBottomTabNavigator();

export function MainTabs() {
  const tabs = useAreaEntries('tabs');
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <PillTabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, Component }) => (
        <Tab.Screen key={name} name={name} component={Component} />
      ))}
    </Tab.Navigator>
  );
}
