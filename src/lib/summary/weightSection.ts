import { countDaysBetween } from '../../../server/src/domain/dates';
import { VITAL_UNITS } from '../../../server/src/domain/vitals';
import type { VitalDaySummary } from '../storage/types';
import { createChart } from './chart';
import type { SummaryRecords } from './records';
import { createSection } from './section';
import type { SummaryContext, SummaryFigure, SummarySection } from './types';

/** Keeps daily fluctuation from looking like a steep change. */
const AXIS_MARGIN_KG = 1;

function formatWeight({ value1 }: VitalDaySummary): string {
  return value1.toFixed(1);
}

function formatChange(change: number): string {
  const magnitude = Math.abs(change).toFixed(1);
  if (Number(magnitude) === 0) return `±${magnitude}`;
  return `${change > 0 ? '+' : '-'}${magnitude}`;
}

export function createWeightSection(
  { range, weightDays }: SummaryRecords,
  context: SummaryContext,
): SummarySection {
  const { i18n, language, formatter } = context;
  const t = i18n.getFixedT(language, 'summary');
  const heading = { kind: 'weight', title: t('weight.title') } as const;
  const first = weightDays[0];
  const latest = weightDays.at(-1);
  if (!first || !latest) return createSection({ ...heading, notes: [t('noRecords')] }, context);

  const createFigure = (label: string, day: VitalDaySummary): SummaryFigure => ({
    label,
    value: formatWeight(day),
    unit: VITAL_UNITS.weight,
    caption: formatter.formatDate(day.date, 'day'),
  });
  const latestFigure = createFigure(t('weight.latest'), latest);
  if (first === latest) return createSection({ ...heading, figures: [latestFigure] }, context);

  // From the displayed values, so that the three figures agree.
  const change = Number(formatWeight(latest)) - Number(formatWeight(first));
  const changeFigure = {
    label: t('weight.change'),
    value: formatChange(change),
    unit: VITAL_UNITS.weight,
    caption: t('weight.changeCaption', {
      count: countDaysBetween(first.date, latest.date),
      percent: formatChange((change / first.value1) * 100),
    }),
  };
  const days = weightDays.map(({ date, value1 }) => ({ date, value: value1 }));
  const chart = createChart(
    {
      description: t('weight.chart', { first: formatWeight(first), latest: formatWeight(latest) }),
      range,
      series: [{ label: `${heading.title} (${VITAL_UNITS.weight})`, days }],
      reference: null,
      axisValues: [latest.value1 - AXIS_MARGIN_KG, latest.value1 + AXIS_MARGIN_KG],
    },
    formatter,
  );
  const figures = [createFigure(t('weight.first'), first), latestFigure, changeFigure];
  return createSection({ ...heading, figures, chart }, context);
}
