import { SUMMARY_LIMITS } from '../../../server/src/domain/visitSummary';
import {
  createCareWish,
  createClinicalData,
  createPrescription,
  createTestResult,
} from '../../../test/factories/clinical';
import { buildSection, listRowTexts } from '../../../test/factories/summary';

function buildTestSection(...results) {
  const clinicalData = createClinicalData({ tests: results.map(createTestResult) });
  return buildSection('tests', { clinicalData });
}

async function listPrescriptionRows(...prescriptions) {
  const clinicalData = createClinicalData({ prescriptions: prescriptions.map(createPrescription) });
  return listRowTexts(await buildSection('prescriptions', { clinicalData }));
}

describe('test results', () => {
  it('shows the latest value of an item with its flag, date and previous value', async () => {
    const section = await buildTestSection({}, { testDate: '2026-03-01', value: '7.1' });
    expect(listRowTexts(section)).toEqual([
      ['HbA1c', '6.8', '%', 'High', '4.9–6.0', 'Jun 1, 2026', '7.1 (Mar 2026)'],
    ]);
  });

  it('states the unit of a previous value in another unit', async () => {
    const section = await buildTestSection(
      {},
      { testDate: '2026-03-01', value: '51', unit: 'mmol/mol' },
    );
    expect(listRowTexts(section)[0][6]).toMatch(/^51 mmol\/mol/);
  });

  it('puts a narrative value under its row', async () => {
    const section = await buildTestSection({ value: 'Mild chronic gastritis' });
    expect(section.table.rows[0].note).toBe('Mild chronic gastritis');
  });

  it('does not show an unknown flag as normal', async () => {
    expect(listRowTexts(await buildTestSection({ flag: null }))[0][3]).toBe('Not rated');
  });

  it('states how many rows exceed the row limit', async () => {
    const results = Array.from({ length: SUMMARY_LIMITS.rowCount + 2 }, (_, index) => ({
      item: `T${index}`,
    }));
    expect((await buildTestSection(...results)).notes[0]).toMatch(/^2 more/);
  });

  it('states how many rows exceed the text limit', async () => {
    const results = Array.from({ length: 30 }, (_, index) => ({
      item: `T${index}`,
      unit: 'x'.repeat(700),
    }));
    expect((await buildTestSection(...results)).notes[0]).toMatch(/^10 more/);
  });

  it('cuts an oversize text between characters', async () => {
    const [row] = listRowTexts(await buildTestSection({ item: '𠮷'.repeat(400) }));
    expect(row[0]).toBe(`${'𠮷'.repeat(349)}…`);
  });
});

describe('prescriptions', () => {
  it('lists a repeated drug once', async () => {
    expect(await listPrescriptionRows({}, { prescribedOn: '2026-03-01' })).toHaveLength(1);
  });

  it('lists one drug from two institutions twice', async () => {
    const otherPrescription = { prescribedOn: '2026-03-01', institution: 'Aoba Hospital' };
    expect(await listPrescriptionRows({}, otherPrescription)).toHaveLength(2);
  });

  it('leaves out one older than 180 days', async () => {
    expect(await listPrescriptionRows({ prescribedOn: '2025-12-16' })).toEqual([]);
  });
});

describe('care wishes', () => {
  const careWishes = [
    createCareWish(),
    createCareWish({ recordedOn: '2025-01-01', choice: 'In hospital' }),
  ];
  const clinicalData = createClinicalData({ careWishes });

  it('are absent unless turned on', async () => {
    expect(await buildSection('careWishes', { clinicalData })).toBeUndefined();
  });

  it('hold the deputy and only the current wish of a topic', async () => {
    const section = await buildSection('careWishes', { clinicalData, includesWishes: true });
    expect(listRowTexts(section)).toEqual([
      ['Deputy decision-maker', 'Eldest son', ''],
      ['Place of care', 'At home', 'Jun 1, 2026'],
    ]);
  });
});
