import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Profile } from '../../../server/src/domain/records';
import { createSelfProfile, type SelfProfileFields } from '../../lib/session/profileWrites';
import { ACTIVE_PROFILE_ID_KEY, useProfiles } from '../records/useProfiles';
import { useDocument } from '../store/useDocument';
import { useStoreQuery } from '../store/useStoreQuery';
import { useServices } from '../useServices';
import { useSession } from './useSession';
import { useSyncSelector } from './useSyncStatus';

type AccountSetup =
  | { status: 'loading' }
  | { status: 'pulling'; pulledCount: number; hasFailed: boolean; retry(): void }
  | { status: 'needsSelfProfile' }
  | { status: 'ready' };

/** What stands between a sign-in and Home. It asks for a name only if the server has none. */
export function useAccountSetup(): AccountSetup {
  const { sync } = useSession();
  const isPulled = useSyncSelector((status) => status.isFirstPullComplete);
  const pulledCount = useSyncSelector((status) => status.pulledCount);
  const hasFailed = useSyncSelector(
    ({ isFirstPullComplete, isSyncing, isOffline, failure }) =>
      !isFirstPullComplete && !isSyncing && (isOffline || failure !== null),
  );
  const profiles = useProfiles();
  const activeProfileId = useDocument(ACTIVE_PROFILE_ID_KEY);
  // `profiles` can predate the last page of the pull; this query starts after it.
  const isSelfMissing = useStoreQuery({
    key: ['isSelfMissing'],
    profileId: null,
    topics: ['profiles'],
    enabled: isPulled,
    read: async (store) => !(await store.listProfiles()).some((profile) => profile.isSelf),
  });

  if (profiles.isLoadingError) throw profiles.error;
  if (!isPulled) {
    return { status: 'pulling', pulledCount, hasFailed, retry: () => void sync.syncNow() };
  }
  if (profiles.data?.some((profile) => profile.isSelf) && !activeProfileId.isPending) {
    return { status: 'ready' };
  }
  return { status: isSelfMissing.data ? 'needsSelfProfile' : 'loading' };
}

export function useCreateSelfProfile(): UseMutationResult<Profile, Error, SelfProfileFields> {
  const session = useSession();
  const { clock } = useServices();
  return useMutation({
    mutationFn: (fields) => createSelfProfile(session, fields, clock.getTime()),
  });
}
