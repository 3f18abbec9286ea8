import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { useShouldPreload } from '../hooks/useShouldPreload';
import { ChecksScreen } from '../screens/checks/ChecksScreen';
import { ClinicalScreen } from '../screens/clinical/ClinicalScreen';
import { ClinicalTriggers } from '../screens/clinical/ClinicalTriggers';
import { HealthSyncTriggers } from '../screens/health/HealthSyncTriggers';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ReminderTriggers } from '../screens/medication/ReminderTriggers';
import { ProfileSheetProvider } from '../screens/profiles/ProfileSheetProvider';
import { RecordsScreen } from '../screens/records/RecordsScreen';
import { TabProfileProvider } from '../screens/shell/TabProfileProvider';
import type { TabParams } from './stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

/** A render error in a preloaded tab must not replace Home. */
function renderTabLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ErrorBoundary>
      <TabProfileProvider>{children}</TabProfileProvider>
    </ErrorBoundary>
  );
}

/** The bottom of the stack, so it stays mounted for as long as the account is signed in. */
export function TabNavigator(): ReactElement {
  const shouldPreload = useShouldPreload();
  return (
    <ProfileSheetProvider>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenLayout={renderTabLayout}
        screenOptions={{ headerShown: false, lazy: !shouldPreload }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Records" component={RecordsScreen} />
        <Tab.Screen name="Checks" component={ChecksScreen} />
        <Tab.Screen name="Clinical" component={ClinicalScreen} />
      </Tab.Navigator>
      <HealthSyncTriggers />
      <ReminderTriggers />
      <ClinicalTriggers />
    </ProfileSheetProvider>
  );
}
