import { parse } from 'csv-parse/sync';
import { CLINICAL_KINDS, type ClinicalKind } from '../../domain/clinical.ts';
import { OperatorError } from '../../operatorError.ts';
import {
  COLUMNS_BY_KIND,
  describeColumn,
  isHeaderOf,
  PATIENT_COLUMNS,
  type Column,
} from './columns.ts';

const DELIMITERS = [',', '\t', ';'];
const MAX_HEADER_ROW_NUMBER = 50;

/** Rows are numbered as in a spreadsheet, so empty rows count and are not skipped by the parser. */
export const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  trim: true,
};

interface Candidate {
  kind: ClinicalKind;
  delimiter: string;
  rowNumber: number;
  cells: string[];
  missingColumns: Column[];
}

export interface Header extends Omit<Candidate, 'missingColumns'> {
  indexByColumn: Map<Column, number>;
}

function listCandidates(text: string, delimiter: string): Candidate[] {
  // The text is cut off and the delimiter is a guess, so quoting errors mean nothing here.
  const rows = parse(text, {
    ...PARSER_OPTIONS,
    delimiter,
    relax_quotes: true,
    skip_records_with_error: true,
    to: MAX_HEADER_ROW_NUMBER,
  });
  return rows.flatMap((cells, index) =>
    CLINICAL_KINDS.flatMap((kind) => {
      const { required } = COLUMNS_BY_KIND[kind];
      const missingColumns = required.filter(
        (column) => !cells.some((cell) => isHeaderOf(column, cell)),
      );
      if (missingColumns.length === required.length) return [];
      return [{ kind, delimiter, rowNumber: index + 1, cells, missingColumns }];
    }),
  );
}

function selectCandidate(candidates: Candidate[]): Candidate {
  const [best, second] = [...candidates].sort(
    (left, right) => left.missingColumns.length - right.missingColumns.length,
  );
  if (!best) {
    const expectedHeaders = CLINICAL_KINDS.map(
      (kind) => `  ${kind}: ${COLUMNS_BY_KIND[kind].required.map(describeColumn).join(', ')}`,
    );
    throw new OperatorError(
      `None of the first ${MAX_HEADER_ROW_NUMBER} rows is a header. Expected these columns, ` +
        `separated by commas, tabs or semicolons:\n${expectedHeaders.join('\n')}`,
    );
  }
  if (best.missingColumns.length > 0) {
    const names = best.missingColumns.map(describeColumn).join(', ');
    throw new OperatorError(`row ${best.rowNumber}: the ${best.kind} header lacks ${names}.`);
  }
  if (second?.missingColumns.length === 0 && second.kind !== best.kind) {
    throw new OperatorError(
      `row ${second.rowNumber}: the file has columns of both ${best.kind} and ${second.kind}. ` +
        'Save one file per kind.',
    );
  }
  return best;
}

/** Finds the header row, and with it the delimiter and the kind, in the start of a file. */
export function findHeader(firstChunk: string): Header {
  const { kind, delimiter, rowNumber, cells } = selectCandidate(
    DELIMITERS.flatMap((candidate) => listCandidates(firstChunk, candidate)),
  );
  const { required, optional } = COLUMNS_BY_KIND[kind];
  const columns = [...PATIENT_COLUMNS, ...required, ...optional];
  const indexByColumn = new Map<Column, number>();
  for (const [index, cell] of cells.entries()) {
    const column = columns.find((candidate) => isHeaderOf(candidate, cell));
    if (column === undefined) continue;
    if (indexByColumn.has(column)) {
      throw new OperatorError(`row ${rowNumber}: column ${describeColumn(column)} appears twice.`);
    }
    indexByColumn.set(column, index);
  }
  return { kind, delimiter, rowNumber, cells, indexByColumn };
}
