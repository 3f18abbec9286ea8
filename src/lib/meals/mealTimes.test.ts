import { getMealTypeAt, suggestEatenAt } from './mealTimes';

const TODAY = '2026-06-15';
const NOW = `${TODAY}T13:10:00+09:00`;

describe('getMealTypeAt', () => {
  it.each([
    ['03:59', 'snack'],
    ['04:00', 'breakfast'],
    ['11:00', 'lunch'],
    ['14:30', 'snack'],
    ['17:00', 'dinner'],
    ['22:00', 'snack'],
  ])('gives %s the type %s', (time, expected) => {
    expect(getMealTypeAt(time)).toBe(expected);
  });
});

describe('suggestEatenAt', () => {
  it('gives the current meal the current time', () => {
    expect(suggestEatenAt('lunch', TODAY, NOW)).toBe(NOW);
  });

  it('gives an earlier meal of today its typical time', () => {
    expect(suggestEatenAt('breakfast', TODAY, NOW)).toBe(`${TODAY}T07:30:00+09:00`);
  });

  it('never suggests a future time', () => {
    expect(suggestEatenAt('dinner', TODAY, NOW)).toBe(NOW);
  });

  it('gives a meal of a past day its typical time', () => {
    expect(suggestEatenAt('dinner', '2026-06-14', NOW)).toBe('2026-06-14T18:30:00+09:00');
  });
});
