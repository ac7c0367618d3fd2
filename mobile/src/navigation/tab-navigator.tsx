import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HistoryScreen } from '../screens/history/history-screen';
import { HomeScreen } from '../screens/home/home-screen';
import { SettingsScreen } from '../screens/settings/settings-screen';
import { LockBackdrop } from './lock-backdrop';
import type { TabParamList } from './routes';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

/** Home and its tab bar are transparent, so that one backdrop recolours both during a lock. */
export function TabNavigator(): ReactElement {
  return (
    <>
      <LockBackdrop />
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen
          name="Home"
          component={HomeScreen}
          options={{ sceneStyle: { backgroundColor: 'transparent' } }}
        />
        <Tab.Screen name="History" component={HistoryScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </>
  );
}
