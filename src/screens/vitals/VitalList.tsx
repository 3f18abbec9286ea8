import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';

import type { Profile } from '../../../server/src/domain/records';
import { QueryFallback } from '../../components/QueryFallback';
import { useVitalOverviews } from '../../hooks/records/useVitalDays';
import { useToday } from '../../hooks/useToday';
import { getPeriodRange } from '../../lib/periods';
import type { DateRange } from '../../lib/storage/types';
import type { VitalOverview } from '../../lib/vitals/vitalDays';
import { TabList, TabScroll } from '../shell/TabScreen';
import { OtherVitalTypes } from './OtherVitalTypes';
import { VitalCard } from './VitalCard';

/** The cards that fill a phone's screen. Each has a chart, so the rest render after them. */
const INITIAL_CARD_COUNT = 3;

interface VitalCardListProps {
  profile: Profile;
  overviews: VitalOverview[];
  range: DateRange;
}

const VitalCardList = memo(function VitalCardList({
  profile,
  overviews,
  range,
}: VitalCardListProps): ReactElement {
  const otherTypes = overviews.filter(({ latestDay }) => !latestDay).map(({ type }) => type);
  return (
    <TabList
      data={overviews.filter(({ latestDay }) => latestDay)}
      keyExtractor={({ type }) => type}
      initialNumToRender={INITIAL_CARD_COUNT}
      renderItem={({ item }) => <VitalCard profile={profile} overview={item} range={range} />}
      ListFooterComponent={<OtherVitalTypes profile={profile} types={otherTypes} />}
    />
  );
});

/** Needs a `key` per profile, as it would otherwise show the previous profile's deferred data. */
export function VitalList({ profile }: { profile: Profile }): ReactElement {
  const today = useToday();
  const range = useMemo(() => getPeriodRange('month', today), [today]);
  const query = useVitalOverviews(profile.id, range);
  // The charts render in the background, so that a save made on Home does not wait for them.
  const overviews = useDeferredValue(query.data);
  if (!overviews) {
    return (
      <TabScroll>
        <QueryFallback queries={[query]} />
      </TabScroll>
    );
  }
  return <VitalCardList profile={profile} overviews={overviews} range={range} />;
}
