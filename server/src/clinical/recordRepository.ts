import type { Queryable } from '../db/database.ts';
import type { ClinicalKind, ClinicalRecordByKind } from '../domain/clinical.ts';
import type { LocalDate } from '../domain/records.ts';
import { createPage, type Page } from '../http/pagination.ts';
import { listColumns, RECORD_TABLES } from './recordTables.ts';

interface RecordQuery {
  patientId: number;
  code: string;
  /** The date and sequence of the last row of the previous page. */
  cursor?: [LocalDate, number];
  limit: number;
}

/** The current rows of one patient: newest date first, and in the file's order within a date. */
export async function listClinicalRecords<Kind extends ClinicalKind>(
  database: Queryable,
  kind: Kind,
  { patientId, code, cursor, limit }: RecordQuery,
): Promise<Page<ClinicalRecordByKind[Kind]>> {
  const table = RECORD_TABLES[kind];
  const date = table.dateColumn.name;
  const fields = listColumns(table).map(({ field, name }) => `'${field}', ${name}`);
  const [lastDate, lastSequence] = cursor ?? ['infinity', 0];
  const rows = await database.query<{
    date: LocalDate;
    sequence: number;
    record: ClinicalRecordByKind[Kind];
  }>(
    `SELECT ${date} AS date, sequence,
            json_build_object('id', id, 'clinicalLinkCode', $2::text, ${fields.join(', ')}) AS record
     FROM ${table.name}
     WHERE patient_id = $1 AND replaced_by_import_id IS NULL
       AND ${date} <= $3 AND (${date} < $3 OR sequence > $4)
     ORDER BY ${date} DESC, sequence
     LIMIT $5`,
    [patientId, code, lastDate, lastSequence, limit + 1],
  );
  const { items, nextCursor } = createPage(rows, limit, (row) => [row.date, row.sequence]);
  return { items: items.map((row) => row.record), nextCursor };
}
