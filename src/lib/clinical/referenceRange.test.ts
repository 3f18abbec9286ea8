import { createTestResult } from '../../../test/factories/clinical';
import { createTestI18n } from '../../../test/support/translator';
import { calculateRangePosition, formatRange } from './referenceRange';

describe('formatRange', () => {
  it.each([
    [null, 0.3, '≤0.3'],
    [40, null, '≥40'],
    [0, 5, '0–5'],
    [null, null, null],
    [4.9, 6, '4.9–6.0'],
    [null, 0.014, '≤0.014'],
    [3300, 8600, '3,300–8,600'],
  ])('formats the bounds %s and %s as %s', (refLow, refHigh, expected) => {
    const t = createTestI18n().getFixedT('en', 'clinical');
    expect(formatRange({ refLow, refHigh }, t)).toBe(expected);
  });

  it('words a one-sided range in Japanese', () => {
    const t = createTestI18n().getFixedT('ja', 'clinical');
    expect(formatRange({ refLow: null, refHigh: 0.3 }, t)).toBe('0.3以下');
  });
});

describe('calculateRangePosition', () => {
  const calculatePosition = (overrides) => calculateRangePosition(createTestResult(overrides));

  it('centers the midpoint of the range', () => {
    const position = calculatePosition({ value: '5', refLow: 4, refHigh: 6, flag: 'N' });
    expect(position).toEqual({ bandStart: 0.25, bandEnd: 0.75, marker: 0.5 });
  });

  it('separates a barely high value from the band', () => {
    const { marker, bandEnd } = calculatePosition({ value: '6.01' });
    expect(marker - bandEnd).toBeCloseTo(0.05);
  });

  it('keeps an extreme value on the bar', () => {
    expect(calculatePosition({ value: '9,000' }).marker).toBeLessThan(1);
  });

  it('opens the band to the right without an upper bound', () => {
    const position = calculatePosition({ value: '35', refLow: 40, refHigh: null, flag: 'L' });
    expect(position.bandEnd).toBe(1);
    expect(position.marker).toBeLessThan(position.bandStart);
  });

  it('gives a finite marker for a range of zero width', () => {
    expect(calculatePosition({ value: '0', refLow: 0, refHigh: 0, flag: 'N' }).marker).toBe(0.5);
  });

  it.each([
    ['a bound instead of a value', { value: '<0.1', refLow: null, refHigh: 0.3, flag: 'N' }],
    ['a qualitative value', { value: '陰性', refLow: null, refHigh: null, flag: null }],
    ['an unknown flag inside the range', { value: '5', flag: null }],
    ['a flag that contradicts the range', { value: '5', flag: 'H' }],
  ])('gives null for %s', (_description, overrides) => {
    expect(calculatePosition(overrides)).toBeNull();
  });
});
