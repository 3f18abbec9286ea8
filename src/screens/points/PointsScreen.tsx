import Award from 'lucide-react-native/icons/award';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { CardSlice } from '../../components/CardSlice';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { ListScreen, Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAwardPages, usePointsOverview } from '../../hooks/records/usePoints';
import { useToday } from '../../hooks/useToday';
import { groupAwardsByDay } from '../../lib/points/awardDays';
import { calculateStreaks } from '../../lib/points/streaks';
import type { ScreenProps } from '../../navigation/stack';
import { Achievements } from './Achievements';
import { AwardDayRows } from './AwardDayRows';
import { RulesCard } from './RulesCard';
import { TotalCard } from './TotalCard';
import { WeekCard } from './WeekCard';

const SECTIONS = ['history', 'rules', 'achievements'] as const;
/** An item is a whole day, of which about two fit under the header. */
const INITIAL_DAY_COUNT = 3;

export function PointsScreen({ route }: ScreenProps<'Points'>): ReactElement {
  const { profile } = route.params;
  const { t } = useTranslation('points');
  const today = useToday();
  const overviewQuery = usePointsOverview(profile.id);
  const awardsQuery = useAwardPages(profile.id);
  const [chosenSection, setChosenSection] = useState<(typeof SECTIONS)[number] | null>(null);
  const overview = overviewQuery.data;
  const streaks = useMemo(
    () => calculateStreaks(overview?.awardDates ?? [], today),
    [overview, today],
  );
  const header = { title: t('title'), profileName: profile.name };
  if (!overview || !awardsQuery.data) {
    return (
      <Screen {...header}>
        <QueryFallback queries={[overviewQuery, awardsQuery]} />
      </Screen>
    );
  }

  const section = chosenSection ?? (overview.total === 0 ? 'rules' : 'history');
  const days = section === 'history' ? groupAwardsByDay(awardsQuery.data) : [];
  return (
    <ListScreen
      {...header}
      list={{
        data: days,
        initialNumToRender: INITIAL_DAY_COUNT,
        keyExtractor: (day) => day.date,
        renderItem: ({ item: day, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === days.length - 1}>
            <AwardDayRows {...day} />
          </CardSlice>
        ),
        onEndReached: () => {
          const canLoadMore = section === 'history' && awardsQuery.hasNextPage;
          if (canLoadMore && !awardsQuery.isFetching) void awardsQuery.fetchNextPage();
        },
        ListHeaderComponent: (
          <View className="gap-gap pb-gap">
            <TotalCard total={overview.total} streakLength={streaks.current} />
            <WeekCard profileId={profile.id} firstDate={overview.awardDates[0]} />
            <SegmentedControl
              label={t('sectionsLabel')}
              options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
              value={section}
              onChange={setChosenSection}
            />
            {section === 'rules' && <RulesCard profileId={profile.id} />}
            {section === 'achievements' && (
              <Achievements profileId={profile.id} total={overview.total} streaks={streaks} />
            )}
            {section === 'history' && days.length === 0 && (
              <EmptyState
                icon={Award}
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
              >
                <Button
                  variant="tinted"
                  label={t('history.showRules')}
                  onPress={() => setChosenSection('rules')}
                />
              </EmptyState>
            )}
          </View>
        ),
      }}
    />
  );
}
