import { describe, expect, test } from 'vitest';
import {
  createMedicationRequest,
  readFirstFields,
  readResource,
} from '../../../test/fhirFixtures.ts';

const readFields = (overrides) => readFirstFields(createMedicationRequest(overrides));
const readDosageFields = (...dosageInstruction) => readFields({ dosageInstruction });
const createTablets = (value) => ({ value, unit: '錠' });
const createDays = (value) => ({ value, code: 'd' });

test('imports a completed prescription that states nothing optional', () => {
  expect(readFields({})).toEqual({
    prescribedOn: '2026-12-18',
    institution: null,
    drugName: 'メトホルミン錠250mg',
    dose: null,
    usage: null,
    days: null,
  });
});

describe('drug name', () => {
  test('ignores the placeholder coding', () => {
    const coding = [{ code: 'NOCODED', display: '標準コードなし' }, { display: '軟膏A' }];
    expect(readFields({ medicationCodeableConcept: { coding } }).drugName).toBe('軟膏A');
  });

  test('comes from a referenced Medication', () => {
    const fields = readFields({
      medicationCodeableConcept: undefined,
      medicationReference: { reference: '#m' },
      contained: [{ resourceType: 'Medication', id: 'm', code: { text: '軟膏A' } }],
    });
    expect(fields.drugName).toBe('軟膏A');
  });
});

describe('dose', () => {
  const rateRatio = { numerator: createTablets(3), denominator: createDays(1) };

  test.each([
    [{ doseQuantity: createTablets(1), rateRatio }, '1回1錠'],
    [{ doseRange: { low: createTablets(1), high: createTablets(2) } }, '1回1～2錠'],
    [{ rateRatio }, '1日3錠'],
    [{ rateRatio: { ...rateRatio, denominator: createDays(7) } }, '全量84錠'],
    [{}, '全量84錠'],
  ])('says what the amount of %j refers to', (doseAndRate, expected) => {
    const fields = readFields({
      dosageInstruction: [{ doseAndRate: [doseAndRate] }],
      dispenseRequest: { quantity: createTablets(84) },
    });
    expect(fields.dose).toBe(expected);
  });

  test('lines up with the usage when instructions differ', () => {
    const fields = readDosageFields(
      { text: '朝食後', doseAndRate: [{ doseQuantity: createTablets(2) }] },
      { text: '夕食後', doseAndRate: [{ doseQuantity: createTablets(1) }] },
    );
    expect(fields).toMatchObject({ dose: '1回2錠 / 1回1錠', usage: '朝食後 / 夕食後' });
  });
});

describe('usage', () => {
  test('keeps an additional instruction', () => {
    const dosage = {
      timing: { code: { text: '起床時' } },
      additionalInstruction: [{ text: '週1回' }],
    };
    expect(readDosageFields(dosage).usage).toBe('起床時 週1回');
  });

  test('ignores the dummy coding', () => {
    const coding = [{ code: '0X0XXXXXXXXX0000', display: 'ダミー用法コード' }];
    expect(readDosageFields({ timing: { code: { coding } } }).usage).toBeNull();
  });
});

describe('days', () => {
  const createDosage = (dayCount, sequence) => ({
    sequence,
    timing: { repeat: { boundsDuration: createDays(dayCount) } },
  });

  test('converts a supply duration in weeks', () => {
    const dispenseRequest = { expectedSupplyDuration: { value: 4, code: 'wk' } };
    expect(readFields({ dispenseRequest }).days).toBe(28);
  });

  test('prefers the UsageDuration extension to the bounds', () => {
    const url = 'http://jpfhir.jp/JP_MedicationDosage_UsageDuration';
    const dosage = { ...createDosage(13), extension: [{ url, valueDuration: createDays(7) }] };
    expect(readDosageFields(dosage).days).toBe(7);
  });

  test('counts concurrent instructions once', () => {
    expect(readDosageFields(createDosage(7), createDosage(7)).days).toBe(7);
  });

  test('adds the steps of a taper', () => {
    expect(readDosageFields(createDosage(7, 1), createDosage(3, 2)).days).toBe(10);
  });
});

test.each([{ status: 'draft' }, { intent: 'proposal' }, { doNotPerform: true }])(
  'skips a request with %j',
  (overrides) => {
    expect(readResource(createMedicationRequest(overrides)).rows).toEqual([]);
  },
);

test('turns a cancelled prescription into a retraction', () => {
  const { rows } = readResource(createMedicationRequest({ status: 'cancelled' }));
  expect(rows).toMatchObject([{ kind: 'prescriptions', isRetraction: true }]);
});
