import type { TFunction } from 'i18next';

import {
  calculateFlag,
  parseTestValue,
  type TestResult,
} from '../../../server/src/domain/clinical';
import { formatNumber } from '../../i18n/formatter';

type ReferenceRange = Pick<TestResult, 'refLow' | 'refHigh'>;

const MAX_FRACTION_DIGITS = 12;
const BAND_START = 0.25;
const BAND_END = 0.75;
/** A value just outside the range must not look as if it were on its edge. */
const OUTSIDE_GAP = 0.05;
const END_INSET = 0.04;

function countFractionDigits(value: number): number {
  let digitCount = 0;
  while (digitCount < MAX_FRACTION_DIGITS && Number(value.toFixed(digitCount)) !== value) {
    digitCount += 1;
  }
  return digitCount;
}

/** Both bounds get the same decimals, as on a laboratory report. `null` without a range. */
export function formatRange(
  { refLow, refHigh }: ReferenceRange,
  t: TFunction<'clinical'>,
): string | null {
  const digitCount = Math.max(countFractionDigits(refLow ?? 0), countFractionDigits(refHigh ?? 0));
  const low = refLow === null ? null : formatNumber(refLow, digitCount);
  const high = refHigh === null ? null : formatNumber(refHigh, digitCount);
  if (low === null) return high === null ? null : t('range.atMost', { high });
  return high === null ? t('range.atLeast', { low }) : t('range.between', { low, high });
}

/** Fractions of the width of the position bar. */
export interface RangePosition {
  bandStart: number;
  bandEnd: number;
  marker: number;
}

/** `null` unless the value is an exact number whose position agrees with the flag of the source. */
export function calculateRangePosition(
  result: Pick<TestResult, 'value' | 'refLow' | 'refHigh' | 'flag'>,
): RangePosition | null {
  const { refLow, refHigh, flag } = result;
  const value = parseTestValue(result.value);
  if (value?.comparator !== null || flag === null || flag !== calculateFlag(result)) return null;

  const bandStart = refLow === null ? 0 : BAND_START;
  const bandEnd = refHigh === null ? 1 : BAND_END;
  // An open side has no bound, so the other bound's distance from zero sets the scale.
  const low = refLow ?? Math.min(0, 2 * (refHigh ?? 0));
  const high = refHigh ?? low + Math.abs(low);
  const fraction = high === low ? 0.5 : (value.number - low) / (high - low);
  const [min, max] = {
    L: [END_INSET, bandStart - OUTSIDE_GAP] as const,
    N: [Math.max(bandStart, END_INSET), Math.min(bandEnd, 1 - END_INSET)] as const,
    H: [bandEnd + OUTSIDE_GAP, 1 - END_INSET] as const,
  }[flag];
  const marker = bandStart + fraction * (bandEnd - bandStart);
  return { bandStart, bandEnd, marker: Math.min(Math.max(marker, min), max) };
}
