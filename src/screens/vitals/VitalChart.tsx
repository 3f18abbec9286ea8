import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STEP_GOALS } from '../../../server/src/domain/points';
import type { LocalDate, VitalType } from '../../../server/src/domain/records';
import { BarChart } from '../../components/charts/BarChart';
import { LineChart, type ChartSeries } from '../../components/charts/LineChart';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { WEEK_LENGTH } from '../../lib/periods';
import type { DateRange, VitalDaySummary } from '../../lib/storage/types';
import { BLOOD_PRESSURE_REFERENCE } from '../../lib/vitals/bloodPressure';
import { createChartBuckets, type ChartBuckets } from '../../lib/vitals/chartBuckets';
import { calculateStatistics } from '../../lib/vitals/statistics';
import { isDailyTotal } from '../../lib/vitals/vitalTypes';
import { createBloodPressureScale } from './bloodPressureScale';
import { useVitalText } from './useVitalText';

/** Keeps everyday variation from filling the chart's whole height. */
const MIN_TICK_STEPS: Partial<Record<VitalType, number>> = {
  weight: 1,
  bodyTemp: 0.5,
  heartRate: 5,
  glucose: 10,
  spo2: 2,
  respRate: 2,
};

interface VitalChartProps {
  type: VitalType;
  days: readonly VitalDaySummary[];
  range: DateRange;
  height?: number;
}

function useXAxis({ unit, buckets }: ChartBuckets): { xLabels: string[]; hasColumns: boolean } {
  const { formatDate, formatDay } = useFormatter();
  const today = useToday();
  const dates = buckets.map((bucket) => bucket.date);
  if (unit === 'month') {
    const xLabels = dates.map((date, index) =>
      index % 2 === 1 ? formatDate(date, 'monthShort') : '',
    );
    return { xLabels, hasColumns: true };
  }
  if (dates.length <= WEEK_LENGTH) {
    return { xLabels: dates.map((date) => formatDate(date, 'weekday')), hasColumns: true };
  }
  const labelledIndexes = [0, Math.floor(dates.length / 2), dates.length - 1];
  const formatLabel = (date: LocalDate): string =>
    date === today ? formatDay(date) : formatDate(date, 'axis');
  const xLabels = dates.filter((_, index) => labelledIndexes.includes(index)).map(formatLabel);
  return { xLabels, hasColumns: false };
}

/** Bars for daily totals and lines for readings. It renders nothing when `days` is empty. */
export function VitalChart({ type, days, range, height }: VitalChartProps): ReactElement | null {
  const { t } = useTranslation('vitals');
  const { formatDateRange } = useFormatter();
  const { getName, formatValuesWithUnit } = useVitalText();
  const { unit, buckets } = createChartBuckets(type, days, range);
  const xAxis = useXAxis({ unit, buckets });
  const statistics = calculateStatistics(type, days);
  if (!statistics) return null;

  const summary = t('chart.summary', {
    name: getName(type),
    range: formatDateRange(range.from, range.to),
    mean: formatValuesWithUnit(statistics.mean),
  });
  const frame = { ...xAxis, summary, height };

  if (isDailyTotal(type)) {
    return (
      <BarChart
        {...frame}
        values={buckets.map(({ mean }) => mean?.value1 ?? null)}
        highlightedIndex={buckets.length - 1}
        referenceLines={type === 'steps' ? STEP_GOALS.map((goal) => goal.steps) : []}
      />
    );
  }

  const listPoints = (field: 'value1' | 'value2'): ChartSeries['points'] =>
    buckets.flatMap(({ mean }, x) => (mean ? [{ x, y: mean[field] ?? 0 }] : []));
  const xRange = { min: 0, max: buckets.length - 1 };
  const firstSeries: ChartSeries = { color: 'accent', points: listPoints('value1') };

  if (type !== 'bpSys_bpDia') {
    return (
      <LineChart
        {...frame}
        xRange={xRange}
        series={[firstSeries]}
        minTickStep={MIN_TICK_STEPS[type]}
      />
    );
  }

  const series: ChartSeries[] = [firstSeries, { color: 'secondary', points: listPoints('value2') }];
  return (
    <LineChart
      {...frame}
      xRange={xRange}
      series={series}
      yScale={createBloodPressureScale(series.flatMap(({ points }) => points.map(({ y }) => y)))}
      referenceLines={Object.values(BLOOD_PRESSURE_REFERENCE)}
    />
  );
}
