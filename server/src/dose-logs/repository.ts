import type { Queryable } from '../db/database.ts';
import { selectPerKey } from '../db/selectPerKey.ts';
import type { Transaction } from '../db/transaction.ts';
import type { DoseLog, LocalDate } from '../domain/records.ts';
import { selectVersions } from '../records/repository.ts';
import type { StoredRow } from '../records/resourceDefinition.ts';

const COLUMNS = `id, profile_id AS "profileId", medication_id AS "medicationId",
  scheduled_at AS "scheduledAt", status, logged_at AS "loggedAt", updated_at AS "updatedAt"`;

/** The stored logs from `from` to `to`, oldest first. */
export function listDoseLogs(
  database: Queryable,
  accountId: string,
  profileId: string,
  from: LocalDate,
  to: LocalDate,
): Promise<DoseLog[]> {
  return database.query(
    `SELECT ${COLUMNS} FROM dose_logs
     WHERE account_id = $1 AND profile_id = $2 AND local_date BETWEEN $3 AND $4
     ORDER BY local_date, scheduled_at, id`,
    [accountId, profileId, from, to],
  );
}

const LIST_LOGS_ON_DATES = selectPerKey(
  'unnest($3::date[]) AS key (date)',
  `SELECT ${COLUMNS} FROM dose_logs
   WHERE account_id = $1 AND profile_id = $2 AND local_date = key.date`,
);

export function listDoseLogsOn(
  database: Queryable,
  accountId: string,
  profileId: string,
  dates: LocalDate[],
): Promise<DoseLog[]> {
  return database.query(LIST_LOGS_ON_DATES, [accountId, profileId, dates]);
}

/** The dates in the range that can gain or lose `medAllTaken`: those with a log or the award. */
export async function listDoseAwardDates(
  database: Queryable,
  accountId: string,
  profileId: string,
  from: LocalDate,
  to: LocalDate,
): Promise<LocalDate[]> {
  const rows = await database.query<{ date: LocalDate }>(
    `SELECT local_date AS date FROM dose_logs
     WHERE account_id = $1 AND profile_id = $2 AND local_date BETWEEN $3 AND $4
     UNION
     SELECT date FROM point_events
     WHERE account_id = $1 AND profile_id = $2 AND date BETWEEN $3 AND $4 AND reason = 'medAllTaken'`,
    [accountId, profileId, from, to],
  );
  return rows.map(({ date }) => date);
}

export const FIND_DOSE_LOG_VERSIONS = selectVersions(
  `SELECT ${COLUMNS}, dates, change_sequence AS "changeSequence"
   FROM dose_logs WHERE account_id = $1 AND id = key.id`,
);

export function upsertDoseLogRows(
  transaction: Transaction,
  accountId: string,
  rows: StoredRow<DoseLog>[],
): void {
  transaction.enqueue(
    `INSERT INTO dose_logs (account_id, id, profile_id, medication_id, scheduled_at, local_date,
       status, logged_at, updated_at, dates, change_sequence)
     SELECT $1, id, "profileId", "medicationId", "scheduledAt", left("scheduledAt", 10)::date,
       status, "loggedAt", "updatedAt", dates, "changeSequence"
     FROM json_to_recordset($2) AS input (
       id uuid, "profileId" uuid, "medicationId" uuid, "scheduledAt" text, status text,
       "loggedAt" text, "updatedAt" text, dates date[], "changeSequence" bigint)
     ON CONFLICT (account_id, id) DO UPDATE SET
       scheduled_at = excluded.scheduled_at, local_date = excluded.local_date,
       status = excluded.status, logged_at = excluded.logged_at, updated_at = excluded.updated_at,
       dates = excluded.dates, change_sequence = excluded.change_sequence`,
    [accountId, JSON.stringify(rows)],
  );
}

export function deleteDoseLogRow(
  transaction: Transaction,
  accountId: string,
  { id }: DoseLog,
): void {
  transaction.enqueue('DELETE FROM dose_logs WHERE account_id = $1 AND id = $2', [accountId, id]);
}
