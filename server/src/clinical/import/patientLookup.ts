import { listUnique } from '../../collections.ts';
import type { Queryable } from '../../db/database.ts';
import { OperatorError } from '../../operatorError.ts';
import { describeColumn, type Column } from '../csv/columns.ts';
import { findPatientsByCode, findPatientsByNumber, type Patient } from '../linkCodeRepository.ts';
import type { SourceRow } from './sourceRows.ts';

function createPatientError(row: SourceRow, column: Column, cause: string): OperatorError {
  return new OperatorError(`${row.location}, column ${describeColumn(column)}: ${cause}.`);
}

/**
 * Loads the patients that `rows` name, and returns a function that gives the patient of one row.
 * A row's code, its number and `defaultPatient` (from `--code`) must agree wherever they are given.
 */
export async function createPatientLookup(
  database: Queryable,
  rows: SourceRow[],
  defaultPatient: Patient | undefined,
): Promise<(row: SourceRow) => Patient> {
  const [codeMatches, numberMatches] = await Promise.all([
    findPatientsByCode(database, listUnique(rows.flatMap((row) => row.linkCode ?? []))),
    findPatientsByNumber(database, listUnique(rows.flatMap((row) => row.patientNumber ?? []))),
  ]);
  const patientByCode = new Map(codeMatches.map((match) => [match.code, match]));
  const patientByNumber = new Map(numberMatches.map((match) => [match.patientNumber, match]));

  function getPatientOfCode(row: SourceRow): Patient | undefined {
    if (row.linkCode === null) return undefined;
    const patient = patientByCode.get(row.linkCode);
    if (patient && !patient.isRevoked) return patient;
    const cause = patient ? 'is revoked; use the new code or patientNumber' : 'was never issued';
    throw createPatientError(row, 'clinicalLinkCode', `${row.linkCode} ${cause}`);
  }

  function getPatientOfNumber(row: SourceRow): Patient | undefined {
    if (row.patientNumber === null) return undefined;
    const patient = patientByNumber.get(row.patientNumber);
    if (patient) return patient;
    throw createPatientError(
      row,
      'patientNumber',
      `no patient has the number ${row.patientNumber}`,
    );
  }

  return (row) => {
    const codePatient = getPatientOfCode(row);
    const numberPatient = getPatientOfNumber(row);
    const patient = codePatient ?? numberPatient ?? defaultPatient;
    if (!patient) {
      throw new OperatorError(
        `${row.location}: no patient is named. Pass --code, or in a CSV file fill a clinicalLinkCode or patientNumber column.`,
      );
    }
    if (numberPatient && numberPatient.id !== patient.id) {
      throw createPatientError(row, 'patientNumber', 'the link code belongs to another patient');
    }
    if (defaultPatient && defaultPatient.id !== patient.id) {
      const column = codePatient ? 'clinicalLinkCode' : 'patientNumber';
      throw createPatientError(row, column, 'this is not the patient of --code');
    }
    return patient;
  };
}
