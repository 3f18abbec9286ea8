import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate, Profile } from '../../../server/src/domain/records';
import { QueryFallback } from '../../components/QueryFallback';
import { ShortcutCard } from '../../components/ShortcutCard';
import { ValueText } from '../../components/ValueText';
import { useVitalDays } from '../../hooks/records/useVitalDays';
import { useFormatter } from '../../hooks/useFormatter';
import type { DateRange } from '../../lib/storage/types';
import { VITAL_ICONS } from '../vitals/vitalIcons';

interface DayWaterCardProps {
  profile: Profile;
  date: LocalDate;
  /** Contains `date`. It is read whole, so that choosing another of its days shows no skeleton. */
  range: DateRange;
}

/** The water of the day's meals plus its water records. */
export function DayWaterCard({ profile, date, range }: DayWaterCardProps): ReactElement {
  const { t } = useTranslation(['meals', 'vitals']);
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const query = useVitalDays(profile.id, 'water', range);
  if (!query.data) return <QueryFallback queries={[query]} />;

  const totalMl = query.data.find((day) => day.date === date)?.value1 ?? 0;
  return (
    <ShortcutCard
      {...VITAL_ICONS.water}
      caption={t('day.waterTotal')}
      onOpen={() => navigation.navigate('VitalDetail', { profile, type: 'water' })}
      addLabel={t('vitals:addType.water')}
      onAdd={() => navigation.navigate('VitalForm', { profile, type: 'water', date })}
    >
      <ValueText value={formatNumber(totalMl, 0)} unit={t('vitals:units.water')} />
    </ShortcutCard>
  );
}
