import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { LocalDate } from '../../../server/src/domain/records';
import type { Store } from '../../lib/storage/store';
import type { Page } from '../../lib/storage/types';
import { useSession } from '../session/useSession';
import type { StoreDependency } from './queryClient';

interface StoreQueryOptions<T> extends StoreDependency {
  /** A name, and every value other than `profileId` on which `read` depends. */
  key: readonly unknown[];
  read(store: Store): Promise<T>;
  enabled?: boolean;
  /** Shows the previous key's data while the new key loads, but never another profile's. */
  keepPreviousData?: boolean;
}

interface StorePagesOptions<T> extends StoreDependency {
  key: readonly unknown[];
  readPage(store: Store, cursor: LocalDate | null): Promise<Page<T>>;
}

export function getStoreQueryKey(profileId: string | null, key: readonly unknown[]): unknown[] {
  return [profileId, ...key];
}

/** Reads from the device store, and again whenever one of `topics` changes for `profileId`. */
export function useStoreQuery<T>(options: StoreQueryOptions<T>): UseQueryResult<T> {
  const { key, read, enabled, topics, profileId, documentName } = options;
  const { store } = useSession();
  return useQuery({
    queryKey: getStoreQueryKey(profileId, key),
    queryFn: () => read(store),
    meta: { dependency: { topics, profileId, documentName } },
    staleTime: Infinity,
    enabled,
    placeholderData: options.keepPreviousData
      ? (data, query) => (query?.queryKey[0] === profileId ? keepPreviousData(data) : undefined)
      : undefined,
  });
}

function flattenPages<T>({ pages }: InfiniteData<Page<T>>): T[] {
  return pages.flatMap((page) => page.items);
}

/** Like `useStoreQuery`, for a newest-first list. `data` holds the items of all loaded pages. */
export function useStorePages<T>(options: StorePagesOptions<T>): UseInfiniteQueryResult<T[]> {
  const { key, readPage, topics, profileId } = options;
  const { store } = useSession();
  return useInfiniteQuery({
    queryKey: getStoreQueryKey(profileId, key),
    queryFn: ({ pageParam }) => readPage(store, pageParam),
    initialPageParam: null as LocalDate | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    meta: { dependency: { topics, profileId } },
    staleTime: Infinity,
  });
}

/** Resolves after the commit, and rejects if the write failed. */
export type StoreWrite<Variables, Result = void> = (variables: Variables) => Promise<Result>;

/**
 * Writes to the device store, which invalidates the affected queries and starts a sync. It is not a
 * mutation, whose pending state would render the caller twice for a write of a few milliseconds.
 */
export function useStoreWrite<Variables = void, Result = void>(
  write: (store: Store, variables: Variables) => Promise<Result>,
): StoreWrite<Variables, Result> {
  const { store } = useSession();
  return (variables) => write(store, variables);
}
