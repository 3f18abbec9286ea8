import type { ClinicalKind } from '../../domain/clinical.ts';
import { findTextError, resolveFlag } from '../import/fieldRules.ts';
import type { ClinicalFields, SourceOptions, SourceRow } from '../import/sourceRows.ts';
import { OperatorError } from '../../operatorError.ts';
import { normalizePatientNumber } from '../patientNumber.ts';
import {
  CellError,
  parseDate,
  parseDayCount,
  parseFlag,
  parseLinkCode,
  parseLowerBound,
  parseResultValue,
  parseUnit,
  parseUpperBound,
} from './cells.ts';
import { describeColumn, type Column } from './columns.ts';
import type { Header } from './header.ts';

const SPREADSHEET_ERROR_PATTERN = /^#(#+|N\/A|NAME\?|(VALUE|REF|NUM|NULL|DIV\/0)!)$/;

export interface CsvRow {
  header: Header;
  rowNumber: number;
  cells: string[];
}

function createCellError(row: CsvRow, column: Column, cause: string): OperatorError {
  return new OperatorError(`row ${row.rowNumber}, column ${describeColumn(column)}: ${cause}.`);
}

function readText(row: CsvRow, column: Column): string | null {
  const index = row.header.indexByColumn.get(column);
  const text = index === undefined ? undefined : row.cells[index];
  if (!text) return null;
  const cause = SPREADSHEET_ERROR_PATTERN.test(text)
    ? `"${text}" is a spreadsheet error`
    : findTextError(text);
  if (cause !== null) throw createCellError(row, column, cause);
  // An invisible difference in a key field would add a row where the file means to replace one.
  return (
    text
      .replace(/\r\n?/g, '\n')
      .replace(/\u00a0/g, ' ')
      .replace(/\u200b/g, '') || null
  );
}

function readOptional<T>(row: CsvRow, column: Column, parseCell: (text: string) => T): T | null {
  const text = readText(row, column);
  try {
    return text === null ? null : parseCell(text);
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    throw createCellError(row, column, `"${text}" ${error.message}`);
  }
}

function readRequired(row: CsvRow, column: Column, parseCell = (text: string) => text): string {
  const value = readOptional(row, column, parseCell);
  if (value === null) throw createCellError(row, column, 'the cell is empty');
  return value;
}

function readTestResult(row: CsvRow, options: SourceOptions): ClinicalFields<'tests'> {
  const testDate = readRequired(row, 'testDate', parseDate);
  const item = readRequired(row, 'item');
  const value = readRequired(row, 'value', parseResultValue);
  const unit = readOptional(row, 'unit', parseUnit);
  const refLow = readOptional(row, 'refLow', parseLowerBound);
  const refHigh = readOptional(row, 'refHigh', parseUpperBound);
  if (refLow !== null && refHigh !== null && refLow > refHigh) {
    throw createCellError(row, 'refLow', `${refLow} is greater than refHigh ${refHigh}`);
  }
  const flag = resolveFlag(readOptional(row, 'flag', parseFlag), { value, refLow, refHigh });
  const institution = readText(row, 'institution') ?? options.institution;
  return { testDate, institution, item, value, unit, refLow, refHigh, flag };
}

function readPrescription(row: CsvRow, options: SourceOptions): ClinicalFields<'prescriptions'> {
  return {
    prescribedOn: readRequired(row, 'prescribedOn', parseDate),
    institution: readText(row, 'institution') ?? options.institution,
    drugName: readRequired(row, 'drugName'),
    dose: readText(row, 'dose'),
    usage: readText(row, 'usage'),
    days: readOptional(row, 'days', parseDayCount),
  };
}

function readCareWish(row: CsvRow): ClinicalFields<'care-wishes'> {
  return {
    recordedOn: readRequired(row, 'recordedOn', parseDate),
    topic: readRequired(row, 'topic'),
    choice: readRequired(row, 'choice'),
    freeText: readText(row, 'freeText'),
    deputyRelation: readText(row, 'deputyRelation'),
  };
}

const FIELD_READERS = {
  tests: readTestResult,
  prescriptions: readPrescription,
  'care-wishes': readCareWish,
} satisfies Record<ClinicalKind, unknown>;

export function readRow(row: CsvRow, options: SourceOptions): SourceRow {
  const { kind } = row.header;
  return {
    kind,
    location: `row ${row.rowNumber}`,
    linkCode: readOptional(row, 'clinicalLinkCode', parseLinkCode),
    patientNumber: readOptional(row, 'patientNumber', normalizePatientNumber),
    isRetraction: false,
    fields: FIELD_READERS[kind](row, options),
  };
}
