import type { Profile } from '../../../server/src/domain/records';

export function BloodPressureCard(_props: { profile: Profile }): null {
  return null;
}
