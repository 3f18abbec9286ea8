import { Activity, useDeferredValue, type ReactElement } from 'react';

import { useProfiles } from '../../hooks/records/useProfiles';
import { useIsProfileSheetOpen } from '../profiles/ProfileSheetProvider';
import { useTabProfile } from '../shell/TabProfileProvider';
import { TabScreen, TabScroll } from '../shell/TabScreen';
import { HomeCards } from './HomeCards';

/** While the profile sheet is open, the other profiles' cards render hidden, ready for a switch. */
function ProfileCards(): ReactElement[] {
  const activeProfile = useTabProfile();
  const { data: profiles = [] } = useProfiles();
  const isSwitchExpected = useDeferredValue(useIsProfileSheetOpen());
  return (isSwitchExpected ? profiles : [activeProfile]).map((profile) => (
    <Activity key={profile.id} mode={profile.id === activeProfile.id ? 'visible' : 'hidden'}>
      <HomeCards profile={profile} />
    </Activity>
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
