import type { Queryable } from '../db/database.ts';
import { selectPerId } from '../db/selectPerKey.ts';
import type { Transaction } from '../db/transaction.ts';
import type { Resource, Timestamp } from '../domain/records.ts';
import type { EntrySource, FeedColumns, StoredRow, SyncedRecord } from './resourceDefinition.ts';

export interface Tombstone extends FeedColumns {
  id: string;
  profileId: string | null;
  deletedAt: Timestamp;
}

/**
 * Reserves `count` change sequence numbers and returns the first, or `undefined` if the account no
 * longer exists. The row lock lasts until commit, so an account's changes become visible in
 * sequence order and a cursor never skips one.
 */
export async function lockAccount(
  transaction: Queryable,
  accountId: string,
  count: number,
): Promise<number | undefined> {
  const [account] = await transaction.query<{ firstSequence: number }>(
    `UPDATE accounts SET change_sequence = change_sequence + $2 WHERE id = $1
     RETURNING change_sequence - $2 + 1 AS "firstSequence"`,
    [accountId, count],
  );
  return account?.firstSequence;
}

/** The stored version of one id: either its row or its tombstone. */
type StoredVersion<R> =
  { row: StoredRow<R>; tombstone: null } | { row: null; tombstone: Tombstone };

/**
 * The SQL of `findVersions` for the resource whose row of `key.id` in account $1 is `selectRow`.
 * JSON lets rows and tombstones share one statement, which every write runs.
 */
export function selectVersions(selectRow: string): string {
  return selectPerId(
    `SELECT to_json(stored) AS row, NULL AS tombstone FROM (${selectRow}) AS stored
     UNION ALL
     SELECT NULL, to_json(deleted) FROM (
       SELECT id, profile_id AS "profileId", deleted_at AS "deletedAt", dates,
              change_sequence AS "changeSequence"
       FROM tombstones WHERE account_id = $1 AND resource = $3 AND id = key.id) AS deleted`,
  );
}

export function findVersions<R extends SyncedRecord>(
  database: Queryable,
  { name, findVersionsSql }: EntrySource<R>,
  accountId: string,
  ids: string[],
): Promise<StoredVersion<R>[]> {
  return database.query(findVersionsSql, [accountId, ids, name]);
}

export function upsertTombstones(
  transaction: Transaction,
  accountId: string,
  resource: Resource,
  tombstones: Tombstone[],
): void {
  transaction.enqueue(
    `INSERT INTO tombstones (account_id, resource, id, profile_id, deleted_at, dates, change_sequence)
     SELECT $1, $2, id, "profileId", "deletedAt", dates, "changeSequence"
     FROM json_to_recordset($3) AS input (
       id uuid, "profileId" uuid, "deletedAt" text, dates date[], "changeSequence" bigint)
     ON CONFLICT (account_id, resource, id) DO UPDATE SET
       profile_id = excluded.profile_id, deleted_at = excluded.deleted_at, dates = excluded.dates,
       change_sequence = excluded.change_sequence`,
    [accountId, resource, JSON.stringify(tombstones)],
  );
}

export function deleteTombstone(
  transaction: Transaction,
  accountId: string,
  resource: Resource,
  id: string,
): void {
  transaction.enqueue(
    'DELETE FROM tombstones WHERE account_id = $1 AND resource = $2 AND id = $3',
    [accountId, resource, id],
  );
}

export function deleteProfileTombstones(
  transaction: Transaction,
  accountId: string,
  profileId: string,
): void {
  transaction.enqueue('DELETE FROM tombstones WHERE account_id = $1 AND profile_id = $2', [
    accountId,
    profileId,
  ]);
}
