import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VitalType } from '../../../server/src/domain/records';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLatestVital } from '../../hooks/records/useVitals';
import { useFormatter } from '../../hooks/useFormatter';
import { useVitalText } from './useVitalText';

interface LastReadingProps {
  profileId: string;
  type: VitalType;
}

export function LastReading({ profileId, type }: LastReadingProps): ReactElement | null {
  const { t } = useTranslation('vitals');
  const { formatDayAndTime } = useFormatter();
  const { formatValuesWithUnit } = useVitalText();
  const { data: vital } = useLatestVital(profileId, type);
  if (!vital) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={History} color="muted" size={18} />
      <Text variant="caption" color="muted" className="flex-1">
        {t('form.lastReading', {
          value: formatValuesWithUnit(vital),
          time: formatDayAndTime(vital.measuredAt),
        })}
      </Text>
    </View>
  );
}
