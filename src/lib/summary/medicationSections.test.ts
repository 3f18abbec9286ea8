import { createDoseLog, createMedication } from '../../../test/factories/records';
import { buildSection, listRowTexts } from '../../../test/factories/summary';

const PAST_SCHEDULE = { times: ['08:00'], weekdays: null, doseText: '2 tablets' };

function buildMedicationSection(kind, medication, logs = []) {
  const records = {
    medications: [createMedication(medication)],
    'dose-logs': logs.map(createDoseLog),
  };
  return buildSection(kind, { records });
}

async function listRows(kind, medication, logs = []) {
  return listRowTexts(await buildMedicationSection(kind, medication, logs));
}

describe('current medication', () => {
  it('counts skipped doses apart from unrecorded ones, and no dose that is not due', async () => {
    const [row] = await listRows('medications', { startDate: '2026-06-14' }, [
      { scheduledAt: '2026-06-14T08:00:00+09:00' },
      { scheduledAt: '2026-06-14T20:00:00+09:00', status: 'skipped' },
    ]);
    expect(row.slice(2)).toEqual(['33%', '1', '1', '1']);
  });

  it('shows no percentage before the first dose is due', async () => {
    const [row] = await listRows('medications', { startDate: '2026-06-15', times: ['20:00'] });
    expect(row[2]).toBe('—');
  });

  it("shows today's dose when a change starts tomorrow", async () => {
    const pastSchedules = [{ ...PAST_SCHEDULE, until: '2026-06-15' }];
    const [row] = await listRows('medications', { pastSchedules });
    expect(row[1]).toContain('2 tablets');
  });

  it('leaves out a medication that was stopped today', async () => {
    expect(await listRows('medications', { endDate: '2026-06-15' })).toEqual([]);
  });
});

describe('as-needed medication', () => {
  const AS_NEEDED = { asNeeded: true, times: [] };

  it('counts the uses and lists their dates', async () => {
    const times = ['2026-06-01T09:00', '2026-06-10T09:00', '2026-06-10T15:00'];
    const logs = times.map((time) => ({ scheduledAt: `${time}:00+09:00` }));
    const section = await buildMedicationSection('asNeeded', AS_NEEDED, logs);
    expect(listRowTexts(section)).toEqual([['Amlodipine', '1 tablet', '3 times']]);
    expect(section.table.rows[0].note).toBe('Used on Jun 1, Jun 10 (×2)');
  });

  it('lists a current one that was not used', async () => {
    expect(await listRows('asNeeded', AS_NEEDED)).toEqual([['Amlodipine', '1 tablet', '0 times']]);
  });

  it('does not count a dose that its schedule no longer contains', async () => {
    expect(await listRows('asNeeded', {}, [{ scheduledAt: '2026-06-10T09:00:00+09:00' }])).toEqual(
      [],
    );
  });
});

describe('medication changes', () => {
  it('dates a dose change on its first day, with both doses', async () => {
    const pastSchedules = [{ ...PAST_SCHEDULE, until: '2026-06-01' }];
    expect(await listRows('medicationChanges', { pastSchedules })).toEqual([
      [
        'Amlodipine',
        'Jun 2',
        'Changed',
        expect.stringMatching(/^2 tablets/),
        expect.stringMatching(/^1 tablet/),
      ],
    ]);
  });

  it('lists the end before the start of a short course', async () => {
    const rows = await listRows('medicationChanges', {
      startDate: '2026-06-01',
      endDate: '2026-06-07',
    });
    expect(rows.map((row) => row[2])).toEqual(['Ended', 'Started']);
  });

  it('lists a stop in mid-day as an end only', async () => {
    const pastSchedules = [
      { until: '2026-06-14', times: ['08:00', '20:00'], weekdays: null, doseText: '1 tablet' },
      { until: '2026-06-15', times: ['08:00'], weekdays: null, doseText: '1 tablet' },
    ];
    const rows = await listRows('medicationChanges', { pastSchedules, endDate: '2026-06-15' });
    expect(rows.map((row) => row[2])).toEqual(['Ended']);
  });

  it('leaves out a change before the period', async () => {
    const pastSchedules = [{ ...PAST_SCHEDULE, until: '2026-05-15' }];
    expect(await listRows('medicationChanges', { pastSchedules })).toEqual([]);
  });
});
