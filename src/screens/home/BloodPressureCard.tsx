import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../../server/src/domain/records';
import { QueryFallback } from '../../components/QueryFallback';
import { ShortcutCard } from '../../components/ShortcutCard';
import { Text } from '../../components/Text';
import { ValueText } from '../../components/ValueText';
import { useLatestVital } from '../../hooks/records/useVitals';
import { useFormatter } from '../../hooks/useFormatter';
import { SyncBadge } from '../sync/SyncBadge';
import { useVitalText } from '../vitals/useVitalText';
import { VITAL_ICONS } from '../vitals/vitalIcons';

export function BloodPressureCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['home', 'vitals']);
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatter();
  const { formatValues, getName, getUnit } = useVitalText();
  const type = 'bpSys_bpDia';
  const query = useLatestVital(profile.id, type);
  const vital = query.data;
  if (vital === undefined) return <QueryFallback queries={[query]} />;

  return (
    <ShortcutCard
      {...VITAL_ICONS[type]}
      caption={getName(type)}
      onOpen={() => navigation.navigate('VitalDetail', { profile, type })}
      addLabel={t(`vitals:addType.${type}`)}
      onAdd={() => navigation.navigate('VitalForm', { profile, type })}
    >
      {vital ? (
        <>
          <ValueText value={formatValues(vital)} unit={getUnit(type)} />
          <Text variant="caption" color="muted">
            {formatDayAndTime(vital.measuredAt)}
          </Text>
          <SyncBadge resource="vitals" id={vital.id} className="mt-1" />
        </>
      ) : (
        <Text weight="medium">{t('notRecorded')}</Text>
      )}
    </ShortcutCard>
  );
}
