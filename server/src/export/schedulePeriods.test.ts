import { expect, test } from 'vitest';
import { listSchedulePeriods } from './schedulePeriods.ts';

function listPeriods(startDate, endDate) {
  const pastSchedules = [{ until: '2025-03-10', doseText: 'old' }];
  return listSchedulePeriods({ startDate, endDate, doseText: 'new', pastSchedules });
}

test('omits a past schedule that ended before the start date', () => {
  expect(listPeriods('2025-03-11', null)).toEqual([
    { doseText: 'new', startDate: '2025-03-11', endDate: null },
  ]);
});

test('omits the current schedule when the medication ended before it began', () => {
  expect(listPeriods('2025-03-01', '2025-03-05')).toEqual([
    { doseText: 'old', startDate: '2025-03-01', endDate: '2025-03-05' },
  ]);
});
