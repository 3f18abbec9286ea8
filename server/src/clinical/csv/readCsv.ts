import { Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import type { Source, SourceOptions, SourceRow } from '../import/sourceRows.ts';
import { OperatorError } from '../../operatorError.ts';
import { isLocalIdentityHeader, PATIENT_COLUMNS } from './columns.ts';
import { findHeader, PARSER_OPTIONS, type Header } from './header.ts';
import { readRow, type CsvRow } from './rows.ts';

const MAX_ROW_BYTES = 100_000;

function describeSyntaxError(error: CsvError): string {
  const location = `row ${Number(error.records) + 1}, column ${Number(error.index) + 1}`;
  return error.code === 'CSV_MAX_RECORD_SIZE'
    ? `${location}: the row is longer than ${MAX_ROW_BYTES} bytes, or a quote is not closed.`
    : `${location}: a double quote is unbalanced; quote the whole cell and double each quote in it.`;
}

/** False for an empty row, one with only a row number or a remark, and a repeat of the header. */
function hasData(header: Header, cells: string[]): boolean {
  if (header.cells.every((cell, index) => cell.trim() === cells[index])) return false;
  // In a row of another width the cells may have shifted, so any content counts.
  if (cells.length !== header.cells.length) return cells.some((cell) => cell !== '');
  return [...header.indexByColumn.values()].some((index) => cells[index] !== '');
}

async function* parseDataRows(header: Header, chunks: Iterable<string>): AsyncGenerator<CsvRow> {
  let isLastLineOpen = false;
  const source = Readable.from(chunks).on('data', (chunk: string) => {
    if (chunk !== '') isLastLineOpen = !/[\r\n]$/.test(chunk);
  });
  const records: AsyncIterable<string[]> = source.pipe(
    parse({ ...PARSER_OPTIONS, delimiter: header.delimiter, max_record_size: MAX_ROW_BYTES }),
  );
  let rowNumber = 0;
  let cells: string[] = [];
  try {
    for await (const record of records) {
      rowNumber += 1;
      cells = record.map((cell) => cell.trim());
      if (rowNumber > header.rowNumber && hasData(header, cells)) {
        yield { header, rowNumber, cells };
      }
    }
  } catch (error) {
    throw error instanceof CsvError ? new OperatorError(describeSyntaxError(error)) : error;
  }
  // An interrupted copy would otherwise import 12 where the clinic wrote 128.
  if (isLastLineOpen && cells.length < header.cells.length && hasData(header, cells)) {
    throw new OperatorError(
      `row ${rowNumber}, column ${cells.length}: the file ends inside this row, so it may be cut off. If it is complete, end it with a line break.`,
    );
  }
}

function assertNoExtraCell({ header, rowNumber, cells }: CsvRow): void {
  const index = cells.findLastIndex((cell) => cell !== '');
  if (index > header.cells.findLastIndex((cell) => cell !== '')) {
    throw new OperatorError(
      `row ${rowNumber}, column ${index + 1}: the cell has no header; ` +
        'name the column, or quote a value that contains the delimiter.',
    );
  }
}

/** Without a patient column every row goes to `--code`, which a second name would contradict. */
function listLocalIdentityIndexes({ cells, indexByColumn }: Header): number[] {
  if (PATIENT_COLUMNS.some((column) => indexByColumn.has(column))) return [];
  return cells.flatMap((cell, index) => (isLocalIdentityHeader(cell) ? [index] : []));
}

function assertSamePatient(row: CsvRow, firstRow: CsvRow, identityIndexes: number[]): void {
  const index = identityIndexes.find(
    (candidate) => row.cells[candidate] && row.cells[candidate] !== firstRow.cells[candidate],
  );
  if (index === undefined) return;
  throw new OperatorError(
    `row ${row.rowNumber}, column ${row.header.cells[index]}: the patient differs from row ` +
      `${firstRow.rowNumber}. A file of several patients needs a clinicalLinkCode or patientNumber column.`,
  );
}

async function* readRows(
  header: Header,
  chunks: Iterable<string>,
  options: SourceOptions,
): AsyncGenerator<SourceRow> {
  const identityIndexes = listLocalIdentityIndexes(header);
  let firstRow: CsvRow | undefined;
  for await (const row of parseDataRows(header, chunks)) {
    firstRow ??= row;
    assertNoExtraCell(row);
    assertSamePatient(row, firstRow, identityIndexes);
    yield readRow(row, options);
  }
  if (!firstRow) throw new OperatorError(`row ${header.rowNumber}: no row follows the header.`);
}

/** `chunks` are the whole text. `firstChunk` repeats its start, where the header is searched for. */
export function readCsv(
  firstChunk: string,
  chunks: Iterable<string>,
  options: SourceOptions,
): Source {
  const header = findHeader(firstChunk);
  const knownIndexes = new Set(header.indexByColumn.values());
  return {
    rows: readRows(header, chunks, options),
    ignoredColumns: header.cells.filter((cell, index) => cell !== '' && !knownIndexes.has(index)),
    skippedResources: [],
  };
}
