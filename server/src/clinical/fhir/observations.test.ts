import { describe, expect, test } from 'vitest';
import {
  createBundle,
  createObservation,
  readFirstFields,
  readResource,
} from '../../../test/fhirFixtures.ts';
import { readFhir } from './readFhir.ts';

const RANGE = [{ low: { value: 73 }, high: { value: 109 } }];
const REPORT = {
  resourceType: 'DiagnosticReport',
  effectiveDateTime: '2026-12-01',
  performer: [{ reference: 'Organization/absent', display: '中央検査所' }],
  result: [{ reference: 'Observation/a' }],
};

const readFields = (overrides) => readFirstFields(createObservation(overrides));
const createConcept = (code) => ({ coding: [{ code }] });

describe('date', () => {
  test('is the date as written, not the UTC date', () => {
    expect(readFields({}).testDate).toBe('2026-12-18');
  });

  test("comes from the parent report before the result's issue time", () => {
    const result = createObservation({
      id: 'a',
      effectiveDateTime: undefined,
      issued: '2026-12-05',
    });
    expect(readFirstFields(createBundle(REPORT, result)).testDate).toBe('2026-12-01');
  });

  test("passes from the report to a panel's members", () => {
    const hasMember = [{ reference: 'Observation/b' }];
    const panel = createObservation({ id: 'a', valueQuantity: undefined, hasMember });
    const member = createObservation({ id: 'b', effectiveDateTime: undefined });
    expect(readFirstFields(createBundle(REPORT, panel, member)).testDate).toBe('2026-12-01');
  });

  test.each([undefined, '2026-12'])('is required in full, so %s is refused', (date) => {
    expect(() => readFields({ effectiveDateTime: date })).toThrow('Observation.effectiveDateTime');
  });
});

describe('value', () => {
  test('keeps the precision that the file states', () => {
    const json = JSON.stringify(createObservation()).replace('98', '6.0');
    expect(readFhir(json, { institution: null }).rows[0].fields.value).toBe('6.0');
  });

  test.each([
    [{ valueQuantity: { value: 0.1, comparator: '<' } }, '<0.1'],
    [{ valueQuantity: { value: 0 } }, '0'],
    [{ valueCodeableConcept: { coding: [{ display: '陰性' }] } }, '陰性'],
    [{ valueString: '1-4' }, '1-4'],
    [{ valueString: '"value": 1' }, '"value": 1'],
    [{ valueInteger: 0 }, '0'],
  ])('is read from %j', (element, expected) => {
    expect(readFields({ valueQuantity: undefined, ...element }).value).toBe(expected);
  });

  test('gives one row per component', () => {
    const component = ['好中球', 'リンパ球'].map((text) => ({ code: { text }, valueString: '1' }));
    const { rows } = readResource(createObservation({ valueQuantity: undefined, component }));
    expect(rows.map(({ fields }) => fields.item)).toEqual(['好中球', 'リンパ球']);
  });
});

describe('range and flag', () => {
  test.each([
    ['HH', 'H'],
    ['<', 'L'],
    ['A', null],
    ['POS', null],
  ])('maps the interpretation %s of a value in range to %s', (code, expected) => {
    const fields = readFields({ referenceRange: RANGE, interpretation: [createConcept(code)] });
    expect(fields.flag).toBe(expected);
  });

  test('calculates the flag when there is no interpretation', () => {
    expect(readFields({ referenceRange: [{ high: { value: 90 } }] }).flag).toBe('H');
  });

  test('keeps a bound of zero', () => {
    expect(readFields({ referenceRange: [{ low: { value: 0 } }] }).refLow).toBe(0);
  });

  test('ignores a range that is not the normal one', () => {
    const treatmentRange = { high: { value: 130 }, type: createConcept('treatment') };
    expect(readFields({ referenceRange: [treatmentRange, ...RANGE] }).refHigh).toBe(109);
  });

  test.each([
    ['ranges disagree', [...RANGE, { low: { value: 100 } }]],
    ['the range has another unit', [{ high: { value: 6.1, unit: 'mmol/L' } }]],
  ])('has neither when %s', (_name, referenceRange) => {
    expect(readFields({ referenceRange })).toMatchObject({
      refLow: null,
      refHigh: null,
      flag: null,
    });
  });
});

describe('institution', () => {
  const organization = { resourceType: 'Organization', id: 'o', name: '北医院' };

  test('is a contained performer', () => {
    const fields = readFields({ contained: [organization], performer: [{ reference: '#o' }] });
    expect(fields.institution).toBe('北医院');
  });

  test('is never a practitioner', () => {
    const performer = [{ reference: 'Practitioner/p', display: '田中' }];
    expect(readFields({ performer }).institution).toBeNull();
  });

  test("falls back to the report's performer", () => {
    const bundle = createBundle(REPORT, createObservation({ id: 'a' }));
    expect(readFirstFields(bundle).institution).toBe('中央検査所');
  });

  test("falls back to the encounter's service provider", () => {
    const serviceProvider = { reference: 'https://example.com/fhir/Organization/o' };
    const encounter = { resourceType: 'Encounter', id: 'e', serviceProvider };
    const result = createObservation({ encounter: { reference: 'Encounter/e' } });
    expect(readFirstFields(createBundle(organization, encounter, result)).institution).toBe(
      '北医院',
    );
  });
});

test.each([
  [{ status: 'preliminary' }, 'status is preliminary'],
  [{ category: [createConcept('vital-signs')] }, 'category is not laboratory'],
  [{ valueQuantity: undefined }, 'no quantity, concept or text value'],
])('skips a result with %j and gives the reason', (overrides, reason) => {
  expect(readResource(createObservation(overrides))).toMatchObject({
    rows: [],
    skippedResources: [{ location: 'Observation', reason }],
  });
});

test.each(['cancelled', 'entered-in-error'])('turns the status %s into a retraction', (status) => {
  const { rows } = readResource(createObservation({ status }));
  expect(rows).toMatchObject([{ isRetraction: true, fields: { item: '血糖' } }]);
});
