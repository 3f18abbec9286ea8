import { expect, test } from 'vitest';
import { calculateFlag, isPerAdministrationDose, parseTestValue } from './clinical.ts';

test.each([
  ['6.0', null, 6],
  ['１，２００', null, 1200],
  ['−2.5', null, -2.5],
  ['4.9E+00', null, 4.9],
  ['＜０．１', '<', 0.1],
  ['60以上', '>=', 60],
])('parses the value %s', (text, comparator, number) => {
  expect(parseTestValue(text)).toEqual({ comparator, number });
});

test.each(['陰性', '(±)', '2+', '1-4', '6,0', ''])('finds no number in "%s"', (text) => {
  expect(parseTestValue(text)).toBeNull();
});

test.each([
  ['4.9', 4.9, 6, 'N'],
  ['6.0', 4.9, 6, 'N'],
  ['6', 0, 5, 'H'],
  ['35', 40, null, 'L'],
  ['<0.1', null, 0.3, 'N'],
  ['<0.1', 0, 0.3, 'N'],
  ['<10', 10, 40, 'L'],
  ['>60', 60, null, 'N'],
  ['>40', 10, 40, 'H'],
])('flags %s in the range %s to %s as %s', (value, refLow, refHigh, expected) => {
  expect(calculateFlag({ value, refLow, refHigh })).toBe(expected);
});

test.each([
  ['陰性', 0, 5],
  ['5', null, null],
  ['<0.5', null, 0.3],
  ['<20', 10, 40],
  ['≦10', 10, 40],
  ['>20', 10, 40],
])('leaves %s in the range %s to %s unflagged', (value, refLow, refHigh) => {
  expect(calculateFlag({ value, refLow, refHigh })).toBeNull();
});

test.each(['1回2錠', '１回１錠', '1回1/2錠'])('treats %s as a dose per administration', (dose) => {
  expect(isPerAdministrationDose(dose)).toBe(true);
});

test.each(['1日3錠', '全量1本', '2錠', '1日1回2錠', '1回2錠 / 1回1錠', '1回1錠（1日3錠）'])(
  'does not treat %s as a dose per administration',
  (dose) => {
    expect(isPerAdministrationDose(dose)).toBe(false);
  },
);
