import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createBundle,
  createMedicationRequest,
  createObservation,
  readResource,
} from '../../../test/fhirFixtures.ts';
import { OperatorError } from '../../operatorError.ts';
import { readFhir } from './readFhir.ts';

const IDENTIFIER = { system: 'urn:oid:1.2.3', value: '42' };

const readText = (text) => readFhir(text, { institution: null });
const createResultOf = (subject, contained) => createObservation({ subject, contained });
const createPatient = (id, elements) => ({ resourceType: 'Patient', id, ...elements });
const createMedication = (text) => ({ resourceType: 'Medication', id: '1', code: { text } });
const listDrugNames = (bundle) => readResource(bundle).rows.map(({ fields }) => fields.drugName);

const REFERRING_REQUEST = createMedicationRequest({
  medicationCodeableConcept: undefined,
  medicationReference: { reference: 'Medication/1' },
});

test('resolves a reference in its own Bundle when another has the same id', () => {
  const documents = ['A', 'B'].map((name) =>
    createBundle(createMedication(name), REFERRING_REQUEST),
  );
  expect(listDrugNames(createBundle(...documents))).toEqual(['A', 'B']);
});

test('resolves a reference on its own server when another has the same id', () => {
  const entry = ['A', 'B'].flatMap((name) => [
    { fullUrl: `https://${name}.example/Medication/1`, resource: createMedication(name) },
    { fullUrl: `https://${name}.example/MedicationRequest/1`, resource: REFERRING_REQUEST },
  ]);
  expect(listDrugNames({ resourceType: 'Bundle', entry })).toEqual(['A', 'B']);
});

test('accepts one patient who is named by reference and by identifier', () => {
  const bundle = createBundle(
    createPatient('a', { identifier: [IDENTIFIER] }),
    createResultOf({ reference: 'Patient/a' }),
    createMedicationRequest({ subject: { identifier: IDENTIFIER } }),
  );
  expect(readResource(bundle).rows).toHaveLength(2);
});

test.each([
  ['references', ['Patient/a', 'Patient/b'].map((reference) => createResultOf({ reference }))],
  ['identifiers', ['1', '2'].map((value) => createResultOf({ identifier: { value } }))],
  ['Patient entries', [createPatient('a'), createPatient('b'), createObservation()]],
  [
    'contained patients under one id',
    ['花', '太郎'].map((text) =>
      createResultOf({ reference: '#p' }, [createPatient('p', { name: [{ text }] })]),
    ),
  ],
  [
    'identifiers under one id',
    ['1', '2'].map((value) =>
      createBundle(
        createPatient('a', { identifier: [{ value }] }),
        createResultOf({ reference: 'Patient/a' }),
      ),
    ),
  ],
  [
    'birth dates under one identifier',
    ['1940-01-01', '1945-01-01'].map((birthDate) =>
      createResultOf({ reference: '#p' }, [
        createPatient('p', { identifier: [IDENTIFIER], birthDate }),
      ]),
    ),
  ],
])('refuses two %s as mixed patients', (_name, resources) => {
  expect(() => readResource(createBundle(...resources))).toThrow('second patient');
});

test('names the path of an invalid element', () => {
  const bundle = createBundle(createObservation({ valueQuantity: { value: 'high' } }));
  expect(() => readResource(bundle)).toThrow('Bundle.entry[0].resource.valueQuantity.value');
});

test.each([
  ['cut-off JSON', '{"resourceType": "Bun', 'not valid JSON'],
  ['JSON that is not FHIR', '{"rows": []}', 'root.resourceType'],
  ['no clinical resource', '{"resourceType": "Patient"}', 'no Observation'],
  [
    'deep nesting',
    '{"resourceType":"Basic","contained":['.repeat(9_000) + ']}'.repeat(9_000),
    'nested deeper than 8',
  ],
])('refuses %s', (_name, text, message) => {
  expect(() => readText(text)).toThrow(message);
});

test('reports any malformed element as an operator error', () => {
  const names = ['code', 'status', 'subject', 'component', 'contained', 'dosageInstruction'];
  const resources = fc.constantFrom(createObservation(), createMedicationRequest());
  fc.assert(
    fc.property(resources, fc.constantFrom(...names), fc.jsonValue(), (resource, name, value) => {
      try {
        return Array.isArray(readResource({ ...resource, [name]: value }).rows);
      } catch (error) {
        return error instanceof OperatorError;
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
