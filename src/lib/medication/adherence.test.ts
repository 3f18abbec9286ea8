import { listDoses } from '../../../server/src/domain/doses';
import { createDoseLog, createMedication } from '../../../test/factories/records';
import { calculateAdherence, getDayAdherence } from './adherence';

const TODAY = '2026-06-15';
const YESTERDAY = '2026-06-14';
const NOON = { date: TODAY, time: '12:00' };

/** The 08:00 and 20:00 doses of `date`, with the statuses given by time. */
function createDoses(date, statusByTime = {}) {
  const logs = Object.entries(statusByTime).map(([time, status]) =>
    createDoseLog({ scheduledAt: `${date}T${time}:00+09:00`, status }),
  );
  return listDoses([createMedication()], logs, date);
}

describe('calculateAdherence', () => {
  it('counts taken, skipped and unrecorded doses apart', () => {
    const doses = [
      ...createDoses(YESTERDAY, { '08:00': 'skipped' }),
      ...createDoses(TODAY, { '08:00': 'taken' }),
    ];
    expect(calculateAdherence(doses, NOON)).toEqual({
      dueCount: 3,
      takenCount: 1,
      skippedCount: 1,
      unrecordedCount: 1,
      percent: 33,
    });
  });

  it('ignores a dose that is not due yet', () => {
    expect(calculateAdherence(createDoses(TODAY, { '08:00': 'taken' }), NOON).percent).toBe(100);
  });

  it('counts a dose that was taken before it was due', () => {
    expect(calculateAdherence(createDoses(TODAY, { '20:00': 'taken' }), NOON).percent).toBe(50);
  });

  it('ignores a use outside the schedule', () => {
    expect(calculateAdherence(createDoses(YESTERDAY, { '15:00': 'taken' }), NOON).percent).toBe(0);
  });

  it('has no rate before the first dose is due', () => {
    expect(
      calculateAdherence(createDoses(TODAY), { date: TODAY, time: '07:59' }).percent,
    ).toBeNull();
  });

  it('stays below 100 with one missed dose in 300', () => {
    const [takenDose, missedDose] = createDoses(YESTERDAY, { '08:00': 'taken' });
    expect(calculateAdherence([...Array(299).fill(takenDose), missedDose], NOON).percent).toBe(99);
  });
});

describe('getDayAdherence', () => {
  it.each([
    ['all', YESTERDAY, { '08:00': 'taken', '20:00': 'taken' }],
    ['partial', YESTERDAY, { '08:00': 'taken', '20:00': 'skipped' }],
    ['none', YESTERDAY, {}],
    ['partial', TODAY, { '08:00': 'taken' }],
    ['none', TODAY, { '08:00': 'skipped', '20:00': 'skipped' }],
    [null, TODAY, {}],
    [null, '2026-06-16', {}],
    [null, '2025-12-31', {}],
  ])('is %s on %s with the logs %j', (expected, date, statusByTime) => {
    expect(getDayAdherence(createDoses(date, statusByTime), date, TODAY)).toBe(expected);
  });
});
