import type { Profile } from '../../../server/src/domain/records';

export function TodayDosesCard(_props: { profile: Profile }): null {
  return null;
}
