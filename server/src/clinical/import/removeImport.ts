import type { Database } from '../../db/database.ts';
import { OperatorError } from '../../operatorError.ts';
import { insertAuditEvents, type Actor } from '../auditRepository.ts';
import { RECORD_TABLES } from '../recordTables.ts';
import { findImport, lockImports, markImportRemoved } from './importRepository.ts';
import { revertImportedRows } from './mergeRepository.ts';

/** Deletes the rows that an import wrote, and restores those that it replaced or removed. */
export function removeImport(
  database: Database,
  { importId, actor }: { importId: number; actor: Actor },
): Promise<{ deleted: number; restored: number }> {
  return database.transaction(async (transaction) => {
    await lockImports(transaction);
    const storedImport = await findImport(transaction, importId);
    if (!storedImport) throw new OperatorError(`No import has the id ${importId}.`);
    if (storedImport.isRemoved) throw new OperatorError(`Import ${importId} is already removed.`);

    const totals = { deleted: 0, restored: 0 };
    for (const table of Object.values(RECORD_TABLES)) {
      const { deleted, restored } = await revertImportedRows(transaction, table, importId);
      totals.deleted += deleted;
      totals.restored += restored;
    }
    const { patientIds } = storedImport;
    await markImportRemoved(transaction, importId);
    await insertAuditEvents(transaction, { actor, action: 'remove-import', importId, patientIds });
    return totals;
  });
}
