import type { Bundle, FhirResource, MedicationRequest, Observation } from 'fhir/r4.d.ts';
import { readFhir } from '../src/clinical/fhir/readFhir.ts';
import type { SourceRow } from '../src/clinical/import/sourceRows.ts';

export function createObservation(overrides: Partial<Observation> = {}): Observation {
  return {
    resourceType: 'Observation',
    status: 'final',
    code: { text: '血糖' },
    effectiveDateTime: '2026-12-18T07:10:00+09:00',
    valueQuantity: { value: 98, unit: 'mg/dL' },
    ...overrides,
  };
}

export function createMedicationRequest(
  overrides: Partial<MedicationRequest> = {},
): MedicationRequest {
  return {
    resourceType: 'MedicationRequest',
    status: 'completed',
    intent: 'order',
    subject: {},
    authoredOn: '2026-12-18T07:10:00+09:00',
    medicationCodeableConcept: { text: 'メトホルミン錠250mg' },
    ...overrides,
  };
}

export function createBundle(...resources: FhirResource[]): Bundle {
  const entry = resources.map((resource) => ({ resource }));
  return { resourceType: 'Bundle', type: 'collection', entry };
}

export function readResource(resource: FhirResource): ReturnType<typeof readFhir> {
  return readFhir(JSON.stringify(resource), { institution: null });
}

/** The fields of the first row that `resource` yields. */
export function readFirstFields(resource: FhirResource): SourceRow['fields'] | undefined {
  return readResource(resource).rows[0]?.fields;
}
