import { getOnlyRow, type Queryable } from '../../db/database.ts';

/** Makes imports and removals run one at a time, until the transaction ends. Reads continue. */
export async function lockImports(transaction: Queryable): Promise<void> {
  await transaction.query('LOCK TABLE clinical_imports IN SHARE ROW EXCLUSIVE MODE');
}

export async function insertImport(transaction: Queryable): Promise<number> {
  const rows = await transaction.query<{ id: number }>(
    'INSERT INTO clinical_imports DEFAULT VALUES RETURNING id',
  );
  return getOnlyRow(rows).id;
}

export async function insertImportPatients(
  transaction: Queryable,
  importId: number,
  patientIds: readonly number[],
): Promise<void> {
  await transaction.query(
    'INSERT INTO clinical_import_patients (import_id, patient_id) SELECT $1, unnest($2::bigint[])',
    [importId, patientIds],
  );
}

export async function findImport(
  transaction: Queryable,
  importId: number,
): Promise<{ isRemoved: boolean; patientIds: number[] } | undefined> {
  const [row] = await transaction.query<{ isRemoved: boolean; patientIds: number[] }>(
    `SELECT removed_at IS NOT NULL AS "isRemoved",
            to_json(ARRAY(SELECT patient_id FROM clinical_import_patients WHERE import_id = $1))
              AS "patientIds"
     FROM clinical_imports WHERE id = $1`,
    [importId],
  );
  return row;
}

export async function markImportRemoved(transaction: Queryable, importId: number): Promise<void> {
  await transaction.query('UPDATE clinical_imports SET removed_at = now() WHERE id = $1', [
    importId,
  ]);
}
