import { describe, expect, test } from 'vitest';
import { createTimestamp, DATE } from '../../test/factories.ts';
import {
  calculateCheckAwards,
  calculateMealAwards,
  calculateVitalAwards,
  getNextCheckAwardDate,
} from './points.ts';

test.each([
  [4_999, []],
  [5_000, ['steps5000']],
  [7_999, ['steps5000']],
  [8_000, ['steps5000', 'steps8000']],
])('%i steps earn %j', (value1, expected) => {
  const steps = {
    id: 'a',
    type: 'steps',
    value1,
    source: 'manual',
    measuredAt: createTimestamp('20:00'),
  };

  expect(calculateVitalAwards(DATE, [steps]).map(({ reason }) => reason)).toEqual(expected);
});

test('two meals earn one award, which names the earlier one', () => {
  const meals = [
    { id: 'lunch', eatenAt: createTimestamp('12:00') },
    { id: 'breakfast', eatenAt: createTimestamp('07:00') },
  ];

  expect(calculateMealAwards(DATE, meals)).toEqual([
    { date: DATE, reason: 'mealLogged', points: 5, sourceRef: 'breakfast' },
  ]);
});

describe('checks', () => {
  function createTakenCheck(kind, date, time = '10:00') {
    return { id: `${kind} ${date}`, kind, takenAt: createTimestamp(time, date) };
  }

  function listAwardedIds(...checks) {
    return calculateCheckAwards(checks).map(({ sourceRef }) => sourceRef);
  }

  const firstCheck = createTakenCheck('frailty', '2025-03-01');

  test('one kind earns nothing on day 29 after its award', () => {
    expect(listAwardedIds(firstCheck, createTakenCheck('frailty', '2025-03-30'))).toHaveLength(1);
  });

  test('one kind earns again on day 30, whatever the time of day', () => {
    expect(
      listAwardedIds(firstCheck, createTakenCheck('frailty', '2025-03-31', '00:00')),
    ).toHaveLength(2);
  });

  test('of two kinds on one day, only the earlier earns', () => {
    const earlierCheck = createTakenCheck('lateElderly', '2025-03-01', '09:00');

    expect(listAwardedIds(firstCheck, earlierCheck)).toEqual([earlierCheck.id]);
  });

  test('a check that earned nothing starts no waiting period', () => {
    const unawardedCheck = createTakenCheck('lateElderly', '2025-03-01', '11:00');
    const nextCheck = createTakenCheck('lateElderly', '2025-03-02');

    expect(listAwardedIds(firstCheck, unawardedCheck, nextCheck)).toEqual([
      firstCheck.id,
      nextCheck.id,
    ]);
  });

  test.each([
    ['frailty', '2025-03-31'],
    ['lateElderly', '2025-03-02'],
  ])("after today's frailty award, %s next earns on %s", (kind, expected) => {
    expect(getNextCheckAwardDate([firstCheck], kind, '2025-03-01')).toBe(expected);
  });
});
