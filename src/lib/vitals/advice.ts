import type { VitalValues } from '../../../server/src/domain/vitals';

/** SpO2 in percent and body temperature in °C. They never block a save. */
export const ADVICE_THRESHOLDS = { lowOxygen: 90, fever: 37.5 } as const;

export type VitalAdvice = keyof typeof ADVICE_THRESHOLDS;

export function getVitalAdvice({ type, value1 }: VitalValues): VitalAdvice | null {
  if (type === 'spo2' && value1 < ADVICE_THRESHOLDS.lowOxygen) return 'lowOxygen';
  if (type === 'bodyTemp' && value1 >= ADVICE_THRESHOLDS.fever) return 'fever';
  return null;
}
