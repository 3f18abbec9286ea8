import { addDays, countDaysBetween } from '../../../server/src/domain/dates';
import type { LocalDate } from '../../../server/src/domain/records';
import type { Formatter } from '../../i18n/formatter';
import { createScale } from '../chartScale';
import type { DateRange } from '../storage/types';
import type { SummaryChart } from './types';

const X_LABEL_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const MIN_TICK_STEP = 1;

interface ChartDraft extends Pick<SummaryChart, 'description' | 'reference'> {
  range: DateRange;
  /** Values that the vertical axis includes besides those of the series and the reference. */
  axisValues?: number[];
  series: { label: string; days: { date: LocalDate; value: number }[] }[];
}

export function createChart(draft: ChartDraft, { formatDate }: Formatter): SummaryChart {
  const { description, reference, range, series, axisValues = [] } = draft;
  const dayCount = countDaysBetween(range.from, range.to);
  const values = series.flatMap(({ days }) => days.map(({ value }) => value));
  return {
    description,
    reference,
    xLabels: X_LABEL_FRACTIONS.map((fraction) =>
      formatDate(addDays(range.from, Math.round(fraction * dayCount)), 'axis'),
    ),
    yTicks: createScale([...values, ...axisValues, ...(reference?.values ?? [])], MIN_TICK_STEP)
      .ticks,
    series: series.map(({ label, days }) => ({
      label,
      points: days.map(({ date, value }) => ({
        x: countDaysBetween(range.from, date) / dayCount,
        y: value,
      })),
    })),
  };
}
