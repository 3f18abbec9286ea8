import { z } from 'zod';

import type { Unsubscribe } from '../../platform/services';
import type { Database } from './database/database';
import type { Partition, Transaction } from './database/transaction';
import type { QueueEntry } from './database/writeQueue';
import { applyPulledChanges, type PulledChange } from './replication/pulledChanges';
import { applyPushResults, retryPrematureWrites, type PushResult } from './replication/pushResults';
import { listResendSources, queueSources, type ResendSource } from './replication/resend';

const pullStateSchema = z.object({
  cursor: z.string().nullable(),
  isFirstPullComplete: z.boolean(),
  /** The number of changes that the first pull has stored. */
  pulledCount: z.number(),
});

export type PullState = z.infer<typeof pullStateSchema>;

const PULL_STATE: Partition<PullState> = { key: 'pull-state', itemSchema: pullStateSchema };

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
  listResendSources(): Promise<ResendSource[]>;
  /** Returns the sources that are not queued yet. With the last one, the cursor is reset. */
  queueSources(sources: ResendSource[]): Promise<ResendSource[]>;
}

async function readPullState(transaction: Transaction): Promise<PullState> {
  const [state] = await transaction.read(PULL_STATE);
  return state ?? { cursor: null, isFirstPullComplete: false, pulledCount: 0 };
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

    applyPage: ({ changes, cursor, hasMore }) =>
      database.write(async (context) => {
        await applyPulledChanges(context, changes);
        const { isFirstPullComplete, pulledCount } = await readPullState(context.transaction);
        const state = {
          cursor,
          isFirstPullComplete: isFirstPullComplete || !hasMore,
          pulledCount: isFirstPullComplete ? pulledCount : pulledCount + changes.length,
        };
        await context.transaction.update(PULL_STATE, () => [state]);
        return state;
      }),

    listResendSources: () => database.write(({ transaction }) => listResendSources(transaction)),

    queueSources: (sources) =>
      database.write(async (context) => {
        const remainingSources = await queueSources(context, sources);
        if (remainingSources.length === 0) {
          await context.transaction.update(PULL_STATE, (states) =>
            states.map((state) => ({ ...state, cursor: null })),
          );
        }
        return remainingSources;
      }),
  };
}
