import type { LocalDate, Meal, MealType, Profile } from '../../../server/src/domain/records';
import { FORM_OPTIONS, Stack } from '../../navigation/stack';
import { MealFormScreen } from './MealFormScreen';

export type MealRouteParams = {
  /** Edits `meal`, or adds one, by default today's meal of the current hour. */
  MealForm: { profile: Profile; meal?: Meal; date?: LocalDate; mealType?: MealType };
};

export const mealRoutes = (
  <Stack.Screen name="MealForm" component={MealFormScreen} options={FORM_OPTIONS} />
);
