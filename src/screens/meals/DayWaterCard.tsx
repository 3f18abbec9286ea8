import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate, Profile } from '../../../server/src/domain/records';
import { QueryFallback } from '../../components/QueryFallback';
import { ShortcutCard } from '../../components/ShortcutCard';
import { ValueText } from '../../components/ValueText';
import { useFormatter } from '../../hooks/useFormatter';
import { useVitalDays } from '../../hooks/useVitalDays';
import { VITAL_ICONS } from '../vitals/vitalIcons';

interface DayWaterCardProps {
  profile: Profile;
  date: LocalDate;
}

/** The water of the day's meals plus its water records. */
export function DayWaterCard({ profile, date }: DayWaterCardProps): ReactElement {
  const { t } = useTranslation(['meals', 'vitals']);
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const query = useVitalDays(profile.id, 'water', { from: date, to: date });
  if (!query.data) return <QueryFallback queries={[query]} />;
  return (
    <ShortcutCard
      {...VITAL_ICONS.water}
      caption={t('day.waterTotal')}
      onOpen={() => navigation.navigate('VitalDetail', { profile, type: 'water' })}
      addLabel={t('vitals:addType.water')}
      onAdd={() => navigation.navigate('VitalForm', { profile, type: 'water', date })}
    >
      <ValueText
        value={formatNumber(query.data[0]?.value1 ?? 0, 0)}
        unit={t('vitals:units.water')}
      />
    </ShortcutCard>
  );
}
