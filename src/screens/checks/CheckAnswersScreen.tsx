import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listRiskFlags } from '../../../server/src/domain/checks';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Divider, RowCard } from '../../components/Card';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFeedback } from '../../hooks/forms/useFeedback';
import { useChecks } from '../../hooks/records/useChecks';
import { findPreviousResult } from '../../lib/checks/history';
import type { ScreenProps } from '../../navigation/stack';
import { ScoreCard } from './ScoreCard';
import { useQuestions, type Question } from './useQuestions';

interface AnswerRowProps {
  number: number;
  question: Question;
  answer: number;
  previousAnswer: number | undefined;
  isRisk: boolean;
}

function AnswerRow({
  number,
  question,
  answer,
  previousAnswer = answer,
  isRisk,
}: AnswerRowProps): ReactElement {
  const { t } = useTranslation('checks');
  return (
    <View className="gap-1.5 py-3">
      <Text color="muted">{`${number}. ${question.text}`}</Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="heading" color={isRisk ? 'warning' : 'text'} className="max-w-full">
          {question.options[answer]}
        </Text>
        {isRisk && <Badge tone="warning" icon={TriangleAlert} label={t('answers.risk')} />}
        {previousAnswer !== answer && (
          <Badge
            tone="accent"
            icon={ArrowLeftRight}
            label={t('answers.changed', { answer: question.options[previousAnswer] })}
          />
        )}
      </View>
    </View>
  );
}

export function CheckAnswersScreen({
  route,
  navigation,
}: ScreenProps<'CheckAnswers'>): ReactElement {
  const { profile, result } = route.params;
  const { t } = useTranslation('checks');
  const { deleteWithUndo } = useFeedback(profile.id);
  const checksQuery = useChecks(profile.id);
  const questions = useQuestions(result.kind);
  const riskFlags = listRiskFlags(result.kind, result.answers);
  const previousResult = findPreviousResult(checksQuery.data ?? [], result);

  async function deleteResult(): Promise<void> {
    if ((await deleteWithUndo('checks', result)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={t('answers.title')} profileName={profile.name}>
      {checksQuery.data ? (
        <ScoreCard result={result} results={checksQuery.data}>
          <Button
            variant="tinted"
            label={t('answers.showAdvice')}
            onPress={() => navigation.replace('CheckResult', route.params)}
          />
        </ScoreCard>
      ) : (
        <QueryFallback queries={[checksQuery]} />
      )}
      <RowCard>
        {questions.map((question, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <AnswerRow
              number={index + 1}
              question={question}
              answer={result.answers[index] ?? 0}
              previousAnswer={previousResult?.answers[index]}
              isRisk={riskFlags[index] === true}
            />
          </Fragment>
        ))}
      </RowCard>
      <Button
        variant="danger"
        icon={Trash}
        label={t('answers.delete')}
        onPress={() => void deleteResult()}
      />
    </Screen>
  );
}
