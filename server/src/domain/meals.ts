import { isInFuture } from './dates.ts';
import {
  validateNumber,
  validateRequiredText,
  type FieldIssue,
  type NumberLimits,
} from './issues.ts';
import type { Meal } from './records.ts';

const MAX_MEAL_DESCRIPTION_LENGTH = 300;
const MEAL_WATER_LIMITS: NumberLimits = { min: 0, max: 5_000, isInteger: true };

export function validateMeal(
  meal: Pick<Meal, 'description' | 'waterMl' | 'eatenAt'>,
  nowMs: number,
): FieldIssue[] {
  const issues = validateRequiredText('description', meal.description, MAX_MEAL_DESCRIPTION_LENGTH);
  if (meal.waterMl !== null) {
    issues.push(...validateNumber('waterMl', meal.waterMl, MEAL_WATER_LIMITS));
  }
  if (isInFuture(meal.eatenAt, nowMs)) issues.push({ field: 'eatenAt', code: 'inFuture' });
  return issues;
}
