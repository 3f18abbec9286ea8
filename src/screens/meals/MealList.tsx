import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, countDaysBetween, getLocalDate } from '../../../server/src/domain/dates';
import type { Profile } from '../../../server/src/domain/records';
import { Card } from '../../components/Card';
import { PeriodPager } from '../../components/PeriodPager';
import { QueryFallback } from '../../components/QueryFallback';
import { useMeals } from '../../hooks/records/useMeals';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { getPeriodRange, WEEK_LENGTH } from '../../lib/periods';
import { TabScroll } from '../shell/TabScreen';
import { DayMealsCard } from './DayMealsCard';
import { DayWaterCard } from './DayWaterCard';
import { WeekStrip } from './WeekStrip';

interface MealListProps {
  profile: Profile;
  /** The selected day. */
  daysAgo: number;
  onDaysAgoChange(daysAgo: number): void;
}

export function MealList({ profile, daysAgo, onDaysAgoChange }: MealListProps): ReactElement {
  const { t } = useTranslation('meals');
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const date = addDays(today, -daysAgo);
  const pageIndex = Math.floor(daysAgo / WEEK_LENGTH);
  const range = getPeriodRange('week', today, pageIndex);
  const query = useMeals(profile.id, range);

  return (
    <TabScroll>
      <Card>
        <PeriodPager
          title={formatDateRange(range.from, range.to)}
          previous={{
            label: t('week.previous'),
            onPress: () => onDaysAgoChange(daysAgo + WEEK_LENGTH),
          }}
          next={{
            label: t('week.next'),
            onPress: () => onDaysAgoChange(daysAgo - WEEK_LENGTH),
            isDisabled: pageIndex === 0,
          }}
        />
        <WeekStrip
          range={range}
          meals={query.data ?? []}
          selectedDate={date}
          onSelect={(newDate) => onDaysAgoChange(countDaysBetween(newDate, today))}
        />
      </Card>
      {query.data ? (
        <DayMealsCard
          profile={profile}
          date={date}
          meals={query.data.filter((meal) => getLocalDate(meal.eatenAt) === date)}
        />
      ) : (
        <QueryFallback queries={[query]} />
      )}
      <DayWaterCard profile={profile} date={date} range={range} />
    </TabScroll>
  );
}
