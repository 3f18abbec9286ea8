import { PassThrough, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify, type Options } from 'csv-stringify/sync';
import { ZipFile } from 'yazl';
import { createBatches } from '../batches.ts';
import { createCsvFiles, type CsvFiles } from './csvFiles.ts';
import { CSV_FILE_NAMES, type CsvFileName, type Labels } from './labels.ts';
import type { ProfileRecords } from './profileRecords.ts';

const ROWS_PER_WRITE = 250;

const EXCEL_OPTIONS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // By default only the whole record delimiter causes quoting, and a lone LF would split the row.
  quoted_match: /[\r\n]/,
};

async function* formatCsv(header: string[], rows: CsvFiles[CsvFileName]): AsyncGenerator<string> {
  // Without the BOM, Japanese Excel reads the file as Shift_JIS.
  yield stringify([header], { ...EXCEL_OPTIONS, bom: true });
  for await (const batch of createBatches(rows, ROWS_PER_WRITE)) {
    yield stringify(batch, EXCEL_OPTIONS);
  }
}

async function addFiles(
  archive: ZipFile,
  files: CsvFiles,
  labels: Labels,
  signal: AbortSignal,
): Promise<void> {
  for (const name of CSV_FILE_NAMES) {
    // yazl ignores the errors of its inputs, so each one is fed through a pipeline that reports them.
    const entry = new PassThrough();
    archive.addReadStream(entry, `${name}.csv`);
    await pipeline(formatCsv(labels.headers[name], files[name]), entry, { signal });
  }
  archive.end();
}

/** Writes a ZIP archive. After a failure it lacks its directory, so no tool opens it as complete. */
export async function writeCsvArchive(
  records: ProfileRecords,
  labels: Labels,
  output: Writable,
  signal: AbortSignal,
): Promise<void> {
  const archive = new ZipFile();
  await Promise.all([
    pipeline(archive.outputStream, output, { signal }),
    addFiles(archive, createCsvFiles(records, labels), labels, signal),
  ]);
}
