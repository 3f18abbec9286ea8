import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TestResult } from '../../../server/src/domain/clinical';
import { addDays, countDaysBetween } from '../../../server/src/domain/dates';
import { LineChart } from '../../components/charts/LineChart';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { createScale } from '../../lib/chartScale';
import { formatRange } from '../../lib/clinical/referenceRange';
import { formatValueWithUnit, listChartedResults } from '../../lib/clinical/testHistory';
import { FLAG_STYLES } from './testFlags';

/** A longer span is labelled by month. */
const MAX_DAY_LABEL_SPAN = 180;

/** `results` are one item's, newest first. Renders nothing if none is a number. */
export function TestChart({ results }: { results: TestResult[] }): ReactElement | null {
  const { t } = useTranslation('clinical');
  const { formatDate } = useFormatter();
  const chartedResults = listChartedResults(results);
  const first = chartedResults[0]?.result;
  const last = chartedResults.at(-1)?.result;
  if (!first || !last) return null;

  const dayCount = countDaysBetween(first.testDate, last.testDate);
  const points = chartedResults.map(({ result, number }) => ({
    x: countDaysBetween(first.testDate, result.testDate),
    y: number,
    color: FLAG_STYLES[result.flag ?? 'unknown'].markerColor,
  }));
  const bounds = [last.refLow, last.refHigh].filter((bound) => bound !== null);
  const yScale = createScale([...points.map(({ y }) => y), ...bounds]);
  const band = { from: last.refLow ?? yScale.min, to: last.refHigh ?? yScale.max };
  const labelStyle = dayCount > MAX_DAY_LABEL_SPAN ? 'axisMonth' : 'axis';
  const labelOffsets = new Set([0, Math.round(dayCount / 2), dayCount]);
  const range = formatRange(last, t);

  return (
    <View className="gap-2">
      <LineChart
        summary={t('history.chartSummary', {
          item: last.item,
          firstDate: formatDate(first.testDate, 'full'),
          firstValue: formatValueWithUnit(first),
          lastDate: formatDate(last.testDate, 'full'),
          lastValue: formatValueWithUnit(last),
        })}
        series={[{ color: 'inputBorder', points }]}
        xRange={{ min: 0, max: dayCount }}
        xLabels={[...labelOffsets].map((day) =>
          formatDate(addDays(first.testDate, day), labelStyle),
        )}
        yScale={yScale}
        bands={range === null ? [] : [{ ...band, color: 'successTint' }]}
        height={180}
      />
      {range !== null && (
        <View className="flex-row items-center gap-1.5">
          <View className="h-3.5 w-5 rounded border border-border bg-successTint" />
          <Text variant="caption" color="muted" className="flex-1">
            {t('tests.reference', { range })}
          </Text>
        </View>
      )}
      {points.length < results.length && (
        <Text variant="caption" color="muted">
          {t('history.omitted')}
        </Text>
      )}
    </View>
  );
}
