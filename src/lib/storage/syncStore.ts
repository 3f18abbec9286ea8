import type { Unsubscribe } from '../../platform/services';
import type { Database, WriteContext } from './database/database';
import type { QueueEntry } from './database/writeQueue';
import { applyPulledChanges, type PulledChange } from './replication/pulledChanges';
import { readPullState, updatePullState, type PullState } from './replication/pullState';
import { applyPushResults, retryPrematureWrites, type PushResult } from './replication/pushResults';
import { rebuildStore } from './replication/rebuild';
import { REPAIR_REQUESTS } from './replication/repairRequests';
import { listResendSources, queueSources, type ResendSource } from './replication/resend';
import type { RepairKind } from './types';

export interface ChangePage {
  changes: PulledChange[];
  cursor: string;
  hasMore: boolean;
}

/** The side of the device store that the sync loop uses. */
export interface SyncStore {
  loadQueue(): Promise<QueueEntry[]>;
  subscribeToQueue(listener: (entries: QueueEntry[]) => void): Unsubscribe;
  applyPushResults(results: PushResult[]): Promise<void>;
  /** Makes records pending again that were rejected only for a time that has since passed. */
  retryPrematureWrites(serverNowMs: number): Promise<void>;
  readPullState(): Promise<PullState>;
  /** Stores the changes and the cursor in one write. */
  applyPage(page: ChangePage): Promise<PullState>;
  /** The repairs that corrupt values have requested and that no `restartPull` has covered. */
  listRepairRequests(): Promise<readonly RepairKind[]>;
  subscribeToRepairRequests(listener: () => void): Unsubscribe;
  /** Recovers whatever needs no server, and finds every corrupt value. */
  rebuild(): Promise<void>;
  listResendSources(): Promise<ResendSource[]>;
  /** Returns the sources that are not queued yet. */
  queueSources(sources: ResendSource[]): Promise<ResendSource[]>;
  /** Stores `startCursor`, and removes the repair requests that `completedKind` covers. */
  restartPull(startCursor: string, completedKind: RepairKind): Promise<void>;
}

async function applyPage(
  context: WriteContext,
  { changes, cursor, hasMore }: ChangePage,
): Promise<void> {
  const { transaction } = context;
  const { isFirstPullComplete, pulledCount, isRepairPending } = await readPullState(transaction);
  await applyPulledChanges(context, changes);
  // While a request exists, the cursor can be past the records that a corrupt value has lost.
  const isComplete = !hasMore && (await transaction.read(REPAIR_REQUESTS)).length === 0;
  await updatePullState(transaction, {
    cursor,
    isFirstPullComplete: isFirstPullComplete || isComplete,
    pulledCount: isFirstPullComplete ? pulledCount : pulledCount + changes.length,
    isRepairPending: isRepairPending && !isComplete,
  });
}

export function createSyncStore(database: Database): SyncStore {
  return {
    loadQueue: async () => [...(await database.loadQueueEntries()).values()],

    subscribeToQueue: (listener) =>
      database.subscribe((changes) => {
        if (changes.some(({ topic }) => topic === 'queue')) {
          listener([...database.getQueueEntries().values()]);
        }
      }),

    applyPushResults: (results) => database.write((context) => applyPushResults(context, results)),

    retryPrematureWrites: (serverNowMs) =>
      database.write(async ({ queue }) => retryPrematureWrites(queue, serverNowMs)),

    readPullState: () => database.read(readPullState),

    async applyPage(page) {
      await database.write((context) => applyPage(context, page));
      // The commit changes the state again if the write has read a corrupt value.
      return database.read(readPullState);
    },

    listRepairRequests: () => database.read((transaction) => transaction.read(REPAIR_REQUESTS)),

    subscribeToRepairRequests: (listener) =>
      database.subscribe((changes) => {
        if (changes.some(({ topic }) => topic === 'repairs')) listener();
      }),

    rebuild: () => rebuildStore(database),

    listResendSources: () => database.write(listResendSources),

    queueSources: (sources) => database.write((context) => queueSources(context, sources)),

    restartPull: (startCursor, completedKind) =>
      database.write(async ({ transaction }) => {
        await updatePullState(transaction, { cursor: startCursor });
        await transaction.update(REPAIR_REQUESTS, (kinds) =>
          completedKind === 'resend' ? [] : kinds.filter((kind) => kind === 'resend'),
        );
      }),
  };
}
