import type { SyncStatus } from '../../lib/sync/syncLoop';

type SyncSummary =
  'rejected' | 'storage' | 'offline' | 'server' | 'repairing' | 'pending' | 'synced';

/** The one state to tell the user about; those that need the user come first. */
export function getSyncSummary(status: SyncStatus): SyncSummary {
  if (status.rejectedRecords.length > 0) return 'rejected';
  if (status.failure === 'storage') return 'storage';
  if (status.isOffline) return 'offline';
  if (status.failure === 'server') return 'server';
  if (status.isRepairPending) return 'repairing';
  return status.pendingCount > 0 ? 'pending' : 'synced';
}

export function countUnsentRecords(status: SyncStatus): number {
  return status.pendingCount + status.rejectedRecords.length;
}
