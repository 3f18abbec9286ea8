import { z } from 'zod';
import { validateMeal } from '../domain/meals.ts';
import { MEAL_TYPES, type Meal } from '../domain/records.ts';
import { addFieldIssues } from '../http/fieldErrors.ts';
import { idSchema, defaultToNull, textSchema, timestampSchema } from '../http/schemas.ts';
import { inputVersionShape, versionShape } from '../records/schema.ts';

const mealShape = {
  profileId: idSchema,
  mealType: z.enum(MEAL_TYPES),
  eatenAt: timestampSchema,
  description: textSchema,
};

export const mealInputSchema = z
  .object({ ...inputVersionShape, ...mealShape, waterMl: defaultToNull(z.number()) })
  .superRefine((input, context) => addFieldIssues(context, validateMeal(input, Date.now())))
  .meta({ id: 'MealInput' });

export type MealInput = z.output<typeof mealInputSchema>;

export const mealSchema: z.ZodType<Meal> = z
  .object({ ...versionShape, ...mealShape, waterMl: z.int().nullable() })
  .meta({ id: 'Meal' });
