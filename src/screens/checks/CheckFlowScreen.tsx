import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NO, YES } from '../../../server/src/domain/checks';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { ScreenProps } from '../../navigation/stack';
import { AnswerOptions } from './AnswerOptions';
import { BmiCalculator } from './BmiCalculator';
import { QuestionCard } from './QuestionCard';
import { useCheckFlow } from './useCheckFlow';
import { useQuestions } from './useQuestions';

const BMI_QUESTION_INDEX = 11;

export function CheckFlowScreen({ route, navigation }: ScreenProps<'CheckFlow'>): ReactElement {
  const { profile, kind } = route.params;
  const { t } = useTranslation(['checks', 'common']);
  const questions = useQuestions(kind);
  const flow = useCheckFlow(route.params, (result) =>
    navigation.replace('CheckResult', { profile, result }),
  );
  const { questionIndex } = flow;
  useAndroidBack(questionIndex > 0, flow.showPreviousQuestion);

  const question = questions[questionIndex];
  if (!question)
    throw new RangeError(`questionIndex ${questionIndex} is outside the ${kind} check`);
  const position = { number: questionIndex + 1, questionCount: questions.length };
  return (
    <Screen
      dismissal="close"
      title={t(`kinds.${kind}.name`)}
      profileName={profile.name}
      contentKey={questionIndex}
      footer={
        <View className="flex-row gap-gap">
          <Button
            isLarge
            variant="surface"
            className="grow"
            label={t('common:actions.back')}
            isDisabled={questionIndex === 0}
            onPress={flow.showPreviousQuestion}
          />
          <Button
            isLarge
            className="shrink grow-[3]"
            label={t(flow.isLastQuestion ? 'flow.finish' : 'common:actions.next')}
            isDisabled={flow.selectedOption === undefined}
            onPress={flow.advanceFlow}
          />
        </View>
      }
    >
      <View className="gap-1.5 px-1 pb-1.5">
        <View className="flex-row items-end justify-between gap-gap">
          <Text variant="caption" color="muted" className="shrink">
            {t(`topics.${question.domain}.name`)}
          </Text>
          <Text variant="heading" weight="bold" color="accent">
            {position.number}
            <Text color="muted">{` / ${position.questionCount}`}</Text>
          </Text>
        </View>
        <ProgressBar
          label={t('flow.position', position)}
          progress={position.number / position.questionCount}
        />
      </View>
      <QuestionCard question={question} positionText={t('flow.position', position)} />
      <AnswerOptions
        question={question}
        selectedOption={flow.selectedOption}
        onSelect={flow.selectOption}
      />
      {kind === 'basicChecklist' && questionIndex === BMI_QUESTION_INDEX && (
        <BmiCalculator onResult={(isUnderweight) => flow.selectOption(isUnderweight ? YES : NO)} />
      )}
      <Text variant="caption" color="muted" className="pt-2 text-center">
        {t('flow.resumeHint')}
      </Text>
    </Screen>
  );
}
