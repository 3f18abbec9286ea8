import { MEAL_TYPES, type Meal, type MealType } from '../../../server/src/domain/records';

interface MealSlot {
  mealType: MealType;
  /** `null` when the day has no meal of this type. */
  meal: Meal | null;
}

/** One slot per meal of a day, and an empty slot for each type that has none. */
export function listMealSlots(dayMeals: readonly Meal[]): MealSlot[] {
  return MEAL_TYPES.flatMap((mealType): MealSlot[] => {
    const meals = dayMeals.filter((meal) => meal.mealType === mealType);
    return meals.length > 0
      ? meals.map((meal) => ({ mealType, meal }))
      : [{ mealType, meal: null }];
  });
}
