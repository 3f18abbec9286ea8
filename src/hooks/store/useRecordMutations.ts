import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { RecordByResource, Resource } from '../../../server/src/domain/records';
import { discardRejectedRecord } from '../../lib/session/rejectedWrites';
import type { RecordSave } from '../../lib/storage/records/localWrites';
import type { DeletedRecord, RejectedRecord } from '../../lib/storage/types';
import { useSession } from '../session/useSession';
import { useStoreWrite, type StoreWrite } from './useStoreQuery';

export function useSaveRecord<R extends Resource>(
  resource: R,
): StoreWrite<RecordSave<R>, RecordByResource[R]> {
  return useStoreWrite((store, { draft, previous }) => store.saveRecord(resource, draft, previous));
}

export function useDeleteRecord<R extends Resource>(
  resource: R,
): StoreWrite<RecordByResource[R], DeletedRecord<R>> {
  return useStoreWrite((store, record) => store.deleteRecord(resource, record));
}

export function useDiscardRejected(): UseMutationResult<void, Error, RejectedRecord> {
  const session = useSession();
  return useMutation({ mutationFn: (rejected) => discardRejectedRecord(session, rejected) });
}
