import type { RecordByResource, Resource } from '../../../server/src/domain/records';
import type { RecordSave } from '../../lib/storage/records/localWrites';
import type { DeletedRecord } from '../../lib/storage/types';
import { useStoreWrite, type StoreWrite } from './useStoreQuery';

interface RecordReference {
  resource: Resource;
  id: string;
}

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

export function useDiscardRejected(): StoreWrite<RecordReference> {
  return useStoreWrite((store, { resource, id }) => store.discardRejected(resource, id));
}
