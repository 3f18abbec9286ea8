import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { POINTS_BY_REASON } from '../../../server/src/domain/points';
import { VITAL_TYPES, type Profile, type VitalType } from '../../../server/src/domain/records';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { useVitalText } from './useVitalText';
import { VITAL_ICONS } from './vitalIcons';

interface OtherVitalTypesProps {
  profile: Profile;
  /** The types without a record. */
  types: VitalType[];
}

/** Offers each type that has no card yet, and blood pressure first when none has. */
export function OtherVitalTypes({ profile, types }: OtherVitalTypesProps): ReactElement | null {
  const { t } = useTranslation('vitals');
  const navigation = useNavigation();
  const { getName } = useVitalText();
  if (types.length === 0) return null;

  const openForm = (type: VitalType): void => navigation.navigate('VitalForm', { profile, type });
  const hasNoRecords = types.length === VITAL_TYPES.length;
  const chipTypes = hasNoRecords ? types.filter((type) => type !== 'bpSys_bpDia') : types;
  return (
    <View className="gap-gap">
      {hasNoRecords && (
        <EmptyState
          {...VITAL_ICONS.bpSys_bpDia}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage', { points: POINTS_BY_REASON.bpMeasured })}
        >
          <Button
            icon={Plus}
            label={t('addType.bpSys_bpDia')}
            onPress={() => openForm('bpSys_bpDia')}
          />
        </EmptyState>
      )}
      <Card className="gap-3">
        <Text role="heading" weight="medium">
          {t('list.otherTypes')}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {chipTypes.map((type) => (
            <Chip
              key={type}
              isOnCard
              icon={VITAL_ICONS[type].icon}
              label={getName(type)}
              onPress={() => openForm(type)}
            />
          ))}
        </View>
      </Card>
    </View>
  );
}
