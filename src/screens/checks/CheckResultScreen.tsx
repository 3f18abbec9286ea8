import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EqualColumns } from '../../components/AdaptiveRow';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { TapGuard } from '../../components/TapGuard';
import { useChecks } from '../../hooks/records/useChecks';
import { assessCheck } from '../../lib/checks/assessment';
import type { ScreenProps } from '../../navigation/stack';
import { AdviceCard } from './AdviceCard';
import { DomainCard } from './DomainCard';
import { ScoreCard } from './ScoreCard';

export function CheckResultScreen({ route, navigation }: ScreenProps<'CheckResult'>): ReactElement {
  const { profile, result } = route.params;
  const { t } = useTranslation(['checks', 'common']);
  const checksQuery = useChecks(profile.id);
  const assessment = assessCheck(result);
  return (
    <Screen
      dismissal="close"
      title={t('result.title')}
      profileName={profile.name}
      footer={
        // Done appears under the finger that pressed the flow's last button.
        <TapGuard layoutKey={result.id}>
          <EqualColumns>
            <Button
              isLarge
              variant="surface"
              label={t('result.showAnswers')}
              onPress={() => navigation.replace('CheckAnswers', route.params)}
            />
            <Button isLarge label={t('common:actions.done')} onPress={navigation.goBack} />
          </EqualColumns>
        </TapGuard>
      }
    >
      {checksQuery.data ? (
        <ScoreCard result={result} results={checksQuery.data} />
      ) : (
        <QueryFallback queries={[checksQuery]} />
      )}
      <DomainCard assessment={assessment} />
      <AdviceCard band={result.band} assessment={assessment} />
    </Screen>
  );
}
