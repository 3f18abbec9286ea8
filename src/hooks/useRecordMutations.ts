import type { UseMutationResult } from '@tanstack/react-query';

import type { RecordByResource, Resource } from '../../server/src/domain/records';
import type { RecordSave } from '../lib/storage/localWrites';
import type { DeletedRecord, ParentResource } from '../lib/storage/types';
import { useStoreMutation } from './useStoreQuery';

type RestorableRecord = DeletedRecord<Exclude<Resource, ParentResource>>;

interface RecordReference {
  resource: Resource;
  id: string;
}

export function useSaveRecord<R extends Resource>(
  resource: R,
): UseMutationResult<RecordByResource[R], Error, RecordSave<R>> {
  return useStoreMutation((store, { draft, previous }) =>
    store.saveRecord(resource, draft, previous),
  );
}

export function useDeleteRecord<R extends Resource>(
  resource: R,
): UseMutationResult<DeletedRecord<R>, Error, RecordByResource[R]> {
  return useStoreMutation((store, record) => store.deleteRecord(resource, record));
}

/** Undoes a deletion. `mutateAsync` also works after the component has unmounted. */
export function useRestoreRecord(): UseMutationResult<void, Error, RestorableRecord> {
  return useStoreMutation((store, deleted) => store.restoreRecord(deleted));
}

export function useDiscardRejected(): UseMutationResult<void, Error, RecordReference> {
  return useStoreMutation((store, { resource, id }) => store.discardRejected(resource, id));
}
