import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TestResult } from '../../../server/src/domain/clinical';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CardSlice } from '../../components/CardSlice';
import { ListScreen, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useClinicalCache } from '../../hooks/records/useClinical';
import { useFormatter } from '../../hooks/useFormatter';
import { listItemResults } from '../../lib/clinical/testHistory';
import type { ScreenProps } from '../../navigation/stack';
import { CacheFallback } from './CacheFallback';
import { TestChart } from './TestChart';
import { FLAG_STYLES } from './testFlags';
import { TestResultRow } from './TestResultRow';
import { TestValue } from './TestValue';

function LatestResult({ result }: { result: TestResult }): ReactElement {
  const { t } = useTranslation('clinical');
  const { formatDate } = useFormatter();
  const flag = result.flag ?? 'unknown';
  const { tone, icon } = FLAG_STYLES[flag];
  return (
    <View>
      <Text role="heading" variant="heading">
        {result.item}
      </Text>
      <Text variant="caption" color="muted">
        {t('history.latest', { date: formatDate(result.testDate, 'full') })}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1">
        <TestValue result={result} variant="valueLarge" />
        <Badge label={t(`flags.${flag}`)} tone={tone} icon={icon} />
      </View>
    </View>
  );
}

export function TestHistoryScreen({ route }: ScreenProps<'TestHistory'>): ReactElement {
  const { profile, item } = route.params;
  const { t } = useTranslation('clinical');
  const { formatDate } = useFormatter();
  const { cache, query } = useClinicalCache(profile.id);
  const results = useMemo(() => listItemResults(cache?.data?.tests ?? [], item), [cache, item]);
  const [latest] = results;
  const header = { title: t('history.title'), profileName: profile.name };

  if (!latest) {
    return (
      <Screen {...header}>
        <CacheFallback query={query} />
      </Screen>
    );
  }
  return (
    <ListScreen
      {...header}
      list={{
        data: results,
        keyExtractor: (result) => result.id,
        renderItem: ({ item: result, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === results.length - 1}>
            <TestResultRow
              result={result}
              title={formatDate(result.testDate, 'full')}
              subtitle={result.institution}
            />
          </CardSlice>
        ),
        ListHeaderComponent: (
          <View className="gap-gap pb-gap">
            <Card className="gap-3">
              <LatestResult result={latest} />
              <TestChart results={results} />
            </Card>
            <Text role="heading" variant="heading" className="px-1 pt-1">
              {t('history.listTitle')}
            </Text>
          </View>
        ),
        ListFooterComponent: (
          <Text variant="caption" color="muted" className="px-1">
            {t('history.advice')}
          </Text>
        ),
      }}
    />
  );
}
