import type { RecordByResource, Resource } from '../../../server/src/domain/records';
import type { Clock, Unsubscribe } from '../../platform/services';
import { splitIntoBatches } from '../collections';
import type { Database } from './database/database';
import { getEntryKey } from './database/writeQueue';
import { StoreError } from './errors';
import { deleteRecords, saveRecords, type RecordSave } from './records/localWrites';
import { getDocumentPartition } from './records/partitions';
import { readDeletedParentIds } from './records/tombstones';
import { discardEntry } from './replication/discard';
import { createStoreReader, type StoreReader } from './storeReader';
import type {
  DeletedRecord,
  DocumentKey,
  Draft,
  ParentResource,
  RecordSyncState,
  StoreChange,
} from './types';

// Each batch is one transaction. Rendering and the user's own saves run between two of them.
const WRITE_BATCH_SIZE = 250;

const SYNCED: RecordSyncState = { status: 'synced' };
const PENDING: RecordSyncState = { status: 'pending' };

/** One account's records on this device. The caller applies the domain's validation. */
export interface Store extends StoreReader {
  /** `previous` is the record that was edited, so that a new date moves it, or `null`. */
  saveRecord<R extends Resource>(
    resource: R,
    draft: Draft<R>,
    previous: RecordByResource[R] | null,
  ): Promise<RecordByResource[R]>;
  /** Matches each draft by id within its own date, and returns the number that changed. */
  saveRecords<R extends Resource>(resource: R, drafts: Draft<R>[]): Promise<number>;
  deleteRecord<R extends Resource>(
    resource: R,
    record: RecordByResource[R],
  ): Promise<DeletedRecord<R>>;
  deleteRecords<R extends Resource>(resource: R, records: RecordByResource[R][]): Promise<void>;
  restoreRecord<R extends Exclude<Resource, ParentResource>>(
    deleted: DeletedRecord<R>,
  ): Promise<void>;
  /** Replaces a rejected record with the server's version. */
  discardRejected(resource: Resource, id: string): Promise<void>;
  /** Returns the same object until the state changes. */
  getRecordSyncState(resource: Resource, id: string): RecordSyncState;

  /** `null` if the document is absent or does not match its schema. */
  readDocument<T>(key: DocumentKey<T>): Promise<T | null>;
  writeDocument<T>(key: DocumentKey<T>, value: T): Promise<void>;
  deleteDocument(key: DocumentKey<unknown>): Promise<void>;

  subscribe(listener: (changes: StoreChange[]) => void): Unsubscribe;
}

/** `editClock` gives the edit times, which decide between versions from different devices. */
export function createStore(database: Database, editClock: Clock): Store {
  const getNowMs = (): number => editClock.getTime().getTime();

  async function saveRecord<R extends Resource>(
    resource: R,
    draft: Draft<R>,
    previous: RecordByResource[R] | null,
  ): Promise<RecordByResource[R]> {
    const [result] = await database.write((context) =>
      saveRecords(context, resource, [{ draft, previous }], getNowMs()),
    );
    if (!result) throw new Error(`Saving to ${resource} returned no result`);
    return result.record;
  }

  async function saveInBatches<R extends Resource>(
    resource: R,
    drafts: Draft<R>[],
  ): Promise<number> {
    let changedCount = 0;
    for (const batch of splitIntoBatches(drafts, WRITE_BATCH_SIZE)) {
      const saves = batch.map((draft): RecordSave<R> => ({ draft, previous: null }));
      const results = await database.write((context) =>
        saveRecords(context, resource, saves, getNowMs()),
      );
      changedCount += results.filter(({ isChanged }) => isChanged).length;
    }
    return changedCount;
  }

  async function deleteInBatches<R extends Resource>(
    resource: R,
    records: RecordByResource[R][],
  ): Promise<void> {
    for (const batch of splitIntoBatches(records, WRITE_BATCH_SIZE)) {
      await database.write((context) => deleteRecords(context, resource, batch, getNowMs()));
    }
  }

  return {
    ...createStoreReader(database),
    saveRecord,
    saveRecords: saveInBatches,
    deleteRecords: deleteInBatches,

    async deleteRecord(resource, record) {
      await deleteInBatches(resource, [record]);
      return { resource, record };
    },

    async restoreRecord({ resource, record }) {
      await saveRecord(resource, record, record);
    },

    discardRejected: (resource, id) =>
      database.write(async (context) => {
        const entry = context.queue.getEntry(resource, id);
        if (entry?.state.status === 'rejected') await discardEntry(context, entry);
      }),

    getRecordSyncState(resource, id) {
      const state = database.getQueueEntries().get(getEntryKey(resource, id))?.state;
      if (!state) return SYNCED;
      return state.status === 'rejected' ? state : PENDING;
    },

    readDocument: (key) =>
      database.read(async (transaction) => {
        const [value] = await transaction.read(getDocumentPartition(key));
        return value ?? null;
      }),

    writeDocument: (key, value) =>
      database.write(async ({ transaction }) => {
        if (key.profileId && (await readDeletedParentIds(transaction)).has(key.profileId)) {
          throw new StoreError('parentDeleted', `Profile ${key.profileId} is deleted`);
        }
        await transaction.update(getDocumentPartition(key), () => [key.schema.parse(value)]);
      }),

    deleteDocument: (key) =>
      database.write(({ transaction }) => transaction.update(getDocumentPartition(key), () => [])),

    subscribe: (listener) => database.subscribe(listener),
  };
}
