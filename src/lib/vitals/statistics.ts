import type { VitalType } from '../../../server/src/domain/records';
import type { VitalValues } from '../../../server/src/domain/vitals';
import { calculateSum } from '../collections';
import type { VitalDaySummary } from '../storage/types';
import { isDailyTotal, roundVitalValue } from './vitalTypes';

interface VitalStatistics {
  /** The mean of all readings, or for a daily total the mean of the days that have one. */
  mean: VitalValues;
  /** The extremes of `value1`. */
  lowest: number;
  highest: number;
}

/** `null` when `days` is empty. */
export function calculateStatistics(
  type: VitalType,
  days: readonly VitalDaySummary[],
): VitalStatistics | null {
  if (days.length === 0) return null;
  const isTotal = isDailyTotal(type);

  function calculateMean(field: 'value1' | 'value2'): number {
    const getWeight = (day: VitalDaySummary): number => (isTotal ? 1 : day.count);
    const weightSum = calculateSum(days.map((day) => getWeight(day)));
    const valueSum = calculateSum(days.map((day) => (day[field] ?? 0) * getWeight(day)));
    return roundVitalValue(type, valueSum / weightSum);
  }

  return {
    mean: {
      type,
      value1: calculateMean('value1'),
      value2: type === 'bpSys_bpDia' ? calculateMean('value2') : null,
    },
    lowest: Math.min(...days.map((day) => (isTotal ? day.value1 : day.min))),
    highest: Math.max(...days.map((day) => (isTotal ? day.value1 : day.max))),
  };
}

/** The total of a period, for a type whose days are totals. */
export function sumDayValues(days: readonly VitalDaySummary[]): number {
  return calculateSum(days.map((day) => day.value1));
}
