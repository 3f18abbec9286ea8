import type { Profile } from '../../../server/src/domain/records';

export function VitalList(_props: { profile: Profile }): null {
  return null;
}
