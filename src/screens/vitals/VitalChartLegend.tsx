import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { VitalType } from '../../../server/src/domain/records';
import { ChartLegend } from '../../components/charts/ChartLegend';

/** Renders nothing for a type whose chart has one series and no reference line. */
export function VitalChartLegend({ type }: { type: VitalType }): ReactElement | null {
  const { t } = useTranslation('vitals');
  const referenceLine = { color: 'warningFill', isDashed: true } as const;
  if (type === 'steps') {
    return <ChartLegend entries={[{ ...referenceLine, label: t('chart.stepGoals') }]} />;
  }
  if (type !== 'bpSys_bpDia') return null;
  return (
    <ChartLegend
      entries={[
        { color: 'accent', label: t('chart.systolic') },
        { color: 'secondary', label: t('chart.diastolic') },
        { ...referenceLine, label: t('chart.reference') },
      ]}
    />
  );
}
