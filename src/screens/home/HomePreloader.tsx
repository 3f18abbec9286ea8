import type { ReactElement } from 'react';

import { useDayPlan } from '../../hooks/useDoses';
import { useMeals } from '../../hooks/useMeals';
import { useMedications } from '../../hooks/useMedications';
import { useAwards, usePointTotal } from '../../hooks/usePoints';
import { useProfiles } from '../../hooks/useProfiles';
import { useToday } from '../../hooks/useToday';
import { useVitalDays } from '../../hooks/useVitalDays';
import { useLatestVital } from '../../hooks/useVitals';
import { getPeriodRange } from '../../lib/periods';

/** The queries of Home's cards, with the same arguments. */
function HomeQueries({ profileId }: { profileId: string }): null {
  const today = useToday();
  useVitalDays(profileId, 'steps', getPeriodRange('week', today));
  useAwards(profileId, { from: today, to: today });
  usePointTotal(profileId);
  useMedications(profileId);
  useDayPlan(profileId, today);
  useLatestVital(profileId, 'bpSys_bpDia');
  useMeals(profileId, { from: today, to: today });
  return null;
}

/** Keeps every profile's Home data cached, so that a profile switch renders no skeletons. */
export function HomePreloader(): ReactElement {
  const { data: profiles = [] } = useProfiles();
  return (
    <>
      {profiles.map(({ id }) => (
        <HomeQueries key={id} profileId={id} />
      ))}
    </>
  );
}
