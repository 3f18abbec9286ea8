import type { Meal, MealType } from '../../../server/src/domain/records';

const MAX_SUGGESTION_COUNT = 4;

/**
 * Distinct descriptions of `recentMeals` (newest first), those of `mealType` before the others.
 * Choosing one replaces `typedText`, so each contains it, unless it is itself a past description.
 */
export function suggestDescriptions(
  recentMeals: readonly Pick<Meal, 'mealType' | 'description'>[],
  mealType: MealType,
  typedText: string,
): string[] {
  const descriptions = [
    ...recentMeals.filter((meal) => meal.mealType === mealType),
    ...recentMeals,
  ].map((meal) => meal.description);
  const filterText = descriptions.includes(typedText) ? '' : typedText.trim().toLowerCase();
  return [...new Set(descriptions)]
    .filter((description) => description.toLowerCase().includes(filterText))
    .slice(0, MAX_SUGGESTION_COUNT);
}
