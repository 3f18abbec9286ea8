import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VitalType } from '../../../server/src/domain/records';
import { EqualColumns } from '../../components/AdaptiveRow';
import { IconTile } from '../../components/IconTile';
import { QueryFallback } from '../../components/QueryFallback';
import { StatisticTile } from '../../components/StatisticTile';
import { Text } from '../../components/Text';
import { ValueText } from '../../components/ValueText';
import { useVitalDays } from '../../hooks/records/useVitalDays';
import type { DateRange } from '../../lib/storage/types';
import { calculateStatistics, sumDayValues } from '../../lib/vitals/statistics';
import { isDailyTotal } from '../../lib/vitals/vitalTypes';
import { BloodPressureMeans } from './BloodPressureMeans';
import { useVitalText } from './useVitalText';
import { VitalChart } from './VitalChart';
import { VitalChartLegend } from './VitalChartLegend';

interface VitalTrendProps {
  profileId: string;
  type: VitalType;
  range: DateRange;
}

/** The mean, the chart and the statistics of one range. */
export function VitalTrend({ profileId, type, range }: VitalTrendProps): ReactElement {
  const { t } = useTranslation('vitals');
  const { formatValues, getUnit } = useVitalText();
  const query = useVitalDays(profileId, type, range);
  const statistics = calculateStatistics(type, query.data ?? []);

  if (!query.data) {
    // About as tall as the trend, so that the list below does not jump while a range loads.
    return (
      <View className="min-h-[360px] justify-center">
        <QueryFallback queries={[query]} />
      </View>
    );
  }
  if (!statistics) {
    return (
      <View className="items-center gap-gap py-10">
        <IconTile icon={ChartLine} tone="neutral" isLarge />
        <Text color="muted" className="text-center">
          {t('detail.noRecordsInPeriod')}
        </Text>
      </View>
    );
  }

  const unit = getUnit(type);
  const isTotal = isDailyTotal(type);
  const formatValue = (value1: number): string => formatValues({ type, value1, value2: null });
  return (
    <View className="gap-gap">
      <View accessible>
        <Text variant="caption" color="muted">
          {t(isTotal ? 'detail.dailyMean' : 'detail.mean')}
        </Text>
        <ValueText variant="valueLarge" value={formatValues(statistics.mean)} unit={unit} />
      </View>
      <VitalChart type={type} days={query.data} range={range} height={180} />
      <VitalChartLegend type={type} />
      {type === 'bpSys_bpDia' ? (
        <BloodPressureMeans profileId={profileId} range={range} />
      ) : (
        <EqualColumns>
          <StatisticTile
            label={t(isTotal ? 'detail.highestDay' : 'detail.highest')}
            value={formatValue(statistics.highest)}
            unit={unit}
          />
          <StatisticTile
            label={t(isTotal ? 'detail.periodTotal' : 'detail.lowest')}
            value={formatValue(isTotal ? sumDayValues(query.data) : statistics.lowest)}
            unit={unit}
          />
        </EqualColumns>
      )}
    </View>
  );
}
