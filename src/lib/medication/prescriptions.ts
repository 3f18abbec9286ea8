import {
  DOSE_PREFIXES,
  isPerAdministrationDose,
  type Prescription,
} from '../../../server/src/domain/clinical';
import type { Medication } from '../../../server/src/domain/records';
import { listRevisions, normalizeName } from '../clinical/grouping';

// The strength, the dosage form or the maker, each of which can follow the name of the drug.
const NAME_SUFFIX_PATTERN = /(\d|od錠|錠|カプセル|細粒|顆粒|シロップ|「|\().*/;

function getBaseName(name: string): string {
  const text = normalizeName(name).toLowerCase();
  return text.replace(NAME_SUFFIX_PATTERN, '') || text;
}

/** The listed medication with the same drug as `name`, whatever its strength or maker. */
export function findSameDrug(name: string, medications: readonly Medication[]): Medication | null {
  const baseName = getBaseName(name);
  return medications.find((medication) => getBaseName(medication.name) === baseName) ?? null;
}

/** The amount of one administration, or `null` if the prescription states any other amount. */
export function getDosePerAdministration({ dose }: Prescription): string | null {
  if (dose === null || !isPerAdministrationDose(dose)) return null;
  return dose.normalize('NFKC').replace(DOSE_PREFIXES.perAdministration, '').trim();
}

/** Each drug's prescriptions of its newest date. `prescriptions` are newest first. */
export function listLatestPrescriptions(prescriptions: readonly Prescription[]): Prescription[] {
  return listRevisions(
    prescriptions,
    (prescription) => prescription.drugName,
    (prescription) => prescription.prescribedOn,
  ).flatMap((revisions) => revisions.current);
}
