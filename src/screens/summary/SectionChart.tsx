import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChartLegend, type LegendEntry } from '../../components/charts/ChartLegend';
import { LineChart } from '../../components/charts/LineChart';
import type { SummaryChart } from '../../lib/summary/types';

export function SectionChart({ chart }: { chart: SummaryChart }): ReactElement {
  const { description, xLabels, yTicks, reference } = chart;
  const series = chart.series.map(
    (line, index) => ({ ...line, color: index === 0 ? 'accent' : 'secondary' }) as const,
  );
  const referenceEntries: LegendEntry[] = reference
    ? [{ label: reference.label, color: 'warningFill', isDashed: true }]
    : [];
  return (
    <View className="gap-1">
      <LineChart
        summary={description}
        series={series}
        xRange={{ min: 0, max: 1 }}
        // A phone has room for the ends and the middle.
        xLabels={xLabels.filter((_, index) => index % 2 === 0)}
        yScale={{ min: Math.min(...yTicks), max: Math.max(...yTicks), ticks: yTicks }}
        referenceLines={reference?.values}
        height={series.length > 1 ? 170 : 120}
      />
      <ChartLegend entries={[...series, ...referenceEntries]} />
    </View>
  );
}
