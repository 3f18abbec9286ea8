import type { Profile } from '../../../server/src/domain/records';

export function ActivityCard(_props: { profile: Profile }): null {
  return null;
}
