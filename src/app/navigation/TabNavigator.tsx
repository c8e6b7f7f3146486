import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { HealthScreen } from '../health/HealthScreen';
import { HomeScreen } from '../home/HomeScreen';
import { LogScreen } from '../log/LogScreen';
import { RecordScreen } from '../record/RecordScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Record" component={RecordScreen} />
      <Tabs.Screen name="Log" component={LogScreen} />
      <Tabs.Screen name="Health" component={HealthScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
