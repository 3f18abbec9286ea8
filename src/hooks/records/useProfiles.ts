import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { z } from 'zod';

import type { Profile } from '../../../server/src/domain/records';
import { saveProfile, type SaveProfileOutcome } from '../../lib/session/profileWrites';
import type { RecordSave } from '../../lib/storage/records/localWrites';
import type { DocumentKey } from '../../lib/storage/types';
import { useSession } from '../session/useSession';
import { getDocumentQueryKey, useDocument, useWriteDocument } from '../store/useDocument';
import { useStoreQuery } from '../store/useStoreQuery';

export const ACTIVE_PROFILE_ID_KEY: DocumentKey<string> = {
  name: 'active-profile-id',
  profileId: null,
  schema: z.string(),
};

export function useProfiles(): UseQueryResult<Profile[]> {
  return useStoreQuery({
    key: ['profiles'],
    profileId: null,
    topics: ['profiles'],
    read: (store) => store.listProfiles(),
  });
}

/** Only for components that are mounted while `useAccountSetup` is `ready`. */
export function useSelfProfile(): Profile {
  const selfProfile = useProfiles().data?.find((profile) => profile.isSelf);
  if (!selfProfile) throw new Error('useSelfProfile was called before the account setup is ready');
  return selfProfile;
}

/** The selected profile, or the self profile if that one is deleted. */
export function useActiveProfile(): Profile {
  const selfProfile = useSelfProfile();
  const activeId = useDocument(ACTIVE_PROFILE_ID_KEY).data;
  return useProfiles().data?.find((profile) => profile.id === activeId) ?? selfProfile;
}

/** Switches at once, and rejects if the selection could not be stored for the next launch. */
export function useSetActiveProfile(): (profileId: string) => Promise<void> {
  const queryClient = useQueryClient();
  const writeProfileId = useWriteDocument(ACTIVE_PROFILE_ID_KEY);
  return (profileId) => {
    queryClient.setQueryData(getDocumentQueryKey(ACTIVE_PROFILE_ID_KEY), profileId);
    return writeProfileId(profileId);
  };
}

export function useSaveProfile(): UseMutationResult<
  SaveProfileOutcome,
  Error,
  RecordSave<'profiles'>
> {
  const session = useSession();
  return useMutation({
    mutationFn: ({ draft, previous }) => saveProfile(session, draft, previous),
  });
}
