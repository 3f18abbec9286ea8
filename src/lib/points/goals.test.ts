import { getNextMilestone, getNextStepAward } from './goals';

describe('getNextStepAward', () => {
  it.each([
    [0, 5_000],
    [4_999, 1],
    [5_000, 3_000],
  ])('leaves, after %i steps, %i to the next award', (steps, remainingSteps) => {
    expect(getNextStepAward(steps)).toEqual({ remainingSteps, points: 10 });
  });

  it('gives null from 8,000 steps', () => {
    expect(getNextStepAward(8_000)).toBeNull();
  });
});

describe('getNextMilestone', () => {
  it('skips a milestone that is exactly reached', () => {
    expect(getNextMilestone('points', 100)).toBe(500);
  });

  it('gives null after the last milestone', () => {
    expect(getNextMilestone('streak', 1_000)).toBeNull();
  });
});
