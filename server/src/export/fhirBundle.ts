import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Bundle, BundleEntry, FhirResource, Patient } from 'fhir/r4.d.ts';
import { createBatches } from '../batches.ts';
import { getLocalDate } from '../domain/dates.ts';
import type { Profile, Sex } from '../domain/records.ts';
import { toFhirString, toFullUrl } from './fhirElements.ts';
import { createMedicationAdministration, createMedicationStatement } from './fhirMedications.ts';
import {
  createCheckResources,
  createMealObservation,
  createVitalObservation,
} from './fhirObservations.ts';
import type { Labels } from './labels.ts';
import type { ProfileRecords } from './profileRecords.ts';

const ENTRIES_PER_WRITE = 50;
// A medication's dates have no offset, and the UTC date is yesterday's until 09:00 in Japan.
const JAPAN_UTC_OFFSET_MS = 9 * 3_600_000;

const GENDERS: Record<Sex, Patient['gender']> = {
  m: 'male',
  f: 'female',
  other: 'other',
  unset: 'unknown',
};

function createPatient({ id, name, sex, birthDate }: Profile): Patient {
  return {
    resourceType: 'Patient',
    id,
    name: [{ text: toFhirString(name) }],
    gender: GENDERS[sex],
    birthDate: birthDate ?? undefined,
  };
}

async function* createResources(
  records: ProfileRecords,
  labels: Labels,
  now: Date,
): AsyncGenerator<FhirResource> {
  const today = getLocalDate(new Date(now.getTime() + JAPAN_UTC_OFFSET_MS).toISOString());
  for await (const vital of records.vitals) yield createVitalObservation(vital, labels);
  for (const medication of records.medications) yield createMedicationStatement(medication, today);
  for await (const dose of records.doses) yield createMedicationAdministration(dose);
  for await (const meal of records.meals) yield createMealObservation(meal, labels);
  for await (const check of records.checks) yield* createCheckResources(check, labels);
}

function formatEntry(resource: FhirResource): string {
  const entry: BundleEntry = { fullUrl: resource.id && toFullUrl(resource.id), resource };
  return JSON.stringify(entry);
}

async function* formatBundle(records: ProfileRecords, labels: Labels): AsyncGenerator<string> {
  const now = new Date();
  const bundle: Bundle = {
    resourceType: 'Bundle',
    type: 'collection',
    timestamp: now.toISOString(),
  };
  const openBundle = JSON.stringify(bundle).slice(0, -1);
  yield `${openBundle},"entry":[\n${formatEntry(createPatient(records.profile))}`;
  const resources = createResources(records, labels, now);
  for await (const batch of createBatches(resources, ENTRIES_PER_WRITE)) {
    yield `,\n${batch.map(formatEntry).join(',\n')}`;
  }
  yield '\n]}\n';
}

/** Writes an R4 collection Bundle. After a failure it lacks its end, so it is not valid JSON. */
export function writeFhirBundle(
  records: ProfileRecords,
  labels: Labels,
  output: Writable,
  signal: AbortSignal,
): Promise<void> {
  return pipeline(formatBundle(records, labels), output, { signal });
}
