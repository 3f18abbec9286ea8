import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLocalDate } from '../../../server/src/domain/dates';
import type { Profile } from '../../../server/src/domain/records';
import type { VitalValues } from '../../../server/src/domain/vitals';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { PressableCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { ValueText } from '../../components/ValueText';
import { useFormatter } from '../../hooks/useFormatter';
import type { DateRange } from '../../lib/storage/types';
import { calculateStatistics } from '../../lib/vitals/statistics';
import type { VitalOverview } from '../../lib/vitals/vitalDays';
import { isDailyTotal } from '../../lib/vitals/vitalTypes';
import { useTheme } from '../../themes/ThemeProvider';
import { useVitalText } from './useVitalText';
import { VitalBadges } from './VitalBadges';
import { VitalChart } from './VitalChart';
import { VitalChartLegend } from './VitalChartLegend';
import { VITAL_ICONS } from './vitalIcons';

interface VitalCardProps {
  profile: Profile;
  overview: VitalOverview;
  range: DateRange;
}

/** The latest reading, or the total of the latest day. */
function useHeadline({
  type,
  latestRecord,
  latestDay,
}: VitalOverview): { values: VitalValues; timeText: string } | null {
  const { t } = useTranslation('vitals');
  const { formatDay, formatDayAndTime } = useFormatter();
  if (isDailyTotal(type) && latestDay) {
    return {
      values: { type, value1: latestDay.value1, value2: null },
      timeText: t('list.dayTotal', { day: formatDay(latestDay.date) }),
    };
  }
  return (
    latestRecord && { values: latestRecord, timeText: formatDayAndTime(latestRecord.measuredAt) }
  );
}

export const VitalCard = memo(function VitalCard({
  profile,
  overview,
  range,
}: VitalCardProps): ReactElement | null {
  const { t } = useTranslation('vitals');
  const navigation = useNavigation();
  const { getName, getUnit, formatValues, describeVital } = useVitalText();
  const { isStacked } = useTheme();
  const headline = useHeadline(overview);
  if (!headline) return null;

  const { type, days, latestRecord, latestDay } = overview;
  const statistics = calculateStatistics(type, days);
  const meanText = statistics
    ? t('list.mean', { value: formatValues(statistics.mean) })
    : t('list.noRecentRecords');
  // The latest water total can come from meals alone.
  const isRecordOfLatestDay =
    latestRecord && getLocalDate(latestRecord.measuredAt) === latestDay?.date;
  return (
    <PressableCard
      label={[describeVital(headline.values), headline.timeText, meanText].join(', ')}
      onPress={() => navigation.navigate('VitalDetail', { profile, type })}
      className="mb-gap gap-2"
    >
      <AdaptiveRow>
        <View className="shrink grow flex-row items-center gap-gap">
          {!isStacked && <IconTile {...VITAL_ICONS[type]} />}
          <View className="shrink">
            <Text weight="medium">{getName(type)}</Text>
            <Text variant="caption" color="muted">
              {headline.timeText}
            </Text>
          </View>
        </View>
        <ValueText value={formatValues(headline.values)} unit={getUnit(type)} />
      </AdaptiveRow>
      <VitalChart
        type={type}
        days={days}
        range={range}
        height={type === 'bpSys_bpDia' ? 140 : 108}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        {statistics && <VitalChartLegend type={type} />}
        <Text variant="caption" color="muted">
          {meanText}
        </Text>
        {isRecordOfLatestDay && <VitalBadges vital={latestRecord} />}
      </View>
    </PressableCard>
  );
});
