import { compareTimestamps, isInFuture } from './dates.ts';
import {
  validateNumber,
  validateOptionalText,
  type FieldIssue,
  type NumberLimits,
} from './issues.ts';
import type { Vital, VitalType } from './records.ts';

const MAX_NOTE_LENGTH = 500;

export const VITAL_UNITS: Record<VitalType, string> = {
  steps: 'steps',
  glucose: 'mg/dL',
  respRate: '/min',
  bpSys_bpDia: 'mmHg',
  spo2: '%',
  heartRate: 'bpm',
  water: 'ml',
  bodyTemp: '°C',
  weight: 'kg',
};

/** The limits of `value1`. */
export const VITAL_LIMITS: Record<VitalType, NumberLimits> = {
  steps: { min: 0, max: 100_000, isInteger: true },
  glucose: { min: 20, max: 600, isInteger: false },
  respRate: { min: 4, max: 60, isInteger: false },
  bpSys_bpDia: { min: 60, max: 260, isInteger: false },
  spo2: { min: 50, max: 100, isInteger: false },
  heartRate: { min: 25, max: 250, isInteger: false },
  water: { min: 0, max: 5_000, isInteger: false },
  bodyTemp: { min: 33, max: 43, isInteger: false },
  weight: { min: 2, max: 300, isInteger: false },
};

export const DIASTOLIC_LIMITS: NumberLimits = { min: 30, max: 160, isInteger: false };

export type VitalValues = Pick<Vital, 'type' | 'value1' | 'value2'>;

function validateBloodPressure(systolic: number, diastolic: number | null): FieldIssue[] {
  const systolicIssues = validateNumber('value1', systolic, VITAL_LIMITS.bpSys_bpDia);
  if (diastolic === null) return [...systolicIssues, { field: 'value2', code: 'required' }];
  const issues = [...systolicIssues, ...validateNumber('value2', diastolic, DIASTOLIC_LIMITS)];
  if (issues.length > 0 || systolic > diastolic) return issues;
  return [{ field: 'value1', code: 'systolicNotAboveDiastolic' }];
}

export function validateVitalValues({ type, value1, value2 }: VitalValues): FieldIssue[] {
  if (type === 'bpSys_bpDia') return validateBloodPressure(value1, value2);
  if (value2 !== null) return [{ field: 'value2', code: 'invalid' }];
  return validateNumber('value1', value1, VITAL_LIMITS[type]);
}

export function validateVital(
  vital: VitalValues & Pick<Vital, 'measuredAt' | 'note'>,
  nowMs: number,
): FieldIssue[] {
  const issues = [
    ...validateVitalValues(vital),
    ...validateOptionalText('note', vital.note, MAX_NOTE_LENGTH),
  ];
  if (isInFuture(vital.measuredAt, nowMs)) issues.push({ field: 'measuredAt', code: 'inFuture' });
  return issues;
}

type Measurement = Pick<Vital, 'id' | 'measuredAt'>;

/** Oldest first. The id breaks ties, so that the device and the server select the same record. */
export function compareMeasurements(left: Measurement, right: Measurement): number {
  return compareTimestamps(left.measuredAt, right.measuredAt) || (left.id < right.id ? -1 : 1);
}

export type StepRecord = Pick<Vital, 'id' | 'type' | 'value1' | 'measuredAt' | 'source'>;

/**
 * The record that gives a day's steps: the larger of the health-store total and the latest manual
 * entry, never their sum. `dayVitals` are the vitals of one profile and one date.
 */
export function selectDaySteps<T extends StepRecord>(dayVitals: readonly T[]): T | null {
  const records = dayVitals.filter((vital) => vital.type === 'steps').sort(compareMeasurements);
  const latestManual = records.filter((record) => record.source === 'manual').slice(-1);
  const imported = records.filter((record) => record.source === 'healthStore');
  return [...imported, ...latestManual].reduce<T | null>(
    (largest, record) => (largest && largest.value1 >= record.value1 ? largest : record),
    null,
  );
}
