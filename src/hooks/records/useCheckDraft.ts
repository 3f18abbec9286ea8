import type { UseQueryResult } from '@tanstack/react-query';

import type { CheckKind } from '../../../server/src/domain/records';
import { getDraftKey, type CheckDraft } from '../../lib/checks/draft';
import { useWriteDocument } from '../store/useDocument';
import { useStoreQuery } from '../store/useStoreQuery';

export function useCheckDraft(
  profileId: string,
  kind: CheckKind,
): UseQueryResult<CheckDraft | null> {
  const key = getDraftKey(profileId, kind);
  return useStoreQuery({
    key: ['checkDraft', kind],
    profileId,
    topics: ['documents', 'checks'],
    documentName: key.name,
    async read(store) {
      const draft = await store.readDocument(key);
      const results = await store.listChecks(profileId);
      // The app may have been killed between saving the result and deleting its draft.
      return results.some(({ id }) => id === draft?.id) ? null : draft;
    },
  });
}

/** The returned function stores a draft; `null` deletes it. */
export function useWriteCheckDraft(
  profileId: string,
  kind: CheckKind,
): (draft: CheckDraft | null) => Promise<void> {
  return useWriteDocument(getDraftKey(profileId, kind));
}
