import { createMeal } from '../../../test/factories/records';
import { listMealSlots } from './mealSlots';

it('lists every meal, and an empty slot for each type without one', () => {
  const meals = [
    createMeal({ mealType: 'snack' }),
    createMeal({ mealType: 'lunch' }),
    createMeal({ mealType: 'snack' }),
  ];
  expect(listMealSlots(meals)).toEqual([
    { mealType: 'breakfast', meal: null },
    { mealType: 'lunch', meal: meals[1] },
    { mealType: 'dinner', meal: null },
    { mealType: 'snack', meal: meals[0] },
    { mealType: 'snack', meal: meals[2] },
  ]);
});
