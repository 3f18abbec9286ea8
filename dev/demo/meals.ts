import {
  MEAL_TYPES,
  type LocalTime,
  type Meal,
  type MealType,
} from '../../server/src/domain/records';
import { drawTimestamp, isPast, type History } from './history';
import type { Person } from './person';

const MEAL_HABITS: Record<MealType, { time: LocalTime; waterMl: number | null; logRate: number }> =
  {
    breakfast: { time: '07:20', waterMl: 250, logRate: 0.95 },
    lunch: { time: '11:45', waterMl: 200, logRate: 0.8 },
    dinner: { time: '18:15', waterMl: 300, logRate: 0.85 },
    snack: { time: '15:00', waterMl: null, logRate: 0.3 },
  };

export function createMeals(person: Person, history: History): Partial<Meal>[] {
  return history.dates.flatMap((date) =>
    MEAL_TYPES.flatMap((mealType) => {
      const { time, waterMl, logRate } = MEAL_HABITS[mealType];
      const menu = person.menus[mealType];
      const description = menu[Math.floor(history.drawRandom() * menu.length)];
      const eatenAt = drawTimestamp(history, date, time);
      const isLogged = date === history.today || history.drawRandom() < logRate;
      if (!isLogged || !isPast(history, eatenAt)) return [];
      const id = history.createId(`meal/${date}/${mealType}`);
      return [{ id, profileId: history.profileId, mealType, eatenAt, description, waterMl }];
    }),
  );
}
