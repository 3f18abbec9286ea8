import { z } from 'zod';

import { validateMeal } from '../../../server/src/domain/meals';
import { MEAL_TYPES, type Meal } from '../../../server/src/domain/records';
import { optionalNumberText } from '../forms/numberText';
import { addFieldIssues } from '../forms/zodIssues';

export type MealEntry = Pick<Meal, 'mealType' | 'eatenAt' | 'description' | 'waterMl'>;

export type MealFormValues = Omit<MealEntry, 'waterMl'> & { waterMl: string };

export function toMealFormValues({
  mealType,
  eatenAt,
  description,
  waterMl,
}: MealEntry): MealFormValues {
  return { mealType, eatenAt, description, waterMl: String(waterMl ?? '') };
}

export function createMealFormSchema(getNowMs: () => number): z.ZodType<MealEntry, MealFormValues> {
  return z
    .object({
      mealType: z.enum(MEAL_TYPES),
      eatenAt: z.string(),
      description: z.string().trim(),
      waterMl: optionalNumberText,
    })
    .superRefine((entry, context) => addFieldIssues(context, validateMeal(entry, getNowMs())));
}
