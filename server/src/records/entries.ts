import { groupBy } from '../collections.ts';
import type { Queryable } from '../db/database.ts';
import type { Transaction } from '../db/transaction.ts';
import type { Timestamp } from '../domain/records.ts';
import { deleteTombstone, findVersions, upsertTombstones, type Tombstone } from './repository.ts';
import type {
  EntrySource,
  FeedColumns,
  RecordChange,
  RecordInput,
  ResourceDefinition,
  StoredRow,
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

function createRecordEntry<R extends SyncedRecord>(
  definition: EntrySource<R>,
  { dates, changeSequence, ...columns }: StoredRow<R>,
): Entry<R> {
  // TypeScript cannot infer that removing FeedColumns from a generic StoredRow<R> leaves R.
  const record = columns as unknown as R;
  const profileId = definition.getProfileId(record);
  return { id: record.id, record, profileId, editedAt: record.updatedAt, dates, changeSequence };
}

function createTombstoneEntry({ deletedAt, ...columns }: Tombstone): Entry<never> {
  return { record: null, editedAt: deletedAt, ...columns };
}

export async function loadEntries<R extends SyncedRecord>(
  database: Queryable,
  definition: EntrySource<R>,
  accountId: string,
  ids: string[],
): Promise<Entries<R>> {
  const versions = await findVersions(database, definition, accountId, ids);
  const entries = versions.map((version) =>
    version.tombstone === null
      ? createRecordEntry(definition, version.row)
      : createTombstoneEntry(version.tombstone),
  );
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** Replaces the `stored` state of each id with its new entry. Returns the changes by profile id. */
export function saveEntries<R extends SyncedRecord>(
  transaction: Transaction,
  definition: ResourceDefinition<RecordInput, R>,
  accountId: string,
  stored: Entries<R>,
  entries: Entry<R>[],
): Map<string, RecordChange<R>[]> {
  const { name } = definition;
  const rows: StoredRow<R>[] = [];
  const tombstones: Tombstone[] = [];
  const changes: (RecordChange<R> & { profileId: string })[] = [];
  for (const { id, record, profileId, editedAt, dates, changeSequence } of entries) {
    const before = stored.get(id)?.record ?? null;
    if (record) rows.push({ dates, changeSequence, ...record });
    else tombstones.push({ id, profileId, deletedAt: editedAt, dates, changeSequence });
    if (record && !before && stored.has(id)) deleteTombstone(transaction, accountId, name, id);
    if (!record && before) definition.deleteRecord(transaction, accountId, before);
    if (record !== before && profileId) changes.push({ profileId, before, after: record });
  }
  if (rows.length > 0) definition.upsertRows(transaction, accountId, rows);
  if (tombstones.length > 0) upsertTombstones(transaction, accountId, name, tombstones);
  return groupBy(changes, (change) => change.profileId);
}
