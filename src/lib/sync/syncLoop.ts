import type { AxiosInstance } from 'axios';

import { hasStatus, isUnreachable } from '../../api/errors';
import type { Clock, Services, Unsubscribe } from '../../platform/services';
import { createObservable, type Observable } from '../observable';
import type { QueueEntry } from '../storage/database/writeQueue';
import { StoreError } from '../storage/errors';
import { doesDiscardRemoveChildren } from '../storage/replication/discard';
import type { PullState } from '../storage/replication/pullState';
import { getSendableWrite } from '../storage/replication/pushResults';
import type { SyncStore } from '../storage/syncStore';
import type { RejectedRecord } from '../storage/types';
import { calculateRetryDelayMs } from './backoff';
import { createSyncPass } from './syncPass';

export interface SyncStatus {
  /** The device has no connection, or the last request did not reach the server. */
  isOffline: boolean;
  isSyncing: boolean;
  /** Unsent writes, without the rejected ones. */
  pendingCount: number;
  rejectedRecords: RejectedRecord[];
  /** `null` until a sync succeeds after launch. */
  lastSyncedAt: Date | null;
  /** Why the last sync failed, if the device was not offline. */
  failure: 'server' | 'storage' | null;
  isFirstPullComplete: boolean;
  /** The progress of the first pull. */
  pulledCount: number;
  /** A stored value was corrupt, so records can be missing until a pull has recovered them. */
  isRepairPending: boolean;
}

export interface SyncLoop {
  /** Resolves when a sync that started after the call has ended. A failure is in the status. */
  syncNow(): Promise<void>;
  getStatus(): SyncStatus;
  subscribe(listener: () => void): Unsubscribe;
}

interface SyncLoopOptions {
  client: AxiosInstance;
  store: SyncStore;
  services: Pick<Services, 'network' | 'lifecycle' | 'clock'>;
  serverClock: Clock;
  /** The outcome of the session's last request, from the sync loop or not. */
  isServerReachable: Observable<boolean>;
  initialPullState: PullState;
  /** Stops the loop. */
  signal: AbortSignal;
}

function summarizeQueue(
  entries: QueueEntry[],
): Pick<SyncStatus, 'pendingCount' | 'rejectedRecords'> {
  const rejectedRecords = entries.flatMap((entry) => {
    const { resource, record, state } = entry;
    if (state.status !== 'rejected' || !record) return [];
    const { httpStatus, issues } = state;
    const discardRemovesChildren = doesDiscardRemoveChildren(entry);
    return [{ resource, record, httpStatus, issues, discardRemovesChildren } as RejectedRecord];
  });
  return { pendingCount: entries.length - rejectedRecords.length, rejectedRecords };
}

function classifyFailure(error: unknown): SyncStatus['failure'] {
  if (isUnreachable(error) || hasStatus(error, 429)) return null;
  return error instanceof StoreError ? 'storage' : 'server';
}

/** Syncs after a save, on reconnect, on foreground, and on a backoff timer after a failure. */
export function startSyncLoop(options: SyncLoopOptions): SyncLoop {
  const { client, store, services, isServerReachable, initialPullState, signal } = options;
  const status = createObservable<SyncStatus>({
    isOffline: false,
    isSyncing: false,
    pendingCount: 0,
    rejectedRecords: [],
    lastSyncedAt: null,
    failure: null,
    isFirstPullComplete: initialPullState.isFirstPullComplete,
    pulledCount: initialPullState.pulledCount,
    isRepairPending: initialPullState.isRepairPending,
  });
  let isConnected = true;
  let isRateLimited = false;
  let isPassRequested = false;
  let hasSendableEntries = false;
  let failureCount = 0;
  let runningSync: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function updateStatus(changes: Partial<SyncStatus>): void {
    const isOffline = !isConnected || !isServerReachable.getValue();
    status.setValue({ ...status.getValue(), ...changes, isOffline });
  }

  function reportPullProgress({
    isFirstPullComplete,
    pulledCount,
    isRepairPending,
  }: PullState): void {
    updateStatus({ isFirstPullComplete, pulledCount, isRepairPending });
  }

  const runPass = createSyncPass(client, store, options.serverClock, reportPullProgress);

  function scheduleRetry(minDelayMs: number): void {
    clearTimeout(retryTimer);
    if (signal.aborted) return;
    failureCount += 1;
    const delayMs = Math.max(minDelayMs, calculateRetryDelayMs(failureCount));
    retryTimer = setTimeout(() => {
      isRateLimited = false;
      requestSync();
    }, delayMs);
  }

  async function attemptPass(): Promise<void> {
    clearTimeout(retryTimer);
    isPassRequested = false;
    isRateLimited = false;
    updateStatus({ isSyncing: true });
    try {
      const { repairDelayMs } = await runPass();
      if (repairDelayMs !== null && !signal.aborted) {
        retryTimer = setTimeout(requestSync, repairDelayMs);
      }
      failureCount = 0;
      updateStatus({ failure: null, lastSyncedAt: services.clock.getTime() });
    } catch (error) {
      const retryAfterSeconds = hasStatus(error, 429) ? (error.retryAfterSeconds ?? 0) : 0;
      isRateLimited = retryAfterSeconds > 0;
      scheduleRetry(retryAfterSeconds * 1000);
      updateStatus({ failure: classifyFailure(error) });
    }
  }

  async function runPasses(): Promise<void> {
    do {
      await attemptPass();
    } while (!signal.aborted && (isPassRequested || (hasSendableEntries && failureCount === 0)));
    runningSync = null;
    updateStatus({ isSyncing: false });
  }

  function syncNow(): Promise<void> {
    if (signal.aborted) return Promise.resolve();
    isPassRequested = true;
    return (runningSync ??= Promise.resolve().then(runPasses));
  }

  function requestSync(): void {
    if (isConnected && !isRateLimited) void syncNow();
  }

  function handleQueueChange(entries: QueueEntry[]): void {
    hasSendableEntries = entries.some((entry) => getSendableWrite(entry) !== null);
    updateStatus(summarizeQueue(entries));
    if (hasSendableEntries && !runningSync) requestSync();
  }

  const unsubscribers = [
    store.subscribeToQueue(handleQueueChange),
    store.subscribeToRepairRequests(() => {
      store.readPullState().then(reportPullProgress, () => updateStatus({ failure: 'storage' }));
      requestSync();
    }),
    isServerReachable.subscribe(() => {
      updateStatus({});
      if (runningSync) return;
      if (isServerReachable.getValue()) requestSync();
      // A server that returns raises no event, so only a retry can end the offline state.
      else if (!isRateLimited) scheduleRetry(0);
    }),
    services.lifecycle.subscribeToForeground(requestSync),
    services.network.subscribe((isNowConnected) => {
      isConnected = isNowConnected;
      updateStatus({});
      requestSync();
    }),
  ];
  signal.addEventListener('abort', () => {
    clearTimeout(retryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  });
  // An offline launch runs no pass, and still needs its pending count.
  store.loadQueue().then(handleQueueChange, () => updateStatus({ failure: 'storage' }));

  return { syncNow, getStatus: status.getValue, subscribe: status.subscribe };
}
