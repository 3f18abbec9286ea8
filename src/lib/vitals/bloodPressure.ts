import { getLocalTime } from '../../../server/src/domain/dates';
import type { Timestamp, Vital } from '../../../server/src/domain/records';
import { calculateSum } from '../collections';

/** The Japanese Society of Hypertension's threshold for readings taken at home, in mmHg. */
export const BLOOD_PRESSURE_REFERENCE = { systolic: 135, diastolic: 85 } as const;

type MeasurementPeriod = 'morning' | 'evening';

export interface BloodPressureMean {
  /** Rounded to a whole mmHg. */
  systolic: number;
  diastolic: number;
  count: number;
}

/** Each mean is `null` when it has no reading. `overall` includes afternoon readings. */
type BloodPressureMeans = Record<MeasurementPeriod | 'overall', BloodPressureMean | null>;

type Reading = Pick<Vital, 'value1' | 'value2' | 'measuredAt'>;

/** Morning is 04:00-11:59 and evening 18:00-03:59, by the time as written; otherwise `null`. */
export function getMeasurementPeriod(measuredAt: Timestamp): MeasurementPeriod | null {
  const time = getLocalTime(measuredAt);
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : null;
}

function calculateMean(readings: readonly Reading[]): BloodPressureMean | null {
  const count = readings.length;
  if (count === 0) return null;
  const systolicSum = calculateSum(readings.map((reading) => reading.value1));
  const diastolicSum = calculateSum(readings.map((reading) => reading.value2 ?? 0));
  return {
    systolic: Math.round(systolicSum / count),
    diastolic: Math.round(diastolicSum / count),
    count,
  };
}

/** `readings` are vitals of type `bpSys_bpDia`. */
export function calculateBloodPressureMeans(readings: readonly Reading[]): BloodPressureMeans {
  const selectPeriod = (period: MeasurementPeriod): Reading[] =>
    readings.filter((reading) => getMeasurementPeriod(reading.measuredAt) === period);
  return {
    overall: calculateMean(readings),
    morning: calculateMean(selectPeriod('morning')),
    evening: calculateMean(selectPeriod('evening')),
  };
}
