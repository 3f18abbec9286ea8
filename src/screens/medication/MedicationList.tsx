import type { Profile } from '../../../server/src/domain/records';

export function MedicationList(_props: { profile: Profile }): null {
  return null;
}
