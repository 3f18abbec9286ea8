import { groupBy } from '../collections.ts';
import type { Queryable } from '../db/database.ts';
import type { Timestamp } from '../domain/records.ts';
import { deleteTombstones, findTombstones, upsertTombstones } from './repository.ts';
import type {
  EntrySource,
  FeedColumns,
  RecordInput,
  ResourceDefinition,
  SyncedRecord,
} from './resourceDefinition.ts';

/** The state of one id: a record, or a tombstone if `record` is `null`. */
export interface Entry<R> extends FeedColumns {
  id: string;
  record: R | null;
  profileId: string | null;
  /** The record's `updatedAt`, or the time of its deletion. */
  editedAt: Timestamp;
}

/** By id. An id that was never written or deleted is absent. */
export type Entries<R> = Map<string, Entry<R>>;

export async function loadEntries<R extends SyncedRecord>(
  database: Queryable,
  definition: EntrySource<R>,
  accountId: string,
  ids: string[],
): Promise<Entries<R>> {
  const [rows, tombstones] = await Promise.all([
    definition.findRows(database, accountId, ids),
    findTombstones(database, accountId, definition.name, ids),
  ]);
  const entries: Entries<R> = new Map();
  for (const { dates, changeSequence, ...columns } of rows) {
    // TypeScript cannot infer that removing FeedColumns from a generic StoredRow<R> leaves R.
    const record = columns as unknown as R;
    const { id, updatedAt: editedAt } = record;
    const profileId = definition.getProfileId(record);
    entries.set(id, { id, record, profileId, editedAt, dates, changeSequence });
  }
  for (const { id, profileId, deletedAt, dates, changeSequence } of tombstones) {
    entries.set(id, { id, record: null, profileId, editedAt: deletedAt, dates, changeSequence });
  }
  return entries;
}

function storeEntries<R extends SyncedRecord>(
  transaction: Queryable,
  definition: ResourceDefinition<RecordInput, R>,
  accountId: string,
  stored: Entries<R>,
  entries: Entry<R>[],
): Promise<void>[] {
  const statements: Promise<void>[] = [];
  const rows = [];
  const tombstones = [];
  const restoredIds = [];
  for (const { id, record, profileId, editedAt, dates, changeSequence } of entries) {
    const storedRecord = stored.get(id)?.record;
    if (record) {
      rows.push({ dates, changeSequence, ...record });
      if (storedRecord === null) restoredIds.push(id);
    } else {
      tombstones.push({ id, profileId, deletedAt: editedAt, dates, changeSequence });
      if (storedRecord) {
        statements.push(definition.deleteRecord(transaction, accountId, storedRecord));
      }
    }
  }
  if (rows.length > 0) statements.push(definition.upsertRows(transaction, accountId, rows));
  if (restoredIds.length > 0) {
    statements.push(deleteTombstones(transaction, accountId, definition.name, restoredIds));
  }
  if (tombstones.length > 0) {
    statements.push(upsertTombstones(transaction, accountId, definition.name, tombstones));
  }
  return statements;
}

function updatePoints<R extends SyncedRecord>(
  transaction: Queryable,
  definition: ResourceDefinition<RecordInput, R>,
  accountId: string,
  stored: Entries<R>,
  entries: Entry<R>[],
): (Promise<void> | undefined)[] {
  const changes = entries
    .map(({ id, profileId, record }) => ({
      profileId,
      before: stored.get(id)?.record ?? null,
      after: record,
    }))
    .filter(({ before, after }) => before !== after);
  return [...groupBy(changes, (change) => change.profileId)].map(([profileId, profileChanges]) =>
    profileId === null
      ? undefined
      : definition.updatePoints?.(transaction, accountId, profileId, profileChanges),
  );
}

/** Replaces the `stored` state of each id with its new entry, and recalculates the points. */
export async function saveEntries<R extends SyncedRecord>(
  transaction: Queryable,
  definition: ResourceDefinition<RecordInput, R>,
  accountId: string,
  stored: Entries<R>,
  entries: Entry<R>[],
): Promise<void> {
  // Statements run in the order issued, so the points are calculated from the new rows.
  await Promise.all([
    ...storeEntries(transaction, definition, accountId, stored, entries),
    ...updatePoints(transaction, definition, accountId, stored, entries),
  ]);
}
