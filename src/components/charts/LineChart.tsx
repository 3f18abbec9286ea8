import type { ReactElement } from 'react';
import { Circle, G, Polyline } from 'react-native-svg';

import { createScale, getFraction, type Scale } from '../../lib/chartScale';
import type { ColorToken } from '../../themes/palettes';
import { useTheme } from '../../themes/ThemeProvider';
import { ChartFrame, PLOT_INSET, type ChartFrameProps, type Plot } from './ChartFrame';

/** Up to this many points, each one has a marker; above it only the last. */
const MAX_MARKER_COUNT = 16;

export interface ChartSeries {
  color: ColorToken;
  /** In ascending order of `x`. A point's own `color` replaces the series color on its marker. */
  points: { x: number; y: number; color?: ColorToken }[];
}

interface LineChartProps extends ChartFrameProps {
  series: ChartSeries[];
  /** With `hasColumns`, its ends are the centers of the first and the last column. */
  xRange: { min: number; max: number };
  /** Replaces the scale that is fitted to the points and the reference lines. */
  yScale?: Scale;
  /** The smallest distance between fitted ticks, such as 1 for whole numbers. */
  minTickStep?: number;
}

export function LineChart({
  series,
  xRange,
  yScale,
  minTickStep,
  ...frame
}: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const values = series.flatMap(({ points }) => points.map((point) => point.y));
  const scale = yScale ?? createScale([...values, ...(frame.referenceLines ?? [])], minTickStep);

  function renderLines({ width, getY }: Plot): ReactElement[] {
    const inset = frame.hasColumns ? width / frame.xLabels.length / 2 : PLOT_INSET;
    const getX = (x: number): number => inset + getFraction(x, xRange) * (width - 2 * inset);
    return series.map(({ color, points }, seriesIndex) => (
      <G key={seriesIndex}>
        {points.length > 1 && (
          <Polyline
            points={points.map(({ x, y }) => `${getX(x)},${getY(y)}`).join(' ')}
            fill="none"
            stroke={colors[color]}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        )}
        {points.slice(points.length > MAX_MARKER_COUNT ? -1 : 0).map((point, index, markers) => (
          <Circle
            key={index}
            cx={getX(point.x)}
            cy={getY(point.y)}
            r={index === markers.length - 1 ? 6 : 4.5}
            fill={colors[point.color ?? color]}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        ))}
      </G>
    ));
  }

  return <ChartFrame {...frame} scale={scale} renderMarks={renderLines} />;
}
