import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { VitalType } from '../../../server/src/domain/records';
import { Card } from '../../components/Card';
import { PeriodPager } from '../../components/PeriodPager';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { getPeriodRange, PERIODS, type Period } from '../../lib/periods';
import { BLOOD_PRESSURE_REFERENCE } from '../../lib/vitals/bloodPressure';
import { VitalTrend } from './VitalTrend';

interface VitalTrendCardProps {
  profileId: string;
  type: VitalType;
}

/** The trend of a period that the user chooses. */
export function VitalTrendCard({ profileId, type }: VitalTrendCardProps): ReactElement {
  const { t } = useTranslation(['vitals', 'common']);
  const { formatDate, formatDateRange } = useFormatter();
  const [period, setPeriod] = useState<Period>('month');
  const [pageIndex, setPageIndex] = useState(0);
  const range = getPeriodRange(period, useToday(), pageIndex);
  const title =
    period === 'year'
      ? [range.from, range.to]
          .map((date) => formatDate(date, 'month'))
          .join(t('common:dates.rangeSeparator'))
      : formatDateRange(range.from, range.to);
  const notes = [
    period === 'year' && t('detail.monthlyNote'),
    type === 'bpSys_bpDia' && t('detail.bloodPressureNote', BLOOD_PRESSURE_REFERENCE),
    type === 'water' && t('detail.waterNote'),
    type === 'steps' && t('detail.stepsNote'),
  ].filter(Boolean);

  function selectPeriod(newPeriod: Period): void {
    setPeriod(newPeriod);
    setPageIndex(0);
  }

  return (
    <>
      <SegmentedControl
        label={t('detail.periodLabel')}
        options={PERIODS.map((value) => ({ value, label: t(`detail.periods.${value}`) }))}
        value={period}
        onChange={selectPeriod}
      />
      <Card>
        <PeriodPager
          title={title}
          previous={{ label: t('detail.previous'), onPress: () => setPageIndex(pageIndex + 1) }}
          next={{
            label: t('detail.next'),
            onPress: () => setPageIndex(pageIndex - 1),
            isDisabled: pageIndex === 0,
          }}
        />
        <VitalTrend profileId={profileId} type={type} range={range} />
        {notes.length > 0 && (
          <Text variant="caption" color="muted" className="mt-gap">
            {notes.join('\n')}
          </Text>
        )}
      </Card>
    </>
  );
}
