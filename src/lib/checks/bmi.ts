import { VITAL_LIMITS } from '../../../server/src/domain/vitals';
import { parseNumberText } from '../forms/numberText';

export const UNDERWEIGHT_BMI = 18.5;

const HEIGHT_LIMITS_CM = { min: 100, max: 230 };
/** Keeps the first digit of a weight that is being typed from giving a result. */
const MIN_ADULT_WEIGHT_KG = 20;

/**
 * `null` unless both texts are plausible. Truncated to one decimal rather than rounded, so that a
 * BMI below `UNDERWEIGHT_BMI` never displays as that limit.
 */
export function calculateBmi(heightCmText: string, weightKgText: string): number | null {
  const height = parseNumberText(heightCmText);
  const weight = parseNumberText(weightKgText);
  if (height === null || height < HEIGHT_LIMITS_CM.min || height > HEIGHT_LIMITS_CM.max)
    return null;
  if (weight === null || weight < MIN_ADULT_WEIGHT_KG || weight > VITAL_LIMITS.weight.max)
    return null;
  // The small addend absorbs floating-point error at exact tenths.
  return Math.floor((weight * 100_000) / (height * height) + 1e-9) / 10;
}
