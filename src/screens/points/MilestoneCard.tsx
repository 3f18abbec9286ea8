import Flame from 'lucide-react-native/icons/flame';
import Lock from 'lucide-react-native/icons/lock';
import Medal from 'lucide-react-native/icons/medal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatNumber } from '../../i18n/formatter';
import { getNextMilestone, MILESTONES, type MilestoneKind } from '../../lib/points/goals';
import { useTheme } from '../../themes/ThemeProvider';

const MEDAL_ICONS = { points: Medal, streak: Flame };

interface MilestoneCardProps {
  kind: MilestoneKind;
  /** Decides which milestones are reached. */
  bestValue: number;
  /** Decides the distance to the next one. It is below `bestValue` after a streak has ended. */
  currentValue: number;
}

export function MilestoneCard({ kind, bestValue, currentValue }: MilestoneCardProps): ReactElement {
  const { t } = useTranslation('points');
  const { isStacked } = useTheme();
  const next = getNextMilestone(kind, bestValue);
  const progressText =
    next === null
      ? t('milestones.allReached')
      : t(`milestones.${kind}.remaining`, {
          count: next - currentValue,
          remaining: formatNumber(next - currentValue),
          next: formatNumber(next),
        });
  return (
    <Card className="gap-3">
      <Text role="heading" variant="heading">
        {t(`milestones.${kind}.title`)}
      </Text>
      <View className="-mx-2 flex-row flex-wrap gap-y-3">
        {MILESTONES[kind].map((milestone) => {
          const isReached = bestValue >= milestone;
          const name = t(`milestones.${kind}.name`, { value: formatNumber(milestone) });
          return (
            <View
              key={milestone}
              accessible
              role="img"
              aria-label={t(isReached ? 'milestones.reached' : 'milestones.notReached', { name })}
              className={`items-center gap-1 ${isStacked ? 'w-1/2' : 'w-1/4'}`}
            >
              <View
                className={`size-14 items-center justify-center rounded-full ${isReached ? 'border-2 border-warningFill bg-warningTint' : 'bg-background'}`}
              >
                {isReached ? (
                  <Icon icon={MEDAL_ICONS[kind]} color="warning" size={28} />
                ) : (
                  <Icon icon={Lock} color="inputBorder" size={20} />
                )}
              </View>
              <Text
                variant="caption"
                weight={isReached ? 'medium' : 'regular'}
                color={isReached ? 'text' : 'muted'}
                className="text-center"
              >
                {name}
              </Text>
            </View>
          );
        })}
      </View>
      <View className="gap-1.5">
        {next !== null && <ProgressBar label={progressText} progress={currentValue / next} />}
        <Text variant="caption" color="muted">
          {progressText}
        </Text>
      </View>
    </Card>
  );
}
