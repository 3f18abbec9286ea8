import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { sumPoints, type AwardDay } from '../../lib/points/awardDays';
import { REASON_ICONS } from './reasonIcons';

export function AwardDayRows({ date, awards }: AwardDay): ReactElement {
  const { t } = useTranslation('points');
  const { formatDay } = useFormatter();
  return (
    <>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pt-2.5">
        <Text role="heading" weight="medium" color="muted">
          {formatDay(date)}
        </Text>
        <Text variant="caption" color="muted">
          {t('amount', { points: sumPoints(awards) })}
        </Text>
      </View>
      {awards.map(({ reason, points }) => (
        <ListRow
          key={reason}
          {...REASON_ICONS[reason]}
          title={t(`reasons.${reason}`)}
          trailing={<Text variant="heading" color="accent">{`+${points}`}</Text>}
        />
      ))}
    </>
  );
}
