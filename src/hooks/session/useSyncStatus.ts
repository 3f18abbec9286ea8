import { useState, useSyncExternalStore } from 'react';

import type { FieldIssue } from '../../../server/src/domain/issues';
import type { Resource } from '../../../server/src/domain/records';
import type { RecordSyncState } from '../../lib/storage/types';
import type { SyncStatus } from '../../lib/sync/syncLoop';
import { useSession } from './useSession';

/** Renders again only when the selected value changes. `select` must not create an object. */
export function useSyncSelector<T>(select: (status: SyncStatus) => T): T {
  const { sync } = useSession();
  return useSyncExternalStore(sync.subscribe, () => select(sync.getStatus()));
}

export function useSyncStatus(): SyncStatus {
  return useSyncSelector((status) => status);
}

export function useIsOffline(): boolean {
  return useSyncSelector((status) => status.isOffline);
}

export function useIsRepairPending(): boolean {
  return useSyncSelector((status) => status.isRepairPending);
}

export function useRecordSyncState(resource: Resource, id: string): RecordSyncState {
  const { store } = useSession();
  return useSyncExternalStore(store.subscribe, () => store.getRecordSyncState(resource, id));
}

/** The server's objections to a record as of the first render, for its form's `initialIssues`. */
export function useRejectionIssues(resource: Resource, id: string): FieldIssue[] {
  const { store } = useSession();
  const [state] = useState(() => store.getRecordSyncState(resource, id));
  return state.status === 'rejected' ? state.issues : [];
}
