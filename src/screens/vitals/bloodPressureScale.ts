import type { Scale } from '../../lib/chartScale';
import { BLOOD_PRESSURE_REFERENCE } from '../../lib/vitals/bloodPressure';

const { systolic, diastolic } = BLOOD_PRESSURE_REFERENCE;
const STEP = (systolic - diastolic) / 2;
const MAX_TICK_COUNT = 6;

/** A scale that contains `values` and has a labelled tick on each reference line. */
export function createBloodPressureScale(values: readonly number[]): Scale {
  const firstIndex = Math.floor((Math.min(...values, diastolic - STEP) - diastolic) / STEP);
  const lastIndex = Math.ceil((Math.max(...values, systolic + STEP) - diastolic) / STEP);
  const indexes = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => firstIndex + index,
  );
  const getValue = (index: number): number => diastolic + index * STEP;
  return {
    min: getValue(firstIndex),
    max: getValue(lastIndex),
    ticks: indexes
      .filter((index) => indexes.length <= MAX_TICK_COUNT || index % 2 === 0)
      .map(getValue),
  };
}
