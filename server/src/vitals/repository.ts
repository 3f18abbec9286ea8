import type { Queryable } from '../db/database.ts';
import { selectPerId, selectPerKey } from '../db/selectPerKey.ts';
import type { Transaction } from '../db/transaction.ts';
import type { LocalDate, Vital } from '../domain/records.ts';
import type { StepRecord } from '../domain/vitals.ts';
import { createPage, type Page } from '../http/pagination.ts';
import { selectVersions } from '../records/repository.ts';
import type { StoredRow } from '../records/resourceDefinition.ts';
import type { TimelineQuery } from '../records/schema.ts';
import { getTimelineValues } from '../records/timeline.ts';

type PointVital = StepRecord & Pick<Vital, 'profileId'>;
export type ExternalKey = Pick<Vital, 'profileId' | 'type' | 'externalId'>;

const COLUMNS = `id, profile_id AS "profileId", type, value1, value2, unit,
  measured_at AS "measuredAt", source, external_id AS "externalId", note, updated_at AS "updatedAt"`;

/** Newest first. */
export async function listVitals(
  database: Queryable,
  accountId: string,
  query: TimelineQuery,
): Promise<Page<Vital>> {
  const rows = await database.query<Vital>(
    `SELECT ${COLUMNS} FROM vitals
     WHERE account_id = $1 AND profile_id = $2 AND local_date BETWEEN $3 AND $4
       AND measured_instant >= $5 AND (measured_instant, id) < ($6, $7)
     ORDER BY measured_instant DESC, id DESC LIMIT $8`,
    getTimelineValues(accountId, query),
  );
  return createPage(rows, query.limit, ({ measuredAt, id }) => [measuredAt, id]);
}

const LIST_POINT_VITALS = selectPerKey(
  `(${selectPerId('SELECT profile_id, local_date FROM vitals WHERE account_id = $1 AND id = key.id')}
    UNION SELECT * FROM unnest($3::uuid[], $4::date[])) AS key`,
  `SELECT id, profile_id AS "profileId", type, value1, measured_at AS "measuredAt", source
   FROM vitals
   WHERE account_id = $1 AND profile_id = key.profile_id AND local_date = key.local_date
     AND type IN ('steps', 'bpSys_bpDia')`,
);

/** The vitals that can earn points on `days`, and on the current day of each vital of `ids`. */
export function listPointVitals(
  database: Queryable,
  accountId: string,
  ids: string[],
  days: { profileId: string; date: LocalDate }[],
): Promise<PointVital[]> {
  return database.query(LIST_POINT_VITALS, [
    accountId,
    ids,
    days.map((day) => day.profileId),
    days.map((day) => day.date),
  ]);
}

const FIND_BY_EXTERNAL_KEY = selectPerKey(
  'unnest($2::uuid[], $3::text[], $4::text[]) AS key (profile_id, type, external_id)',
  `SELECT id, profile_id AS "profileId", type, external_id AS "externalId" FROM vitals
   WHERE account_id = $1 AND profile_id = key.profile_id AND type = key.type
     AND external_id = key.external_id`,
);

export function findVitalsByExternalKey(
  database: Queryable,
  accountId: string,
  keys: ExternalKey[],
): Promise<(ExternalKey & { id: string })[]> {
  return database.query(FIND_BY_EXTERNAL_KEY, [
    accountId,
    keys.map((key) => key.profileId),
    keys.map((key) => key.type),
    keys.map((key) => key.externalId),
  ]);
}

export const FIND_VITAL_VERSIONS = selectVersions(
  `SELECT ${COLUMNS}, dates, change_sequence AS "changeSequence"
   FROM vitals WHERE account_id = $1 AND id = key.id`,
);

export function upsertVitalRows(
  transaction: Transaction,
  accountId: string,
  rows: StoredRow<Vital>[],
): void {
  transaction.enqueue(
    `INSERT INTO vitals (account_id, id, profile_id, type, value1, value2, unit,
       measured_at, measured_instant, local_date,
       source, external_id, note, updated_at, dates, change_sequence)
     SELECT $1, id, "profileId", type, value1, value2, unit,
       "measuredAt", "measuredAt"::timestamptz, left("measuredAt", 10)::date,
       source, "externalId", note, "updatedAt", dates, "changeSequence"
     FROM json_to_recordset($2) AS input (
       id uuid, "profileId" uuid, type text, value1 double precision, value2 double precision,
       unit text, "measuredAt" text, source text, "externalId" text, note text, "updatedAt" text,
       dates date[], "changeSequence" bigint)
     ON CONFLICT (account_id, id) DO UPDATE SET
       value1 = excluded.value1, value2 = excluded.value2, measured_at = excluded.measured_at,
       measured_instant = excluded.measured_instant, local_date = excluded.local_date,
       external_id = excluded.external_id, note = excluded.note, updated_at = excluded.updated_at,
       dates = excluded.dates, change_sequence = excluded.change_sequence`,
    [accountId, JSON.stringify(rows)],
  );
}

export function deleteVitalRow(transaction: Transaction, accountId: string, { id }: Vital): void {
  transaction.enqueue('DELETE FROM vitals WHERE account_id = $1 AND id = $2', [accountId, id]);
}
