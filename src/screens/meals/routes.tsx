import type { Meal, Profile } from '../../../server/src/domain/records';
import { Stack } from '../../navigation/stack';

export type MealRouteParams = {
  MealForm: { profile: Profile; meal?: Meal };
};

const Placeholder = (): null => null;

export const mealRoutes = (
  <>
    <Stack.Screen name="MealForm" component={Placeholder} />
  </>
);
