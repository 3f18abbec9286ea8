import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { DocumentKey } from '../lib/storage/types';
import { useStoreMutation, useStoreQuery } from './useStoreQuery';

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
export function useWriteDocument<T>(key: DocumentKey<T>): UseMutationResult<void, Error, T | null> {
  return useStoreMutation((store, value) =>
    value === null ? store.deleteDocument(key) : store.writeDocument(key, value),
  );
}
