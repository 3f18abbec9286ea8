import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHECK_KINDS } from '../../../server/src/domain/records';
import { Card } from '../../components/Card';
import { QueryFallback } from '../../components/QueryFallback';
import { Text } from '../../components/Text';
import { useChecks } from '../../hooks/records/useChecks';
import { useTabProfile } from '../shell/TabProfileProvider';
import { TabScreen, TabScroll } from '../shell/TabScreen';
import { CheckCard } from './CheckCard';

export function ChecksScreen(): ReactElement {
  const { t } = useTranslation('checks');
  const profile = useTabProfile();
  const checksQuery = useChecks(profile.id);
  const { data: results } = checksQuery;
  return (
    <TabScreen>
      <TabScroll>
        <View className="min-h-touch justify-center pl-1">
          <Text role="heading" variant="title">
            {t('list.title')}
          </Text>
        </View>
        {results ? (
          CHECK_KINDS.map((kind) => (
            <CheckCard key={kind} profile={profile} kind={kind} results={results} />
          ))
        ) : (
          <QueryFallback queries={[checksQuery]} />
        )}
        <Card className="gap-1.5">
          <Text role="heading" weight="medium">
            {t('list.explanationTitle')}
          </Text>
          <Text color="muted">{t('list.explanation')}</Text>
        </Card>
      </TabScroll>
    </TabScreen>
  );
}
