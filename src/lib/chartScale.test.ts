import { createScale, getFraction } from './chartScale';

describe('createScale', () => {
  it('gives round ticks that contain the values', () => {
    expect(createScale([78, 142]).ticks).toEqual([60, 80, 100, 120, 140, 160]);
  });

  it('gives exact decimal ticks', () => {
    expect(createScale([36.2, 36.6]).ticks).toEqual([36.2, 36.4, 36.6]);
  });

  it('centers equal values', () => {
    expect(getFraction(60, createScale([60, 60, 60]))).toBe(0.5);
  });

  it('starts at zero when all values are zero', () => {
    expect(getFraction(0, createScale([0, 0]))).toBe(0);
  });

  it('has a height without values', () => {
    const { min, max } = createScale([]);
    expect(max).toBeGreaterThan(min);
  });

  it('keeps ticks on multiples of minStep', () => {
    expect(createScale([63, 73], 1).ticks).toEqual([60, 65, 70, 75]);
  });

  it('pads values that lie within one step', () => {
    expect(createScale([66.1, 66.9], 1).ticks).toEqual([65, 66, 67, 68]);
  });

  it('keeps ticks at least minStep apart', () => {
    expect(createScale([96, 98], 1).ticks).toEqual([96, 97, 98]);
  });
});

describe('getFraction', () => {
  it('gives the middle for a range without width', () => {
    expect(getFraction(5, { min: 5, max: 5 })).toBe(0.5);
  });
});
