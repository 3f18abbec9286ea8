import { createCheck } from '../../../test/factories/records';
import { calculateTrend, findPreviousResult } from './history';

describe('calculateTrend', () => {
  it.each([
    [[], null],
    [[4], null],
    [[4, 5], 'rising'],
    [[5, 4], 'falling'],
    [[4, 4], 'steady'],
    [[3, 4, 5, 5], 'rising'],
    [[4, 5, 4, 5], 'steady'],
    [[20, 4, 4, 4, 4], 'steady'],
  ])('of %j is %s', (scores, expected) => {
    expect(calculateTrend(scores)).toBe(expected);
  });
});

describe('findPreviousResult', () => {
  const results = ['frailty', 'lateElderly', 'frailty'].map((kind) => createCheck({ kind }));

  it('skips results of another kind', () => {
    expect(findPreviousResult(results, results[2])).toBe(results[0]);
  });

  it('gives null for the first result of a kind', () => {
    expect(findPreviousResult(results, results[1])).toBeNull();
  });
});
