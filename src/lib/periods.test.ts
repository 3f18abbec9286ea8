import { getMonthStart, getPeriodRange } from './periods';

describe('getPeriodRange', () => {
  it.each([
    ['week', 0, '2028-02-24', '2028-03-01'],
    ['week', 1, '2028-02-17', '2028-02-23'],
    ['month', 0, '2028-02-01', '2028-03-01'],
    ['year', 0, '2027-04-01', '2028-03-01'],
    ['year', 1, '2026-04-01', '2027-03-31'],
  ] as const)('gives %s page %i as %s to %s in a leap year', (period, pageIndex, from, to) => {
    expect(getPeriodRange(period, '2028-03-01', pageIndex)).toEqual({ from, to });
  });
});

describe('getMonthStart', () => {
  it('crosses the start of a year', () => {
    expect(getMonthStart('2027-01-31', -1)).toBe('2026-12-01');
  });
});
