import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { POINTS_BY_REASON } from '../../../server/src/domain/points';
import type { Profile, VitalType } from '../../../server/src/domain/records';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useToday';
import { useVitalOverviews } from '../../hooks/useVitalDays';
import { getPeriodRange } from '../../lib/periods';
import { TabScroll } from '../shell/TabScreen';
import { useVitalText } from './useVitalText';
import { VitalCard } from './VitalCard';
import { VITAL_ICONS } from './vitalIcons';

function VitalCards({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('vitals');
  const navigation = useNavigation();
  const { getName } = useVitalText();
  const range = getPeriodRange('month', useToday());
  const query = useVitalOverviews(profile.id, range);
  if (!query.data) return <QueryFallback queries={[query]} />;

  const openForm = (type: VitalType): void => navigation.navigate('VitalForm', { profile, type });
  const recordedOverviews = query.data.filter((overview) => overview.latestDay);
  const isEmpty = recordedOverviews.length === 0;
  const otherTypes = query.data
    .filter(({ type, latestDay }) => (isEmpty ? type !== 'bpSys_bpDia' : !latestDay))
    .map((overview) => overview.type);
  return (
    <>
      {isEmpty && (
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
      {recordedOverviews.map((overview) => (
        <VitalCard
          key={overview.type}
          overview={overview}
          range={range}
          onPress={() => navigation.navigate('VitalDetail', { profile, type: overview.type })}
        />
      ))}
      {otherTypes.length > 0 && (
        <Card className="gap-3">
          <Text role="heading" weight="medium">
            {t('list.otherTypes')}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {otherTypes.map((type) => (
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
      )}
    </>
  );
}

export function VitalList({ profile }: { profile: Profile }): ReactElement {
  return (
    <TabScroll>
      <VitalCards profile={profile} />
    </TabScroll>
  );
}
