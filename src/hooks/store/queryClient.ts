import { notifyManager, QueryClient, type Query } from '@tanstack/react-query';

import type { Store } from '../../lib/storage/store';
import type { StoreChange, Topic } from '../../lib/storage/types';

/** The store data on which a query depends. */
export interface StoreDependency {
  topics: Topic[];
  /** `null` matches every profile. */
  profileId: string | null;
  /** Narrows the topic `documents` to one document. */
  documentName?: string;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { dependency?: StoreDependency };
  }
}

// With the default, `setTimeout`, a saved record would appear at least one frame later.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

function isAffected(dependency: StoreDependency, change: StoreChange): boolean {
  const { topics, profileId, documentName } = dependency;
  return (
    topics.includes(change.topic) &&
    (profileId === null || change.profileId === null || profileId === change.profileId) &&
    (documentName === undefined ||
      change.topic !== 'documents' ||
      documentName === change.documentName)
  );
}

async function invalidateQueries(queryClient: QueryClient, changes: StoreChange[]): Promise<void> {
  const predicate = ({ meta }: Query): boolean =>
    changes.some((change) => meta?.dependency && isAffected(meta.dependency, change));
  // Invalidation alone would reuse a first read that is in flight and predates the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

/** The queries are refetched whenever `store` changes what they depend on. */
export function createQueryClient(store: Store | null): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The default network mode would pause reads and writes of the device store while offline.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
  store?.subscribe((changes) => void invalidateQueries(queryClient, changes));
  return queryClient;
}
