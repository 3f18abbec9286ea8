import type { Queryable } from '../db/database.ts';
import type { Transaction } from '../db/transaction.ts';
import type { CheckResult } from '../domain/records.ts';
import { createPage, type Page } from '../http/pagination.ts';
import { selectVersions } from '../records/repository.ts';
import type { StoredRow } from '../records/resourceDefinition.ts';
import type { TimelineQuery } from '../records/schema.ts';
import { getTimelineValues } from '../records/timeline.ts';

const COLUMNS = `id, profile_id AS "profileId", kind, answers, score, band, taken_at AS "takenAt",
  updated_at AS "updatedAt"`;

/** Newest first. */
export async function listChecks(
  database: Queryable,
  accountId: string,
  query: TimelineQuery,
): Promise<Page<CheckResult>> {
  const rows = await database.query<CheckResult>(
    `SELECT ${COLUMNS} FROM checks
     WHERE account_id = $1 AND profile_id = $2 AND local_date BETWEEN $3 AND $4
       AND taken_instant >= $5 AND (taken_instant, id) < ($6, $7)
     ORDER BY taken_instant DESC, id DESC LIMIT $8`,
    getTimelineValues(accountId, query),
  );
  return createPage(rows, query.limit, ({ takenAt, id }) => [takenAt, id]);
}

/** The checks taken from `since` on, each with whether a stored point event names it. */
export function listChecksSince(
  database: Queryable,
  accountId: string,
  profileId: string,
  since: Date,
): Promise<(Pick<CheckResult, 'id' | 'kind' | 'takenAt'> & { isAwarded: boolean })[]> {
  return database.query(
    `SELECT id, kind, taken_at AS "takenAt",
       id IS NOT DISTINCT FROM (
         SELECT source_ref FROM point_events
         WHERE account_id = $1 AND profile_id = $2 AND date = local_date AND reason = 'checkDone'
       ) AS "isAwarded"
     FROM checks WHERE account_id = $1 AND profile_id = $2 AND taken_instant >= $3`,
    [accountId, profileId, since],
  );
}

export const FIND_CHECK_VERSIONS = selectVersions(
  `SELECT ${COLUMNS}, dates, change_sequence AS "changeSequence"
   FROM checks WHERE account_id = $1 AND id = key.id`,
);

export function upsertCheckRows(
  transaction: Transaction,
  accountId: string,
  rows: StoredRow<CheckResult>[],
): void {
  transaction.enqueue(
    `INSERT INTO checks (account_id, id, profile_id, kind, answers, score, band,
       taken_at, taken_instant, local_date, updated_at, dates, change_sequence)
     SELECT $1, id, "profileId", kind, answers, score, band,
       "takenAt", "takenAt"::timestamptz, left("takenAt", 10)::date, "updatedAt", dates, "changeSequence"
     FROM json_to_recordset($2) AS input (
       id uuid, "profileId" uuid, kind text, answers smallint[], score smallint, band text,
       "takenAt" text, "updatedAt" text, dates date[], "changeSequence" bigint)
     ON CONFLICT (account_id, id) DO UPDATE SET
       kind = excluded.kind, answers = excluded.answers, score = excluded.score, band = excluded.band,
       taken_at = excluded.taken_at, taken_instant = excluded.taken_instant,
       local_date = excluded.local_date, updated_at = excluded.updated_at, dates = excluded.dates,
       change_sequence = excluded.change_sequence`,
    [accountId, JSON.stringify(rows)],
  );
}

export function deleteCheckRow(
  transaction: Transaction,
  accountId: string,
  { id }: CheckResult,
): void {
  transaction.enqueue('DELETE FROM checks WHERE account_id = $1 AND id = $2', [accountId, id]);
}
