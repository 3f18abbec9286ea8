import { v5 as createUuidV5 } from 'uuid';
import type { Queryable } from '../db/database.ts';
import { selectPerKey } from '../db/selectPerKey.ts';
import type { Transaction } from '../db/transaction.ts';
import { MAX_DATE, MIN_DATE } from '../domain/dates.ts';
import { getPointEventIdName, ID_NAMESPACE } from '../domain/ids.ts';
import type { Award } from '../domain/points.ts';
import type { LocalDate, PointReason } from '../domain/records.ts';
import { createPage, type Page } from '../http/pagination.ts';
import type { PointEvent, PointEventInput, PointQuery } from './schema.ts';

const COLUMNS = `id, profile_id AS "profileId", date, reason, points, source_ref AS "sourceRef",
  to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt"`;

/** Sorts after every reason. */
const REASON_UPPER_BOUND = '~';

/** Newest date first. */
export async function listPointEvents(
  database: Queryable,
  accountId: string,
  { profileId, from = MIN_DATE, to = MAX_DATE, cursor, limit }: PointQuery,
): Promise<Page<PointEvent>> {
  const rows = await database.query<PointEvent>(
    `SELECT ${COLUMNS} FROM point_events
     WHERE account_id = $1 AND profile_id = $2 AND date BETWEEN $3 AND $4 AND (date, reason) < ($5, $6)
     ORDER BY date DESC, reason DESC LIMIT $7`,
    [accountId, profileId, from, to, ...(cursor ?? [to, REASON_UPPER_BOUND]), limit + 1],
  );
  return createPage(rows, limit, ({ date, reason }) => [date, reason]);
}

const FIND_EVENTS = selectPerKey(
  'unnest($2::uuid[], $3::date[], $4::text[]) AS key (profile_id, date, reason)',
  `SELECT ${COLUMNS} FROM point_events
   WHERE account_id = $1 AND profile_id = key.profile_id AND date = key.date AND reason = key.reason`,
);

export function findPointEvents(
  database: Queryable,
  accountId: string,
  keys: Pick<PointEventInput, 'profileId' | 'date' | 'reason'>[],
): Promise<PointEvent[]> {
  return database.query(FIND_EVENTS, [
    accountId,
    keys.map((key) => key.profileId),
    keys.map((key) => key.date),
    keys.map((key) => key.reason),
  ]);
}

export async function hasPointEvent(
  database: Queryable,
  accountId: string,
  id: string,
): Promise<boolean> {
  const rows = await database.query('SELECT FROM point_events WHERE account_id = $1 AND id = $2', [
    accountId,
    id,
  ]);
  return rows.length > 0;
}

/** Makes `awards` the profile's only events of `reasons` on `dates`. */
export function replaceAwards(
  transaction: Transaction,
  accountId: string,
  scope: { profileId: string; dates: LocalDate[]; reasons: PointReason[] },
  awards: Award[],
): void {
  const { profileId, reasons } = scope;
  // The first and last date bound the index scan, which `= ANY` alone may not.
  const dates = scope.dates.toSorted();
  const events = awards.map((award) => ({
    id: createUuidV5(getPointEventIdName(profileId, award.date, award.reason), ID_NAMESPACE),
    ...award,
  }));
  transaction.enqueue(
    `WITH award AS (
       SELECT * FROM json_to_recordset($5)
         AS input (id uuid, date date, reason text, points integer, "sourceRef" uuid)
     ), revoked AS (
       DELETE FROM point_events
       WHERE account_id = $1 AND profile_id = $2 AND date BETWEEN $6 AND $7
         AND date = ANY($3) AND reason = ANY($4) AND id NOT IN (SELECT id FROM award)
     )
     INSERT INTO point_events AS event (account_id, profile_id, date, reason, id, points, source_ref)
     SELECT $1, $2, date, reason, id, points, "sourceRef" FROM award
     ON CONFLICT (account_id, profile_id, date, reason) DO UPDATE
       SET source_ref = excluded.source_ref, updated_at = now()
       WHERE event.source_ref IS DISTINCT FROM excluded.source_ref`,
    [accountId, profileId, dates, reasons, JSON.stringify(events), dates.at(0), dates.at(-1)],
  );
}
