export interface Scale {
  min: number;
  max: number;
  ticks: number[];
}

/** Rounding the step up and the ends outwards turns this into 2 to 5 intervals. */
const TARGET_INTERVAL_COUNT = 3.5;
const STEP_FACTORS = [1, 2, 2.5, 5, 10];

function roundToPrecision(value: number): number {
  return Number(value.toPrecision(12));
}

/** A range with round ticks that contains all `values`. It never has zero height. */
export function createScale(values: readonly number[], minStep = 0): Scale {
  const low = values.length > 0 ? Math.min(...values) : 0;
  const high = values.length > 0 ? Math.max(...values) : 0;
  const span = high - low || Math.abs(high) / 10 || 1;
  const roughStep = Math.max(span / TARGET_INTERVAL_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const steps = STEP_FACTORS.map((factor) => roundToPrecision(factor * magnitude));
  const isAllowed = (step: number): boolean =>
    step >= roughStep && (minStep === 0 || Number.isInteger(roundToPrecision(step / minStep)));
  const step = steps.find(isAllowed) ?? 10 * magnitude;
  const lowIndex = Math.floor(roundToPrecision(low / step));
  const highIndex = Math.ceil(roundToPrecision(high / step));
  // Values within one step would otherwise have no height, or fill all of it.
  const padding = highIndex - lowIndex < 2 ? 1 : 0;
  const firstIndex = lowIndex === 0 ? 0 : lowIndex - padding;
  const lastIndex = highIndex + padding;
  const ticks = Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    roundToPrecision((firstIndex + index) * step),
  );
  return {
    min: roundToPrecision(firstIndex * step),
    max: roundToPrecision(lastIndex * step),
    ticks,
  };
}

/** The position of `value` from 0 (`min`) to 1 (`max`); the middle when they are equal. */
export function getFraction(value: number, range: { min: number; max: number }): number {
  return range.max === range.min ? 0.5 : (value - range.min) / (range.max - range.min);
}
