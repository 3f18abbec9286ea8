import { useEffect, type ReactElement } from 'react';

import type { Profile } from '../../../server/src/domain/records';
import { useClinicalRefresh } from '../../hooks/records/useClinical';
import { useProfiles } from '../../hooks/records/useProfiles';
import { useIsOffline } from '../../hooks/session/useSyncStatus';
import { useServices } from '../../hooks/useServices';

const BACKGROUND_MAX_AGE_MS = 15 * 60_000;

function ProfileTriggers({ profile }: { profile: Profile }): null {
  const { lifecycle } = useServices();
  const { refreshCache } = useClinicalRefresh(profile);
  const isOffline = useIsOffline();

  // `refreshCache` changes with the link code.
  useEffect(() => void refreshCache(), [refreshCache]);

  useEffect(() => {
    if (isOffline) return undefined;
    const refreshIfStale = (): void => void refreshCache(BACKGROUND_MAX_AGE_MS);
    refreshIfStale();
    return lifecycle.subscribeToForeground(refreshIfStale);
  }, [isOffline, lifecycle, refreshCache]);

  return null;
}

/** Keeps every profile's clinical cache current, so that it is there without a connection. */
export function ClinicalTriggers(): ReactElement {
  const profiles = useProfiles().data ?? [];
  return (
    <>
      {profiles.map((profile) => (
        <ProfileTriggers key={profile.id} profile={profile} />
      ))}
    </>
  );
}
