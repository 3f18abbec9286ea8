import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { ValueText } from '../../components/ValueText';
import { formatNumber } from '../../i18n/formatter';
import { DAILY_STEP_GOAL, getNextStepAward } from '../../lib/points/goals';
import { useTheme } from '../../themes/ThemeProvider';

const RING_SIZE = 140;
const STACKED_RING_SIZE = 200;
const STACKED_RING_TEXT_SCALE = 1.4;

const StepsRing = memo(function StepsRing({ steps }: { steps: number }): ReactElement {
  const { t } = useTranslation('home');
  const { isStacked } = useTheme();
  const ringTextScale = isStacked ? STACKED_RING_TEXT_SCALE : 1;
  return (
    <ProgressRing
      progress={steps / DAILY_STEP_GOAL}
      size={isStacked ? STACKED_RING_SIZE : RING_SIZE}
    >
      <Text variant={steps < 100_000 ? 'value' : 'title'} weight="bold" maxScale={ringTextScale}>
        {formatNumber(steps)}
      </Text>
      <Text variant="caption" color="muted" maxScale={ringTextScale}>
        {t('activity.stepGoal', { steps: formatNumber(DAILY_STEP_GOAL) })}
      </Text>
    </ProgressRing>
  );
});

interface StepsSummaryProps {
  steps: number;
  todayPoints: number;
  totalPoints: number;
  onPress(): void;
}

/** Today's steps as a ring, beside today's and the total points. */
export function StepsSummary({
  steps,
  todayPoints,
  totalPoints,
  onPress,
}: StepsSummaryProps): ReactElement {
  const { t } = useTranslation(['home', 'points']);
  const { isStacked } = useTheme();
  const nextAward = getNextStepAward(steps);
  const goalText = nextAward
    ? t('activity.nextAward', {
        count: nextAward.remainingSteps,
        steps: formatNumber(nextAward.remainingSteps),
        points: nextAward.points,
      })
    : t('activity.goalReached');
  const label = [
    t('activity.stepsToday', { steps: formatNumber(steps) }),
    t('activity.points', { today: todayPoints, total: formatNumber(totalPoints) }),
    goalText,
  ].join(', ');

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`items-center gap-4 active:opacity-70 ${isStacked ? 'flex-col' : 'flex-row'}`}
    >
      <StepsRing steps={steps} />
      <View className={`items-start gap-0.5 ${isStacked ? 'self-stretch' : 'flex-1'}`}>
        <View className="flex-row items-center self-stretch">
          <View className="flex-1">
            <Text variant="caption" color="muted">
              {t('activity.pointsToday')}
            </Text>
            <ValueText
              variant="valueLarge"
              color="accent"
              unitColor="accent"
              value={todayPoints > 0 ? `+${todayPoints}` : '0'}
              unit={t('points:unit')}
            />
          </View>
          <Icon icon={ChevronRight} color="muted" />
        </View>
        <Text weight="medium">{t('activity.total', { points: formatNumber(totalPoints) })}</Text>
        {nextAward ? (
          <Text variant="caption" color="muted">
            {goalText}
          </Text>
        ) : (
          <Badge tone="success" icon={Check} label={goalText} className="mt-1" />
        )}
      </View>
    </Pressable>
  );
}
