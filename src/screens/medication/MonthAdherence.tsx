import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { Adherence } from '../../lib/medication/adherence';

export function MonthAdherence({ adherence }: { adherence: Adherence }): ReactElement {
  const { t } = useTranslation('medication');
  const { percent, takenCount, skippedCount, unrecordedCount } = adherence;
  if (percent === null) return <Text color="muted">{t('calendar.noRate')}</Text>;
  const counts = [
    ['taken', takenCount],
    ['skipped', skippedCount],
    ['pending', unrecordedCount],
  ] as const;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-gap">
        <Text weight="medium" className="shrink">
          {t('calendar.rate')}
        </Text>
        <Text variant="value">{`${percent}%`}</Text>
      </View>
      <ProgressBar label={t('calendar.rate')} progress={percent / 100} />
      <View className="flex-row flex-wrap gap-x-4">
        {counts.map(([status, count]) => (
          <Text key={status} variant="caption" color="muted">
            {`${t(`dose.statuses.${status}`)} ${count}`}
          </Text>
        ))}
      </View>
    </View>
  );
}
