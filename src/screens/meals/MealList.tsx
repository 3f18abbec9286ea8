import type { Profile } from '../../../server/src/domain/records';

export function MealList(_props: { profile: Profile }): null {
  return null;
}
