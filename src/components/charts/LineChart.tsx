import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Rect } from 'react-native-svg';

import { formatNumber } from '../../i18n/formatter';
import type { ColorToken } from '../../themes/palettes';
import { useTheme } from '../../themes/ThemeProvider';
import { Text } from '../Text';
import { createScale, getFraction, type Scale } from './scale';

const INSET = 8;
const LABEL_MAX_SCALE = 1.25;
const LABEL_CHARACTER_WIDTH = 8.5;
const LABEL_LINE_HEIGHT = 20;
/** Up to this many points, each one has a marker; above it only the last. */
const MAX_MARKER_COUNT = 16;

export interface ChartSeries {
  color: ColorToken;
  /** In ascending order of `x`. A point's own `color` replaces the series color on its marker. */
  points: { x: number; y: number; color?: ColorToken }[];
}

export interface LineChartProps {
  /** What the chart shows, in words, for screen readers. */
  summary: string;
  series: ChartSeries[];
  xRange: { min: number; max: number };
  /** Spread evenly from the left end to the right end. */
  xLabels: string[];
  /** Replaces the scale that is fitted to the points and the reference lines. */
  yScale?: Scale;
  /** The smallest distance between fitted ticks, such as 1 for whole numbers. */
  minTickStep?: number;
  referenceLines?: number[];
  /** Tinted value ranges behind the lines. */
  bands?: { from: number; to: number; color: ColorToken }[];
  height?: number;
}

export function LineChart({
  summary,
  series,
  xRange,
  xLabels,
  yScale,
  minTickStep,
  referenceLines = [],
  bands = [],
  height = 140,
}: LineChartProps): ReactElement {
  const { colors, textScale } = useTheme();
  const [width, setWidth] = useState(0);
  const values = series.flatMap(({ points }) => points.map((point) => point.y));
  const scale = yScale ?? createScale([...values, ...referenceLines], minTickStep);
  const labelScale = Math.min(textScale, LABEL_MAX_SCALE);
  const labelLength = Math.max(...scale.ticks.map((tick) => formatNumber(tick).length));
  const axisWidth = labelLength * LABEL_CHARACTER_WIDTH * labelScale + INSET;
  const getX = (x: number): number => INSET + getFraction(x, xRange) * (width - 2 * INSET);
  const getY = (y: number): number => {
    const fraction = Math.min(Math.max(getFraction(y, scale), 0), 1);
    return height - INSET - fraction * (height - 2 * INSET);
  };

  return (
    <View accessible role="img" aria-label={summary}>
      <View className="flex-row" style={{ height }}>
        <View style={{ width: axisWidth }}>
          {scale.ticks.map((tick) => (
            <Text
              key={tick}
              variant="caption"
              color="muted"
              maxScale={LABEL_MAX_SCALE}
              className="absolute"
              style={{ top: getY(tick) - (LABEL_LINE_HEIGHT * labelScale) / 2 }}
            >
              {formatNumber(tick)}
            </Text>
          ))}
        </View>
        <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && (
            <Svg width={width} height={height}>
              {bands.map(({ from, to, color }) => (
                <Rect
                  key={from}
                  y={getY(to)}
                  width={width}
                  height={getY(from) - getY(to)}
                  fill={colors[color]}
                />
              ))}
              {scale.ticks.map((tick) => (
                <Line
                  key={tick}
                  x2={width}
                  y1={getY(tick)}
                  y2={getY(tick)}
                  stroke={colors.border}
                />
              ))}
              {referenceLines.map((value) => (
                <Line
                  key={value}
                  x2={width}
                  y1={getY(value)}
                  y2={getY(value)}
                  stroke={colors.warningFill}
                  strokeWidth={1.5}
                  strokeDasharray={[5, 4]}
                />
              ))}
              {series.map(({ color, points }, seriesIndex) => (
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
                  {points
                    .slice(points.length > MAX_MARKER_COUNT ? -1 : 0)
                    .map((point, index, markers) => (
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
              ))}
            </Svg>
          )}
        </View>
      </View>
      <View
        className={`flex-row ${xLabels.length > 1 ? 'justify-between' : 'justify-center'}`}
        style={{ marginLeft: axisWidth }}
      >
        {xLabels.map((label, index) => (
          <Text key={index} variant="caption" color="muted" maxScale={LABEL_MAX_SCALE}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
