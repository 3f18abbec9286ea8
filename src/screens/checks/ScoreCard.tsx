import Award from 'lucide-react-native/icons/award';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateCheckAwards } from '../../../server/src/domain/points';
import type { CheckResult } from '../../../server/src/domain/records';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PopIn } from '../../components/PopIn';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { calculateTrend, findPreviousResult } from '../../lib/checks/history';
import { useTheme } from '../../themes/ThemeProvider';
import { TONES } from '../../themes/tones';
import { SyncBadge } from '../sync/SyncBadge';
import { BandScale } from './BandScale';
import { BAND_TONES, TREND_ICONS } from './checkIcons';

interface ScoreCardProps {
  result: CheckResult;
  /** All results of the profile, oldest first. */
  results: CheckResult[];
  children?: ReactNode;
}

function ScoreChange({ result, results }: ScoreCardProps): ReactElement {
  const { t } = useTranslation('checks');
  const previousScore = findPreviousResult(results, result)?.score;
  const trend = previousScore === undefined ? null : calculateTrend([previousScore, result.score]);
  const count = Math.abs(result.score - (previousScore ?? 0));
  return (
    <View className="shrink flex-row items-center gap-1.5">
      {trend && <Icon icon={TREND_ICONS[trend].icon} />}
      <Text className="shrink">
        {trend ? t(`result.change.${trend}`, { count }) : t('result.change.first')}
      </Text>
    </View>
  );
}

export function ScoreCard({ result, results, children }: ScoreCardProps): ReactElement {
  const { t } = useTranslation(['checks', 'common']);
  const { colors } = useTheme();
  const { formatDayAndTime } = useFormatter();
  const { foreground, background } = TONES[BAND_TONES[result.band]];
  const award = calculateCheckAwards(results).find(({ sourceRef }) => sourceRef === result.id);
  return (
    <Card className="gap-gap">
      <Text variant="caption" color="muted">
        {t('result.caption', {
          name: t(`kinds.${result.kind}.name`),
          time: formatDayAndTime(result.takenAt),
        })}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-gap">
        <View className="max-w-full">
          {/* Not nested: Android would give the whole line the smaller line height. */}
          <View accessible className="flex-row items-baseline">
            <Text variant="display">{result.score}</Text>
            <Text variant="heading" weight="regular" color="muted">
              {` / ${result.answers.length}`}
            </Text>
          </View>
          <Text variant="caption" color="muted">
            {t('result.scoreLabel')}
          </Text>
        </View>
        <View
          className="max-w-full rounded-3xl px-4 py-2"
          style={{ backgroundColor: colors[background] }}
        >
          <Text variant="heading" color={foreground}>
            {t(`bands.${result.band}.name`)}
          </Text>
        </View>
      </View>
      <BandScale result={result} />
      <Text variant="caption" color="muted">
        {t(`bands.${result.band}.meaning`)}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <ScoreChange result={result} results={results} />
        {award && (
          <PopIn>
            <Badge
              tone="accent"
              icon={Award}
              label={t('common:pointsEarned', { points: award.points })}
            />
          </PopIn>
        )}
        <SyncBadge resource="checks" id={result.id} />
      </View>
      {children}
    </Card>
  );
}
