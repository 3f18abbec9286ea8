import type { Profile } from '../../../server/src/domain/records';

export function DoseSummaryBadge(_props: { profile: Profile }): null {
  return null;
}
