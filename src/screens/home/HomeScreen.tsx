import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useProfiles } from '../../hooks/records/useProfiles';
import { useShouldPreload } from '../../hooks/useShouldPreload';
import { useTabProfile } from '../shell/TabProfileProvider';
import { TabScreen, TabScroll } from '../shell/TabScreen';
import { HomeCards } from './HomeCards';

/** Bounds the memory of a large household. A further profile renders when it is selected. */
const MAX_PRELOADED_PROFILE_COUNT = 8;

/**
 * Keeps the other profiles' cards mounted and hidden, so that a switch renders none of them.
 * React's `Activity` would stop their queries, and skip the effect in which NativeWind unsubscribes.
 */
function ProfileCards(): ReactElement[] {
  const activeProfile = useTabProfile();
  const { data: profiles = [] } = useProfiles();
  const preloadedCount = useShouldPreload() ? MAX_PRELOADED_PROFILE_COUNT : 0;
  const mountedProfiles = profiles.filter(
    ({ id }, index) => id === activeProfile.id || index < preloadedCount,
  );
  return mountedProfiles.map((profile) => (
    <View key={profile.id} style={{ display: profile.id === activeProfile.id ? 'flex' : 'none' }}>
      <HomeCards profile={profile} />
    </View>
  ));
}

export function HomeScreen(): ReactElement {
  return (
    <TabScreen>
      <TabScroll>
        <ProfileCards />
      </TabScroll>
    </TabScreen>
  );
}
