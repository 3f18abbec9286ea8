import type { ClinicalKind, ClinicalRecordByKind } from '../../domain/clinical.ts';

export type ClinicalFields<Kind extends ClinicalKind> = Omit<
  ClinicalRecordByKind[Kind],
  'id' | 'clinicalLinkCode'
>;

/** One record as a file states it, before its patient is resolved. */
export interface SourceRow {
  kind: ClinicalKind;
  /** Where the row is, for error messages: `row 12` or `Bundle.entry[3].resource`. */
  location: string;
  /** In canonical form. */
  linkCode: string | null;
  /** In canonical form. */
  patientNumber: string | null;
  /** A retraction has only the key fields. It removes the stored rows of that key. */
  isRetraction: boolean;
  fields: Partial<ClinicalFields<ClinicalKind>>;
}

export interface SourceOptions {
  /** The institution of rows that name none. */
  institution: string | null;
}

/** What a reader found in a file and did not import. */
export interface SourceOmissions {
  ignoredColumns: string[];
  skippedResources: { location: string; reason: string }[];
}

export interface Source extends SourceOmissions {
  rows: AsyncIterable<SourceRow> | Iterable<SourceRow>;
}
