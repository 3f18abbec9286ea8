import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLocalDate } from '../../../server/src/domain/dates';
import { CardSlice } from '../../components/CardSlice';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { ListScreen } from '../../components/Screen';
import { useChecks } from '../../hooks/records/useChecks';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/stack';
import { SyncBadge } from '../sync/SyncBadge';
import { BandBadge } from './BandBadge';
import { KIND_ICONS } from './checkIcons';
import { StartCheckButtons } from './StartCheckButtons';
import { TrendCard } from './TrendCard';

export function CheckHistoryScreen({
  route,
  navigation,
}: ScreenProps<'CheckHistory'>): ReactElement {
  const { profile, kind } = route.params;
  const { t } = useTranslation('checks');
  const { formatDate } = useFormatter();
  const checksQuery = useChecks(profile.id);
  const results = checksQuery.data?.filter((result) => result.kind === kind) ?? [];
  return (
    <ListScreen
      title={t(`kinds.${kind}.name`)}
      profileName={profile.name}
      list={{
        data: [...results].reverse(),
        keyExtractor: ({ id }) => id,
        ListHeaderComponent:
          results.length > 0 ? (
            <View className="pb-gap">
              <TrendCard kind={kind} results={results} />
            </View>
          ) : null,
        ListEmptyComponent: checksQuery.data ? (
          <EmptyState
            icon={KIND_ICONS[kind]}
            title={t('history.emptyTitle')}
            message={t(`kinds.${kind}.purpose`)}
          >
            <StartCheckButtons isDue profile={profile} kind={kind} />
          </EmptyState>
        ) : (
          <QueryFallback queries={[checksQuery]} />
        ),
        renderItem: ({ item: result, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === results.length - 1}>
            <ListRow
              title={formatDate(getLocalDate(result.takenAt), 'full')}
              subtitle={t('history.score', {
                score: result.score,
                questionCount: result.answers.length,
              })}
              trailing={<BandBadge band={result.band} />}
              onPress={() => navigation.navigate('CheckAnswers', { profile, result })}
            >
              <SyncBadge resource="checks" id={result.id} />
            </ListRow>
          </CardSlice>
        ),
      }}
    />
  );
}
