import { createBatches } from '../../batches.ts';
import type { Database, Queryable } from '../../db/database.ts';
import { CLINICAL_KINDS } from '../../domain/clinical.ts';
import { OperatorError } from '../../operatorError.ts';
import { insertAuditEvents, type Actor } from '../auditRepository.ts';
import type { Patient } from '../linkCodeRepository.ts';
import { getPatientByCode } from '../linkCodeService.ts';
import { RECORD_TABLES } from '../recordTables.ts';
import { insertImport, insertImportPatients, lockImports } from './importRepository.ts';
import {
  createStagingTable,
  insertStagedRows,
  mergeStagedRows,
  type MergeCounts,
} from './mergeRepository.ts';
import { openSource } from './openSource.ts';
import { createPatientLookup } from './patientLookup.ts';
import type { Source, SourceOmissions } from './sourceRows.ts';

const BATCH_ROW_COUNT = 2_000;

export interface ImportRequest {
  filePath: string;
  actor: Actor;
  code?: string;
  institution?: string;
  isDryRun?: boolean;
  /** Called after each batch with the number of rows read so far. */
  onProgress?: (rowCount: number) => void;
}

export interface ImportReport extends SourceOmissions {
  /** `null` after a dry run. */
  importId: number | null;
  patients: Patient[];
  counts: MergeCounts & { skipped: number };
}

async function getDefaultPatient(database: Queryable, code?: string): Promise<Patient | undefined> {
  if (code === undefined) return undefined;
  const patient = await getPatientByCode(database, code);
  if (patient.isRevoked) throw new OperatorError(`--code ${code} is revoked. Use the new code.`);
  return patient;
}

/** Copies the source into temporary tables, a batch at a time, and returns the patients in it. */
async function stageRows(
  transaction: Queryable,
  source: Source,
  request: ImportRequest,
): Promise<Patient[]> {
  const defaultPatient = await getDefaultPatient(transaction, request.code);
  const patientById = new Map(defaultPatient && [[defaultPatient.id, defaultPatient]]);
  for (const table of Object.values(RECORD_TABLES)) await createStagingTable(transaction, table);
  let rowCount = 0;
  for await (const batch of createBatches(source.rows, BATCH_ROW_COUNT)) {
    const getPatient = await createPatientLookup(transaction, batch, defaultPatient);
    for (const kind of CLINICAL_KINDS) {
      const rows = batch
        .filter((row) => row.kind === kind)
        .map((row) => {
          const patient = getPatient(row);
          patientById.set(patient.id, patient);
          return { patientId: patient.id, isRetraction: row.isRetraction, ...row.fields };
        });
      if (rows.length > 0) await insertStagedRows(transaction, RECORD_TABLES[kind], rows);
    }
    rowCount += batch.length;
    request.onProgress?.(rowCount);
  }
  return [...patientById.values()];
}

async function mergeRows(transaction: Queryable, importId: number): Promise<MergeCounts> {
  const totals = { added: 0, updated: 0, unchanged: 0, removed: 0 };
  for (const table of Object.values(RECORD_TABLES)) {
    const { added, updated, unchanged, removed } = await mergeStagedRows(
      transaction,
      table,
      importId,
    );
    totals.added += added;
    totals.updated += updated;
    totals.unchanged += unchanged;
    totals.removed += removed;
  }
  return totals;
}

/** Imports a CSV or FHIR file in one transaction: whole, or not at all. */
export async function importFile(
  database: Database,
  request: ImportRequest,
): Promise<ImportReport> {
  const { filePath, actor, institution = null, isDryRun = false } = request;
  const source = await openSource(filePath, { institution });
  const { ignoredColumns, skippedResources } = source;
  return database.transaction(async (transaction) => {
    const patients = await stageRows(transaction, source, request);
    const patientIds = patients.map(({ id }) => id);

    // A dry run does the real merge, so that its counts are exact, and then undoes it.
    await transaction.query('SAVEPOINT before_merge');
    await lockImports(transaction);
    const importId = await insertImport(transaction);
    const counts = await mergeRows(transaction, importId);
    await insertImportPatients(transaction, importId, patientIds);
    await insertAuditEvents(transaction, { actor, action: 'import', importId, patientIds });
    if (isDryRun) await transaction.query('ROLLBACK TO SAVEPOINT before_merge');

    return {
      importId: isDryRun ? null : importId,
      patients,
      counts: { ...counts, skipped: skippedResources.length },
      ignoredColumns,
      skippedResources,
    };
  });
}
