import { describe, expect, test } from 'vitest';
import { createTimestamp } from '../../test/factories.ts';
import { selectDaySteps, validateVitalValues } from './vitals.ts';

function listIssues(type, value1, value2 = null) {
  return validateVitalValues({ type, value1, value2 }).map(({ field, code }) => `${field} ${code}`);
}

describe.each([
  ['steps', 0, 100_000],
  ['glucose', 20, 600],
  ['respRate', 4, 60],
  ['spo2', 50, 100],
  ['heartRate', 25, 250],
  ['water', 0, 5_000],
  ['bodyTemp', 33, 43],
  ['weight', 2, 300],
])('%s', (type, min, max) => {
  test.each([min, max])('accepts the limit %d', (value) => {
    expect(listIssues(type, value)).toEqual([]);
  });

  test.each([min - 0.1, max + 0.1, NaN])('refuses %d', (value) => {
    expect(listIssues(type, value)).toEqual(['value1 outOfRange']);
  });
});

test.each([
  [260, 160, []],
  [60, 30, []],
  [90, 90, ['value1 systolicNotAboveDiastolic']],
  [261, 80, ['value1 outOfRange']],
  [120, 29, ['value2 outOfRange']],
  [120, null, ['value2 required']],
])('blood pressure %d/%s has the issues %j', (systolic, diastolic, expected) => {
  expect(listIssues('bpSys_bpDia', systolic, diastolic)).toEqual(expected);
});

test('a fraction of a step is refused', () => {
  expect(listIssues('steps', 10.5)).toEqual(['value1 notInteger']);
});

test('only blood pressure has a second value', () => {
  expect(listIssues('weight', 60, 1)).toEqual(['value2 invalid']);
});

describe("a day's steps", () => {
  function createSteps(source, value1, time) {
    return { id: time, type: 'steps', source, value1, measuredAt: createTimestamp(time) };
  }

  test('are the larger of the imported and the manual count, not their sum', () => {
    const records = [
      createSteps('healthStore', 4_200, '10:00'),
      createSteps('manual', 4_000, '11:00'),
    ];

    expect(selectDaySteps(records).value1).toBe(4_200);
  });

  test('follow the latest manual entry even if it is lower', () => {
    const records = [createSteps('manual', 3_000, '11:00'), createSteps('manual', 9_000, '10:00')];

    expect(selectDaySteps(records).value1).toBe(3_000);
  });
});
