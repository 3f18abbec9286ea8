import type { Profile } from '../../../server/src/domain/records';

export function TodayMealsCard(_props: { profile: Profile }): null {
  return null;
}
