import type { Profile } from '../../../server/src/domain/records';

export function StepsEmptyCard(_props: { profile: Profile }): null {
  return null;
}
