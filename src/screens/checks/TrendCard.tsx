import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CHECK_DEFINITIONS } from '../../../server/src/domain/checks';
import { getLocalDate } from '../../../server/src/domain/dates';
import type { CheckKind, CheckResult } from '../../../server/src/domain/records';
import { Card } from '../../components/Card';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { LineChart } from '../../components/charts/LineChart';
import { IconHeading } from '../../components/IconHeading';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { calculateTrend } from '../../lib/checks/history';
import { TONES } from '../../themes/tones';
import { listBandRanges } from './bandRanges';
import { BAND_TONES, KIND_ICONS, TREND_ICONS } from './checkIcons';

const MAX_CHART_RESULT_COUNT = 12;
/** The score range shown above the start of the top band, or above the highest score. */
const HEADROOM = 2;

/** `results` are of `kind`, oldest first, and at least one. */
export function TrendCard({
  kind,
  results,
}: {
  kind: CheckKind;
  results: CheckResult[];
}): ReactElement {
  const { t } = useTranslation('checks');
  const { formatDate } = useFormatter();
  const chartResults = results.slice(-MAX_CHART_RESULT_COUNT);
  const scores = chartResults.map(({ score }) => score);
  const times = chartResults.map(({ takenAt }) => Date.parse(takenAt));
  const dates = chartResults.map(({ takenAt }) => formatDate(getLocalDate(takenAt), 'axisMonth'));
  const trend = calculateTrend(scores);
  const bandRanges = listBandRanges(kind);
  const maxScore = Math.max(CHECK_DEFINITIONS[kind].frailFrom + 1, ...scores) + HEADROOM;
  return (
    <Card className="gap-gap">
      <IconHeading
        {...(trend ? TREND_ICONS[trend] : { icon: KIND_ICONS[kind] })}
        title={t(`history.trends.${trend ?? 'none'}.title`)}
      />
      <Text color="muted">{t(`history.trends.${trend ?? 'none'}.message`)}</Text>
      <LineChart
        height={170}
        summary={t('history.chartSummary', { scores: scores.join(', ') })}
        series={[
          {
            color: 'text',
            points: chartResults.map(({ score, band, takenAt }) => ({
              x: Date.parse(takenAt),
              y: score,
              color: TONES[BAND_TONES[band]].foreground,
            })),
          },
        ]}
        xRange={{ min: Math.min(...times), max: Math.max(...times) }}
        xLabels={[...new Set([...dates.slice(0, 1), ...dates.slice(-1)])]}
        yScale={{ min: -0.5, max: maxScore, ticks: bandRanges.map(({ min }) => min) }}
        bands={bandRanges.map(({ band, min, max }) => ({
          from: min - 0.5,
          to: band === 'frail' ? maxScore : max + 0.5,
          color: TONES[BAND_TONES[band]].background,
        }))}
      />
      <ChartLegend
        entries={bandRanges.map(({ band, min, max }) => ({
          label: `${t(`bands.${band}.name`)} ${t(band === 'frail' ? 'result.rangeFrom' : 'result.range', { min, max })}`,
          color: TONES[BAND_TONES[band]].foreground,
        }))}
      />
    </Card>
  );
}
