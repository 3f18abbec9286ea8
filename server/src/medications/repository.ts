import { NIL } from 'uuid';
import type { Queryable } from '../db/database.ts';
import type { Transaction } from '../db/transaction.ts';
import type { Medication } from '../domain/records.ts';
import { createPage, type Page } from '../http/pagination.ts';
import { selectVersions } from '../records/repository.ts';
import type { StoredRow } from '../records/resourceDefinition.ts';
import type { MedicationQuery } from './schema.ts';

const COLUMNS = `id, profile_id AS "profileId", name, dose_text AS "doseText", times, weekdays,
  as_needed AS "asNeeded", start_date AS "startDate", end_date AS "endDate",
  past_schedules AS "pastSchedules", updated_at AS "updatedAt"`;

/** Latest start date first. */
export async function listMedications(
  database: Queryable,
  accountId: string,
  { profileId, cursor, limit }: MedicationQuery,
): Promise<Page<Medication>> {
  const rows = await database.query<Medication>(
    `SELECT ${COLUMNS} FROM medications
     WHERE account_id = $1 AND profile_id = $2 AND (start_date, id) < ($3, $4)
     ORDER BY start_date DESC, id DESC LIMIT $5`,
    [accountId, profileId, ...(cursor ?? ['infinity', NIL]), limit + 1],
  );
  return createPage(rows, limit, ({ startDate, id }) => [startDate, id]);
}

/** Every medication of the profile, earliest start date first. */
export function listProfileMedications(
  database: Queryable,
  accountId: string,
  profileId: string,
): Promise<Medication[]> {
  return database.query(
    `SELECT ${COLUMNS} FROM medications WHERE account_id = $1 AND profile_id = $2
     ORDER BY start_date, id`,
    [accountId, profileId],
  );
}

export function findMedicationProfiles(
  database: Queryable,
  accountId: string,
  ids: string[],
): Promise<Pick<Medication, 'id' | 'profileId'>[]> {
  return database.query(
    'SELECT id, profile_id AS "profileId" FROM medications WHERE account_id = $1 AND id = ANY($2)',
    [accountId, ids],
  );
}

export const FIND_MEDICATION_VERSIONS = selectVersions(
  `SELECT ${COLUMNS}, '{}'::date[] AS dates, change_sequence AS "changeSequence"
   FROM medications WHERE account_id = $1 AND id = key.id`,
);

export function upsertMedicationRows(
  transaction: Transaction,
  accountId: string,
  rows: StoredRow<Medication>[],
): void {
  transaction.enqueue(
    `INSERT INTO medications (account_id, id, profile_id, name, dose_text, times, weekdays,
       as_needed, start_date, end_date, past_schedules, updated_at, change_sequence)
     SELECT $1, id, "profileId", name, "doseText", times, weekdays,
       "asNeeded", "startDate", "endDate", "pastSchedules", "updatedAt", "changeSequence"
     FROM json_to_recordset($2) AS input (
       id uuid, "profileId" uuid, name text, "doseText" text, times text[], weekdays smallint[],
       "asNeeded" boolean, "startDate" date, "endDate" date, "pastSchedules" jsonb,
       "updatedAt" text, "changeSequence" bigint)
     ON CONFLICT (account_id, id) DO UPDATE SET
       name = excluded.name, dose_text = excluded.dose_text, times = excluded.times,
       weekdays = excluded.weekdays, as_needed = excluded.as_needed,
       start_date = excluded.start_date, end_date = excluded.end_date,
       past_schedules = excluded.past_schedules, updated_at = excluded.updated_at,
       change_sequence = excluded.change_sequence`,
    [accountId, JSON.stringify(rows)],
  );
}

/** The foreign key deletes the medication's dose logs. */
export function deleteMedicationRow(
  transaction: Transaction,
  accountId: string,
  { id }: Medication,
): void {
  transaction.enqueue('DELETE FROM medications WHERE account_id = $1 AND id = $2', [accountId, id]);
}
