import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listDates } from '../../../server/src/domain/dates';
import type { LocalDate } from '../../../server/src/domain/records';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { PeriodPager } from '../../components/PeriodPager';
import { QueryFallback } from '../../components/QueryFallback';
import { Text } from '../../components/Text';
import { useAwards } from '../../hooks/records/usePoints';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { getPeriodRange } from '../../lib/periods';
import { sumPoints } from '../../lib/points/awardDays';

interface WeekCardProps {
  profileId: string;
  /** The first date with points, where paging ends. */
  firstDate: LocalDate | undefined;
}

export function WeekCard({ profileId, firstDate }: WeekCardProps): ReactElement {
  const { t } = useTranslation('points');
  const { formatDate, formatDateRange, formatDay } = useFormatter();
  const today = useToday();
  const [pageIndex, setPageIndex] = useState(0);
  const range = getPeriodRange('week', today, pageIndex);
  const query = useAwards(profileId, range);
  if (query.isError) return <QueryFallback queries={[query]} />;

  const awards = query.data;
  const days = listDates(range.from, range.to).map((date) => ({
    date,
    points: awards ? sumPoints(awards.filter((award) => award.date === date)) : null,
  }));
  const dayTexts = days.map(({ date, points }) => `${formatDay(date)} ${points ?? ''}`);
  return (
    <Card>
      <PeriodPager
        title={formatDateRange(range.from, range.to)}
        previous={{
          label: t('week.previous'),
          onPress: () => setPageIndex(pageIndex + 1),
          isDisabled: range.from <= (firstDate ?? today),
        }}
        next={{
          label: t('week.next'),
          onPress: () => setPageIndex(pageIndex - 1),
          isDisabled: pageIndex === 0,
        }}
      >
        {awards && (
          <Text weight="medium" color="accent">
            {t('amount', { points: sumPoints(awards) })}
          </Text>
        )}
      </PeriodPager>
      <BarChart
        hasColumns
        hasValueLabels
        summary={t('week.summary', { days: dayTexts.join(', ') })}
        values={days.map((day) => day.points)}
        xLabels={days.map(({ date }) => formatDate(date, 'weekday'))}
        highlightedIndex={days.findIndex((day) => day.date === today)}
      />
    </Card>
  );
}
