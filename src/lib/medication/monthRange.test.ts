import { getMonthRange } from './monthRange';

it.each([
  ['2026-01-31', '2026-01-01', '2026-01-31'],
  ['2028-02-01', '2028-02-01', '2028-02-29'],
  ['2026-12-15', '2026-12-01', '2026-12-31'],
])('the month of %s is %s to %s', (date, from, to) => {
  expect(getMonthRange(date)).toEqual({ from, to });
});
