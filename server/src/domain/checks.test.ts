import { expect, test } from 'vitest';
import {
  CHECK_DEFINITIONS,
  getBand,
  listRiskFlags,
  NO,
  scoreCheck,
  validateAnswers,
  YES,
} from './checks.ts';

function answerAll(kind, answer) {
  return CHECK_DEFINITIONS[kind].items.map(() => answer);
}

test.each([
  ['basicChecklist', 'yes', 15, YES],
  ['basicChecklist', 'no', 10, NO],
  ['frailty', 'yes', 3, YES],
  ['frailty', 'no', 8, NO],
  ['lateElderly', 'the first option', 8, 0],
])('%s answered with %s everywhere scores %i', (kind, _label, expected, answer) => {
  expect(scoreCheck(kind, answerAll(kind, answer)).score).toBe(expected);
});

test('lateElderly answered with the last option everywhere scores 7', () => {
  const answers = CHECK_DEFINITIONS.lateElderly.items.map(({ optionCount }) => optionCount - 1);

  expect(scoreCheck('lateElderly', answers).score).toBe(7);
});

test.each([
  ['basicChecklist', [9, 10, 11, 12, 13, 14, 15, 17, 18, 20, 21, 22, 23, 24, 25]],
  ['frailty', [4, 8, 11]],
  ['lateElderly', [4, 5, 6, 7, 8, 10, 11, 12]],
])('in %s, the first option is a risk on items %j', (kind, expected) => {
  const flags = listRiskFlags(kind, answerAll(kind, 0));

  expect(flags.flatMap((isRisk, index) => (isRisk ? [index + 1] : []))).toEqual(expected);
});

test.each([
  ['basicChecklist', 3, 'robust'],
  ['basicChecklist', 4, 'prefrail'],
  ['basicChecklist', 7, 'prefrail'],
  ['basicChecklist', 8, 'frail'],
  ['lateElderly', 2, 'robust'],
  ['lateElderly', 3, 'prefrail'],
  ['lateElderly', 5, 'prefrail'],
  ['lateElderly', 6, 'frail'],
  ['frailty', 3, 'robust'],
  ['frailty', 4, 'prefrail'],
  ['frailty', 7, 'prefrail'],
  ['frailty', 8, 'frail'],
])('a %s score of %i is %s', (kind, score, expected) => {
  expect(getBand(kind, score)).toBe(expected);
});

test('a wrong number of answers is invalid', () => {
  expect(validateAnswers('frailty', [0])).toEqual([{ field: 'answers', code: 'invalid' }]);
});

test.each([-1, 0.5, 2])('option %d of a yes/no item is out of range', (answer) => {
  const issues = validateAnswers('frailty', answerAll('frailty', answer));

  expect(issues).toEqual([{ field: 'answers', code: 'outOfRange' }]);
});
