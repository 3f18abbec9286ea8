import { calculateBmi } from './bmi';

describe('calculateBmi', () => {
  it('gives exactly 18.5 at the limit', () => {
    expect(calculateBmi('160', '47.36')).toBe(18.5);
  });

  it('does not round up to the limit', () => {
    expect(calculateBmi('160', '47.3')).toBe(18.4);
  });

  it('reads full-width digits', () => {
    expect(calculateBmi('１５０', '４５')).toBe(20);
  });

  it.each([
    ['1.6', '50'],
    ['160', '5'],
    ['', '50'],
  ])('gives null for height %j and weight %j', (height, weight) => {
    expect(calculateBmi(height, weight)).toBeNull();
  });
});
