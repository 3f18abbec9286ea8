import { getLocalDate } from '../../server/src/domain/dates';
import { createHistory } from './history';
import { HANA, TARO } from './people';
import { createVitals } from './vitals';

const LATE_EVENING = new Date('2026-06-15T23:30:00+09:00');
const AFTER_MIDNIGHT = new Date('2026-06-15T00:05:00+09:00');

const generateVitals = (now: Date) => createVitals(TARO, createHistory(TARO.randomSeed, 90, now));

test('the same time gives the same records', () => {
  expect(generateVitals(LATE_EVENING)).toEqual(generateVitals(LATE_EVENING));
});

test("today's blood pressure is left to enter", () => {
  const dates = generateVitals(LATE_EVENING)
    .filter(({ type }) => type === 'bpSys_bpDia')
    .map(({ measuredAt }) => getLocalDate(measuredAt!));

  expect(dates.at(-1)).toBe('2026-06-14');
});

test('no reading is in the future just after midnight', () => {
  const times = generateVitals(AFTER_MIDNIGHT).map(({ measuredAt }) => Date.parse(measuredAt!));

  expect(Math.max(...times)).toBeLessThanOrEqual(AFTER_MIDNIGHT.getTime());
});

test('no check is recent enough to block points today', () => {
  const daysAgo = [...TARO.checks, ...HANA.checks].map((check) => check.daysAgo);

  expect(Math.min(...daysAgo)).toBeGreaterThanOrEqual(30);
});
