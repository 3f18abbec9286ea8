import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ChecksScreen } from '../screens/checks/ChecksScreen';
import { ClinicalScreen } from '../screens/clinical/ClinicalScreen';
import { ClinicalTriggers } from '../screens/clinical/ClinicalTriggers';
import { HealthSyncTriggers } from '../screens/health/HealthSyncTriggers';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ReminderTriggers } from '../screens/medication/ReminderTriggers';
import { RecordsScreen } from '../screens/records/RecordsScreen';
import type { TabParams } from './stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

/** The bottom of the stack, so it stays mounted for as long as the account is signed in. */
export function TabNavigator(): ReactElement {
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Records" component={RecordsScreen} />
        <Tab.Screen name="Checks" component={ChecksScreen} />
        <Tab.Screen name="Clinical" component={ClinicalScreen} />
      </Tab.Navigator>
      <HealthSyncTriggers />
      <ReminderTriggers />
      <ClinicalTriggers />
    </>
  );
}
