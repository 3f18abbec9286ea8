import type { ClinicalKind } from '../domain/clinical.ts';

export interface RecordColumn {
  /** The name in the API and in source rows. */
  field: string;
  name: string;
  type: 'date' | 'text' | 'integer' | 'float8';
}

/** The three tables differ only in their columns, so their SQL is written once, over this. */
export interface RecordTable {
  name: string;
  dateColumn: RecordColumn;
  /** With the patient and the date, these identify the rows that a file replaces. */
  keyColumns: RecordColumn[];
  valueColumns: RecordColumn[];
}

export const RECORD_TABLES: Record<ClinicalKind, RecordTable> = {
  tests: {
    name: 'clinical_test_results',
    dateColumn: { field: 'testDate', name: 'test_date', type: 'date' },
    keyColumns: [
      { field: 'institution', name: 'institution', type: 'text' },
      { field: 'item', name: 'item', type: 'text' },
    ],
    valueColumns: [
      { field: 'value', name: 'value', type: 'text' },
      { field: 'unit', name: 'unit', type: 'text' },
      { field: 'refLow', name: 'ref_low', type: 'float8' },
      { field: 'refHigh', name: 'ref_high', type: 'float8' },
      { field: 'flag', name: 'flag', type: 'text' },
    ],
  },
  prescriptions: {
    name: 'clinical_prescriptions',
    dateColumn: { field: 'prescribedOn', name: 'prescribed_on', type: 'date' },
    keyColumns: [
      { field: 'institution', name: 'institution', type: 'text' },
      { field: 'drugName', name: 'drug_name', type: 'text' },
    ],
    valueColumns: [
      { field: 'dose', name: 'dose', type: 'text' },
      { field: 'usage', name: 'usage', type: 'text' },
      { field: 'days', name: 'days', type: 'integer' },
    ],
  },
  'care-wishes': {
    name: 'clinical_care_wishes',
    dateColumn: { field: 'recordedOn', name: 'recorded_on', type: 'date' },
    keyColumns: [{ field: 'topic', name: 'topic', type: 'text' }],
    valueColumns: [
      { field: 'choice', name: 'choice', type: 'text' },
      { field: 'freeText', name: 'free_text', type: 'text' },
      { field: 'deputyRelation', name: 'deputy_relation', type: 'text' },
    ],
  },
};

export function listColumns({ dateColumn, keyColumns, valueColumns }: RecordTable): RecordColumn[] {
  return [dateColumn, ...keyColumns, ...valueColumns];
}
