import { expect, test } from 'vitest';
import { createTimestamp } from '../../test/factories.ts';
import { areAllDosesTaken, listDoses } from './doses.ts';

const MONDAY = '2025-03-10';

const medication = {
  id: 'medication',
  times: ['20:00', '08:00'],
  weekdays: null,
  doseText: '1 tablet',
  startDate: '2025-03-01',
  endDate: null,
  pastSchedules: [],
};

function createLog(time, status, updatedAt = createTimestamp('21:00')) {
  return {
    id: time + status,
    medicationId: medication.id,
    scheduledAt: createTimestamp(time),
    status,
    updatedAt,
  };
}

function describeDoses(fields, logs = [], date = MONDAY) {
  return listDoses([{ ...medication, ...fields }], logs, date).map(
    ({ time, status }) => `${time} ${status}`,
  );
}

test('each scheduled time without a log is a pending dose, in order of time', () => {
  expect(describeDoses({})).toEqual(['08:00 pending', '20:00 pending']);
});

test.each([
  ['2025-03-09', 0],
  ['2025-03-10', 2],
  ['2025-03-11', 0],
])('a medication that starts and ends on 10 March has, on %s, %i doses', (date, expected) => {
  expect(describeDoses({ startDate: MONDAY, endDate: MONDAY }, [], date)).toHaveLength(expected);
});

test.each([
  [[1], 2],
  [[2, 7], 0],
])('a medication on weekdays %j has %i doses on a Monday', (weekdays, expected) => {
  expect(describeDoses({ weekdays })).toHaveLength(expected);
});

test('a past schedule applies up to and including its last date', () => {
  const pastSchedules = [{ until: MONDAY, times: ['12:00'], weekdays: null, doseText: '' }];

  expect(describeDoses({ pastSchedules })).toEqual(['12:00 pending']);
});

test('a logged dose stays when the schedule no longer contains it', () => {
  expect(describeDoses({ times: ['13:00'] }, [createLog('12:00', 'taken')])).toEqual([
    '12:00 taken',
    '13:00 pending',
  ]);
});

test('an unmarked dose disappears when the schedule no longer contains it', () => {
  expect(describeDoses({ times: ['13:00'] }, [createLog('12:00', 'pending')])).toEqual([
    '13:00 pending',
  ]);
});

test('of two logs for one dose, the later edit counts', () => {
  const logs = [
    createLog('08:00', 'taken'),
    createLog('08:00', 'skipped', createTimestamp('22:00')),
  ];

  expect(describeDoses({ times: ['08:00'] }, logs)).toEqual(['08:00 skipped']);
});

test('an as-needed use does not make a day all taken', () => {
  const doses = listDoses([{ ...medication, times: [] }], [createLog('15:12', 'taken')], MONDAY);

  expect(areAllDosesTaken(doses)).toBe(false);
});
