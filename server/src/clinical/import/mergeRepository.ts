import { getOnlyRow, type Queryable } from '../../db/database.ts';
import { listColumns, type RecordColumn, type RecordTable } from '../recordTables.ts';
import type { SourceRow } from './sourceRows.ts';

type StagedRow = SourceRow['fields'] & { patientId: number; isRetraction: boolean };

export interface MergeCounts {
  added: number;
  updated: number;
  unchanged: number;
  removed: number;
}

function joinNames(columns: RecordColumn[]): string {
  return columns.map(({ name }) => name).join(', ');
}

/** The columns as one text value, in which nulls match each other and which can be hashed. */
function formatAsText(columns: RecordColumn[]): string {
  return `ROW(${joinNames(columns)})::text COLLATE "C"`;
}

export async function createStagingTable(
  transaction: Queryable,
  table: RecordTable,
): Promise<void> {
  const definitions = listColumns(table).map(({ name, type }) => `${name} ${type}`);
  await transaction.query(
    `CREATE TEMPORARY TABLE staged_${table.name} (
       position bigint GENERATED ALWAYS AS IDENTITY,
       patient_id bigint, is_retraction boolean, ${definitions.join(', ')}
     ) ON COMMIT DROP`,
  );
}

export async function insertStagedRows(
  transaction: Queryable,
  table: RecordTable,
  rows: StagedRow[],
): Promise<void> {
  const columns = listColumns(table);
  const definitions = columns.map(({ field, type }) => `"${field}" ${type}`);
  await transaction.query(
    `INSERT INTO staged_${table.name} (patient_id, is_retraction, ${joinNames(columns)})
     SELECT * FROM json_to_recordset($1)
       AS source ("patientId" bigint, "isRetraction" boolean, ${definitions.join(', ')})`,
    [JSON.stringify(rows)],
  );
}

/**
 * Makes the staged rows the current rows of each key that they contain. A stored row that the file
 * repeats is untouched; `occurrence` pairs equal rows one to one. Within a key, a new row that
 * replaces an old one counts as updated.
 */
export async function mergeStagedRows(
  transaction: Queryable,
  table: RecordTable,
  importId: number,
): Promise<MergeCounts> {
  const staged = `staged_${table.name}`;
  const names = joinNames(listColumns(table));
  const key = formatAsText([table.dateColumn, ...table.keyColumns]);
  const content = formatAsText(table.valueColumns);
  const identity = `patient_id, ${key} AS key, ${content} AS content`;
  const occurrence = `row_number() OVER (PARTITION BY patient_id, ${key}, ${content}) AS occurrence`;
  // Autovacuum never analyzes a temporary table, and the plan depends on its size.
  await transaction.query(`ANALYZE ${staged}`);
  const rows = await transaction.query<MergeCounts>(
    `WITH incoming AS (
       SELECT position, ${identity}, ${occurrence} FROM ${staged} WHERE NOT is_retraction
     ), stored AS (
       SELECT sequence, ${identity}, ${occurrence} FROM ${table.name}
       WHERE replaced_by_import_id IS NULL
         AND (patient_id, ${key}) IN (SELECT patient_id, ${key} FROM ${staged})
     ), pairs AS (
       SELECT patient_id, key, position, sequence
       FROM incoming FULL JOIN stored USING (patient_id, key, content, occurrence)
     ), replaced AS (
       UPDATE ${table.name} SET replaced_by_import_id = $1
       WHERE sequence = ANY (ARRAY(SELECT sequence FROM pairs WHERE position IS NULL))
     ), inserted AS (
       INSERT INTO ${table.name} (import_id, patient_id, ${names})
       SELECT $1, patient_id, ${names} FROM ${staged}
       WHERE position IN (SELECT position FROM pairs WHERE sequence IS NULL)
       ORDER BY position
     ), key_counts AS (
       SELECT count(*) FILTER (WHERE sequence IS NULL) AS new_count,
              count(*) FILTER (WHERE position IS NULL) AS old_count,
              count(*) AS pair_count
       FROM pairs GROUP BY patient_id, key
     )
     SELECT coalesce(sum(greatest(new_count - old_count, 0)), 0) AS added,
            coalesce(sum(least(new_count, old_count)), 0) AS updated,
            coalesce(sum(pair_count - new_count - old_count), 0) AS unchanged,
            coalesce(sum(greatest(old_count - new_count, 0)), 0) AS removed
     FROM key_counts`,
    [importId],
  );
  return getOnlyRow(rows);
}

/**
 * Deletes the rows that an import wrote. Each row that it replaced passes to the next import that
 * changed the same key, and becomes current again if there is none.
 */
export async function revertImportedRows(
  transaction: Queryable,
  table: RecordTable,
  importId: number,
): Promise<{ deleted: number; restored: number }> {
  const key = formatAsText([table.dateColumn, ...table.keyColumns]);
  const isPatientOfImport =
    'patient_id IN (SELECT patient_id FROM clinical_import_patients WHERE import_id = $1)';
  const rows = await transaction.query<{ deleted: number; restored: number }>(
    `WITH successors AS (
       SELECT sequence, replaced_by_import_id = $1 AS is_replaced,
              least(min(import_id) FILTER (WHERE import_id > $1) OVER same_key,
                    min(replaced_by_import_id) FILTER (WHERE replaced_by_import_id > $1)
                      OVER same_key) AS next_import_id
       FROM ${table.name} WHERE ${isPatientOfImport}
       WINDOW same_key AS (PARTITION BY patient_id, ${key})
     ), released AS (
       UPDATE ${table.name} record SET replaced_by_import_id = next_import_id
       FROM successors WHERE is_replaced AND successors.sequence = record.sequence
       RETURNING next_import_id
     ), deleted AS (
       DELETE FROM ${table.name} WHERE import_id = $1 AND ${isPatientOfImport} RETURNING sequence
     )
     SELECT (SELECT count(*) FROM deleted) AS deleted,
            (SELECT count(*) FROM released WHERE next_import_id IS NULL) AS restored`,
    [importId],
  );
  return getOnlyRow(rows);
}
