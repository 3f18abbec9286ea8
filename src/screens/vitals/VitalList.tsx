import { useMemo, type ReactElement } from 'react';

import type { Profile } from '../../../server/src/domain/records';
import { QueryFallback } from '../../components/QueryFallback';
import { useToday } from '../../hooks/useToday';
import { useVitalOverviews } from '../../hooks/useVitalDays';
import { getPeriodRange } from '../../lib/periods';
import { TabList } from '../shell/TabScreen';
import { OtherVitalTypes } from './OtherVitalTypes';
import { VitalCard } from './VitalCard';

/** The cards that fill a phone's screen. Each has a chart, so the rest render after them. */
const INITIAL_CARD_COUNT = 3;

export function VitalList({ profile }: { profile: Profile }): ReactElement {
  const today = useToday();
  const range = useMemo(() => getPeriodRange('month', today), [today]);
  const query = useVitalOverviews(profile.id, range);
  const overviews = query.data ?? [];
  const otherTypes = overviews.filter(({ latestDay }) => !latestDay).map(({ type }) => type);
  return (
    <TabList
      data={overviews.filter(({ latestDay }) => latestDay)}
      keyExtractor={({ type }) => type}
      initialNumToRender={INITIAL_CARD_COUNT}
      renderItem={({ item }) => <VitalCard profile={profile} overview={item} range={range} />}
      ListFooterComponent={
        query.data ? (
          <OtherVitalTypes profile={profile} types={otherTypes} />
        ) : (
          <QueryFallback queries={[query]} />
        )
      }
    />
  );
}
