import { expect, test } from 'vitest';
import {
  addDays,
  calculateAge,
  compareTimestamps,
  countDaysBetween,
  createInstant,
  formatTimestamp,
  getIsoWeekday,
  getLocalDate,
  isInFuture,
  isLocalDate,
  isTimestamp,
  listDates,
} from './dates.ts';

test.each(['1900-01-01', '2024-02-29', '9999-12-31'])('%s is a local date', (text) => {
  expect(isLocalDate(text)).toBe(true);
});

test.each(['1899-12-31', '2025-02-29', '2025-13-01', '2025-3-1', '2025-03-10\n', ''])(
  '%j is not a local date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);

test.each([
  '2025-03-10T07:10:00+09:00',
  '2025-03-10T07:10:00Z',
  '2025-03-10T07:10:00.123456789-03:30',
])('%s is a timestamp', (text) => {
  expect(isTimestamp(text)).toBe(true);
});

test.each([
  '2025-03-10T07:10:00',
  '2025-03-10T24:00:00Z',
  '2025-02-30T07:10:00Z',
  '2025-03-10T07:10:00+15:00',
])('%s is not a timestamp', (text) => {
  expect(isTimestamp(text)).toBe(false);
});

test('the local date is the date as written, not the UTC date', () => {
  expect(getLocalDate('2025-03-11T07:10:00+09:00')).toBe('2025-03-11');
});

test.each([
  ['2025-01-10', '2025-01-10T07:10:00-08:00'],
  ['2025-07-10', '2025-07-10T07:10:00-07:00'],
])('a time on %s is formatted with the offset of that day', (date, expected) => {
  expect(formatTimestamp(createInstant(date, '07:10'))).toBe(expected);
});

test('timestamps compare by instant across offsets', () => {
  expect(compareTimestamps('2025-03-11T07:00:00+09:00', '2025-03-10T23:00:00Z')).toBeLessThan(0);
});

test.each([
  ['2025-03-10T00:05:00.000Z', false],
  ['2025-03-10T00:05:00.001Z', true],
])('at midnight, whether %s is in the future is %s', (timestamp, expected) => {
  expect(isInFuture(timestamp, Date.parse('2025-03-10T00:00:00Z'))).toBe(expected);
});

test('adding a day is unaffected by a daylight saving change', () => {
  expect(addDays('2025-11-02', 1)).toBe('2025-11-03');
});

test('a leap year has 366 days', () => {
  expect(countDaysBetween('2024-01-01', '2025-01-01')).toBe(366);
});

test('a date range includes both ends', () => {
  expect(listDates('2025-02-28', '2025-03-01')).toEqual(['2025-02-28', '2025-03-01']);
});

test('a reversed date range is empty', () => {
  expect(listDates('2025-03-10', '2025-03-01')).toEqual([]);
});

test('Sunday is ISO weekday 7', () => {
  expect(getIsoWeekday('2025-03-09')).toBe(7);
});

test.each([
  ['2025-03-31', 76],
  ['2025-04-01', 77],
])('a person born on 1948-04-01 is, on %s, %i', (today, expected) => {
  expect(calculateAge('1948-04-01', today)).toBe(expected);
});
