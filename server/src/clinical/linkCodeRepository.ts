import type { Queryable } from '../db/database.ts';

export interface Patient {
  id: number;
  name: string;
}

/** The members of `codes`, each in canonical form, that are issued and not revoked. */
export async function findValidLinkCodes(
  database: Queryable,
  codes: readonly string[],
): Promise<Set<string>> {
  const rows = await database.query<{ code: string }>(
    'SELECT code FROM clinical_link_codes WHERE code = ANY($1) AND revoked_at IS NULL',
    [codes],
  );
  return new Set(rows.map((row) => row.code));
}

/** The patients of `codes`, revoked ones included. */
export function findPatientsByCode(
  database: Queryable,
  codes: readonly string[],
): Promise<(Patient & { code: string; isRevoked: boolean })[]> {
  return database.query(
    `SELECT patient.id, patient.name, link.code, link.revoked_at IS NOT NULL AS "isRevoked"
     FROM clinical_link_codes link JOIN clinical_patients patient ON patient.id = link.patient_id
     WHERE link.code = ANY($1)`,
    [codes],
  );
}

export function findPatientsByNumber(
  database: Queryable,
  patientNumbers: readonly string[],
): Promise<(Patient & { patientNumber: string })[]> {
  return database.query(
    `SELECT id, name, patient_number AS "patientNumber"
     FROM clinical_patients WHERE patient_number = ANY($1)`,
    [patientNumbers],
  );
}

/** The patient of `code`, if the code is valid and one of the account's profiles holds it. */
export async function findLinkedPatient(
  database: Queryable,
  accountId: string,
  code: string,
): Promise<Patient | undefined> {
  const [patient] = await database.query<Patient>(
    `SELECT patient.id, patient.name
     FROM clinical_link_codes link JOIN clinical_patients patient ON patient.id = link.patient_id
     WHERE link.code = $2 AND link.revoked_at IS NULL
       AND EXISTS (SELECT FROM profiles WHERE account_id = $1 AND clinical_link_code = $2)`,
    [accountId, code],
  );
  return patient;
}

/** Returns `undefined` if another patient has `patientNumber`. */
export async function insertPatient(
  database: Queryable,
  name: string,
  patientNumber: string | null,
): Promise<Patient | undefined> {
  const [patient] = await database.query<Patient>(
    `INSERT INTO clinical_patients (name, patient_number) VALUES ($1, $2)
     ON CONFLICT (patient_number) DO NOTHING RETURNING id, name`,
    [name, patientNumber],
  );
  return patient;
}

export async function insertLinkCode(
  database: Queryable,
  patientId: number,
  code: string,
): Promise<void> {
  await database.query('INSERT INTO clinical_link_codes (patient_id, code) VALUES ($1, $2)', [
    patientId,
    code,
  ]);
}

/** Serializes code changes until the transaction ends. Reads and imports continue. */
export async function lockLinkCodes(transaction: Queryable): Promise<void> {
  await transaction.query('LOCK TABLE clinical_link_codes IN SHARE ROW EXCLUSIVE MODE');
}

export async function hasValidLinkCode(database: Queryable, patientId: number): Promise<boolean> {
  const rows = await database.query(
    'SELECT FROM clinical_link_codes WHERE patient_id = $1 AND revoked_at IS NULL',
    [patientId],
  );
  return rows.length > 0;
}

export async function revokePatientCode(database: Queryable, patientId: number): Promise<void> {
  await database.query(
    'UPDATE clinical_link_codes SET revoked_at = now() WHERE patient_id = $1 AND revoked_at IS NULL',
    [patientId],
  );
}
