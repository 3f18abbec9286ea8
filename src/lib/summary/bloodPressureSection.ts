import { VITAL_UNITS } from '../../../server/src/domain/vitals';
import { calculateSum } from '../collections';
import {
  BLOOD_PRESSURE_REFERENCE,
  calculateBloodPressureMeans,
  type BloodPressureMean,
} from '../vitals/bloodPressure';
import { calculateStatistics } from '../vitals/statistics';
import { createChart } from './chart';
import type { SummaryRecords } from './records';
import { createSection, NO_VALUE } from './section';
import type { SummaryContext, SummaryFigure, SummarySection } from './types';

const PERIODS = ['morning', 'evening', 'overall'] as const;

function formatMean(mean: BloodPressureMean | null): string {
  return mean ? `${mean.systolic}/${mean.diastolic}` : NO_VALUE;
}

export function createBloodPressureSection(
  { range, bloodPressures, bloodPressureDays: days, pulseDays }: SummaryRecords,
  context: SummaryContext,
): SummarySection {
  const t = context.i18n.getFixedT(context.language, 'summary');
  const heading = { kind: 'bloodPressure', title: t('bloodPressure.title') } as const;
  const means = calculateBloodPressureMeans(bloodPressures);
  const pulse = calculateStatistics('heartRate', pulseDays);
  const pulseCount = calculateSum(pulseDays.map((day) => day.count));
  const pulseFigure: SummaryFigure = {
    label: t('bloodPressure.pulse'),
    value: pulse ? String(pulse.mean.value1) : NO_VALUE,
    unit: pulse ? t('bloodPressure.pulseUnit') : '',
    caption: t('bloodPressure.readings', { count: pulseCount }),
  };
  if (!means.overall) {
    const content = pulse ? { figures: [pulseFigure] } : { notes: [t('noRecords')] };
    return createSection({ ...heading, ...content }, context);
  }

  const meanFigures = PERIODS.map((period) => ({
    label: t(`bloodPressure.${period}`),
    value: formatMean(means[period]),
    unit: means[period] ? VITAL_UNITS.bpSys_bpDia : '',
    caption: t('bloodPressure.readings', { count: means[period]?.count ?? 0 }),
  }));
  const chart = createChart(
    {
      description: t('bloodPressure.chart', {
        count: days.length,
        mean: formatMean(means.overall),
      }),
      range,
      series: [
        {
          label: t('bloodPressure.systolic'),
          days: days.map(({ date, value1 }) => ({ date, value: value1 })),
        },
        {
          label: t('bloodPressure.diastolic'),
          days: days.flatMap(({ date, value2 }) =>
            value2 === null ? [] : { date, value: value2 },
          ),
        },
      ],
      reference: {
        label: t('bloodPressure.reference', BLOOD_PRESSURE_REFERENCE),
        values: [BLOOD_PRESSURE_REFERENCE.systolic, BLOOD_PRESSURE_REFERENCE.diastolic],
      },
    },
    context.formatter,
  );
  const figures = [...meanFigures, pulseFigure];
  return createSection({ ...heading, figures, chart, notes: [t('bloodPressure.note')] }, context);
}
