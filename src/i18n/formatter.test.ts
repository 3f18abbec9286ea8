import { createFormatter, formatNumber } from './formatter';

const japanese = createFormatter('ja', '2027-01-10');
const english = createFormatter('en', '2027-01-10');

describe('formatDay', () => {
  it.each([
    ['2027-01-10', '今日'],
    ['2027-01-09', '昨日'],
    ['2027-01-03', '1月3日（日）'],
    ['2026-12-18', '2026年12月18日'],
  ])('writes %s as %s', (date, expected) => {
    expect(japanese.formatDay(date)).toBe(expected);
  });
});

describe('formatDayAndTime', () => {
  it('keeps the time as it was recorded in another zone', () => {
    expect(english.formatDayAndTime('2027-01-09T07:10:00-08:00')).toBe('Yesterday, 7:10');
  });
});

describe('formatDateRange', () => {
  it('names the year of a start in another year', () => {
    expect(english.formatDateRange('2026-12-27', '2027-01-02')).toBe('Dec 27, 2026 – Jan 2');
  });
});

describe('formatNumber', () => {
  it.each([
    [100000, undefined, '100,000'],
    [1234.567, undefined, '1,234.57'],
    [36, 1, '36.0'],
    [-1200, 0, '-1,200'],
  ])('writes %d with %s decimals as %s', (value, fractionDigits, expected) => {
    expect(formatNumber(value, fractionDigits)).toBe(expected);
  });
});
