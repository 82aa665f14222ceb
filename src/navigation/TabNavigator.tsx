import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { CalendarScreen } from '../screens/CalendarScreen';
import { CodesScreen } from '../screens/CodesScreen';
import { CommunitiesScreen } from '../screens/CommunitiesScreen';
import { CourseworkScreen } from '../screens/CourseworkScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { TabBarHeightContext } from '../ui/useBottomInset';
import { FloatingTabBar, TAB_BAR_HEIGHT } from './FloatingTabBar';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <TabBarHeightContext value={TAB_BAR_HEIGHT}>
      <Tabs.Navigator
        initialRouteName="Home"
        backBehavior="initialRoute"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        <Tabs.Screen name="Calendar" component={CalendarScreen} />
        <Tabs.Screen name="Coursework" component={CourseworkScreen} />
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Discuss" component={CommunitiesScreen} />
        <Tabs.Screen name="Codes" component={CodesScreen} />
      </Tabs.Navigator>
    </TabBarHeightContext>
  );
}
