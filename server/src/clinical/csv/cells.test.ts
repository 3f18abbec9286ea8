import { expect, test } from 'vitest';
import { parseDate, parseDayCount, parseLowerBound, parseUpperBound } from './cells.ts';

test.each([
  '2026-03-04',
  '2026/3/4',
  '2026.03.04',
  '20260304',
  '２０２６／３／４',
  '2026年3月4日',
  '2026年 3月 4日（水）',
  '令和8年3月4日',
  'R8.3.4',
  'r08/03/04',
  '2026/3/4 9:30',
  '2026-03-04T00:30:00+09:00',
])('reads the date %s', (text) => {
  expect(parseDate(text)).toBe('2026-03-04');
});

test.each([
  ['令和元年5月1日', '2019-05-01'],
  ['H31.4.30', '2019-04-30'],
  ['昭和63年1月2日', '1988-01-02'],
])('converts the era year of %s', (text, expected) => {
  expect(parseDate(text)).toBe(expected);
});

test.each(['03/04/2026', '26/3/4', '8.3.4'])('refuses the date %s as ambiguous', (text) => {
  expect(() => parseDate(text)).toThrow('ambiguous');
});

test.each(['2026-02-30', '1899-12-31', '46374', '3月4日'])('refuses the date %s', (text) => {
  expect(() => parseDate(text)).toThrow('is not a');
});

test.each([
  ['２８', 28],
  ['28日分', 28],
  ['28.0', 28],
  ['0', null],
  ['－', null],
])('reads the day count %s', (text, expected) => {
  expect(parseDayCount(text)).toBe(expected);
});

test.each(['2.5', '-1', '1000', '4回分'])('refuses the day count %s', (text) => {
  expect(() => parseDayCount(text)).toThrow('whole number of days');
});

test('reads an upper bound that states its own direction', () => {
  expect(parseUpperBound('0.14以下')).toBe(0.14);
});

test('refuses a lower bound that states the opposite direction', () => {
  expect(() => parseLowerBound('0.14以下')).toThrow('is not a number');
});
