import type { UseQueryResult } from '@tanstack/react-query';

import type { DocumentKey } from '../../lib/storage/types';
import { getStoreQueryKey, useStoreQuery, useStoreWrite, type StoreWrite } from './useStoreQuery';

export function getDocumentQueryKey({ profileId, name }: DocumentKey<unknown>): unknown[] {
  return getStoreQueryKey(profileId, ['document', name]);
}

export function useDocument<T>(key: DocumentKey<T>): UseQueryResult<T | null> {
  return useStoreQuery({
    key: ['document', key.name],
    profileId: key.profileId,
    topics: ['documents'],
    documentName: key.name,
    read: (store) => store.readDocument(key),
  });
}

/** A value of `null` deletes the document. */
export function useWriteDocument<T>(key: DocumentKey<T>): StoreWrite<T | null> {
  return useStoreWrite((store, value) =>
    value === null ? store.deleteDocument(key) : store.writeDocument(key, value),
  );
}
