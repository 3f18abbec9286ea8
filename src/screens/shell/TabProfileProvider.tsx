import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Profile } from '../../../server/src/domain/records';
import { useActiveProfile } from '../../hooks/records/useProfiles';

const TabProfileContext = createContext<Profile | null>(null);

/** The profile of both a tab's header and its content, so that they never disagree. */
export function useTabProfile(): Profile {
  const profile = useContext(TabProfileContext);
  if (!profile) throw new Error('useTabProfile was called outside TabProfileProvider');
  return profile;
}

/** The focused tab follows a profile switch at once, and a hidden tab in a background render. */
export function TabProfileProvider({ children }: { children: ReactNode }): ReactElement {
  const activeProfile = useActiveProfile();
  const deferredProfile = useDeferredValue(activeProfile);
  const profile = useIsFocused() ? activeProfile : deferredProfile;
  return <TabProfileContext.Provider value={profile}>{children}</TabProfileContext.Provider>;
}
