import type { VitalType } from '../../../server/src/domain/records';

/** The most commonly recorded types come first. */
export const VITAL_DISPLAY_ORDER: readonly VitalType[] = [
  'bpSys_bpDia',
  'weight',
  'bodyTemp',
  'heartRate',
  'glucose',
  'spo2',
  'respRate',
  'water',
  'steps',
];

/** True when a day's value is a total, and not the mean of separate readings. */
export function isDailyTotal(type: VitalType): boolean {
  return type === 'steps' || type === 'water';
}

/** The number of decimals that a home device usually shows. */
export function getFractionDigits(type: VitalType): number {
  return type === 'weight' || type === 'bodyTemp' ? 1 : 0;
}

export function roundVitalValue(type: VitalType, value: number): number {
  return Number(value.toFixed(getFractionDigits(type)));
}
