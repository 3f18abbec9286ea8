import { memo, useDeferredValue, type ReactElement } from 'react';

import { useDayPlan } from '../../hooks/records/useDoses';
import { useMeals } from '../../hooks/records/useMeals';
import { useMedications } from '../../hooks/records/useMedications';
import { useAwards, usePointTotal } from '../../hooks/records/usePoints';
import { useActiveProfile, useProfiles } from '../../hooks/records/useProfiles';
import { useVitalDays } from '../../hooks/records/useVitalDays';
import { useLatestVital } from '../../hooks/records/useVitals';
import { useToday } from '../../hooks/useToday';
import { getPeriodRange } from '../../lib/periods';

/** The queries of Home's cards, with the same arguments. */
const HomeQueries = memo(function HomeQueries({ profileId }: { profileId: string }): null {
  const today = useToday();
  useVitalDays(profileId, 'steps', getPeriodRange('week', today));
  useAwards(profileId, { from: today, to: today });
  usePointTotal(profileId);
  useMedications(profileId);
  useDayPlan(profileId, today);
  useLatestVital(profileId, 'bpSys_bpDia');
  useMeals(profileId, { from: today, to: today });
  return null;
});

/** Keeps the other profiles' Home data cached, so that a profile switch renders no skeletons. */
export function HomePreloader(): ReactElement {
  const { data: profiles = [] } = useProfiles();
  const activeId = useDeferredValue(useActiveProfile().id);
  const otherProfiles = profiles.filter(({ id }) => id !== activeId);
  return (
    <>
      {otherProfiles.map(({ id }) => (
        <HomeQueries key={id} profileId={id} />
      ))}
    </>
  );
}
