import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { CardSlice } from '../../components/CardSlice';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { ListScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useVitalPages } from '../../hooks/records/useVitals';
import type { ScreenProps } from '../../navigation/stack';
import { useVitalText } from './useVitalText';
import { VITAL_ICONS } from './vitalIcons';
import { VitalRow } from './VitalRow';
import { VitalTrendCard } from './VitalTrendCard';

export function VitalDetailScreen({ route, navigation }: ScreenProps<'VitalDetail'>): ReactElement {
  const { profile, type } = route.params;
  const { t } = useTranslation('vitals');
  const { getName } = useVitalText();
  const query = useVitalPages(profile.id, type);
  const vitals = query.data ?? [];
  // Water can have a trend without a record of its own, because meals add to it.
  const hasTrend = vitals.length > 0 || type === 'water';

  return (
    <ListScreen
      title={getName(type)}
      profileName={profile.name}
      footer={
        <Button
          isLarge
          icon={Plus}
          label={t(`addType.${type}`)}
          onPress={() => navigation.navigate('VitalForm', { profile, type })}
        />
      }
      list={{
        data: vitals,
        keyExtractor: (vital) => vital.id,
        renderItem: ({ item: vital, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === vitals.length - 1}>
            <VitalRow profile={profile} vital={vital} />
          </CardSlice>
        ),
        onEndReached: () => {
          if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
        },
        ListHeaderComponent: hasTrend ? (
          <View className="gap-gap pb-gap">
            <VitalTrendCard profileId={profile.id} type={type} />
            {vitals.length > 0 && (
              <Text role="heading" variant="heading" className="px-1 pt-1.5">
                {t('detail.allRecords')}
              </Text>
            )}
          </View>
        ) : null,
        ListEmptyComponent: query.data ? (
          hasTrend ? null : (
            <EmptyState
              {...VITAL_ICONS[type]}
              title={t('detail.emptyTitle')}
              message={t('detail.emptyMessage')}
            />
          )
        ) : (
          <QueryFallback queries={[query]} />
        ),
      }}
    />
  );
}
