import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { formatNumber } from '../../i18n/formatter';
import { getFraction, type Scale } from '../../lib/chartScale';
import type { ColorToken } from '../../themes/palettes';
import { useTheme } from '../../themes/ThemeProvider';
import { CenteredLabel, ChartLabel, useLabelSize } from './ChartLabel';

/** Leaves room for a marker and for half of a label at the edges of the plot. */
export const PLOT_INSET = 8;

export interface Plot {
  width: number;
  getY(value: number): number;
}

export interface ChartFrameProps {
  /** What the chart shows, in words, for screen readers. */
  summary: string;
  /** Spread evenly from the left end to the right end. */
  xLabels: string[];
  /** Centers each of `xLabels` under a column of equal width instead. A label may be empty. */
  hasColumns?: boolean;
  referenceLines?: number[];
  /** Tinted value ranges behind the data. */
  bands?: { from: number; to: number; color: ColorToken }[];
  height?: number;
}

interface PlotProps {
  scale: Scale;
  /** Returns SVG elements. */
  renderMarks(plot: Plot): ReactNode;
  /** Returns absolutely positioned views, drawn over the marks. */
  renderOverlay?(plot: Plot): ReactNode;
}

/** The axes, the grid and the reference lines around the marks of a chart. */
export function ChartFrame({
  summary,
  xLabels,
  hasColumns = false,
  referenceLines = [],
  bands = [],
  height = 140,
  scale,
  renderMarks,
  renderOverlay,
}: ChartFrameProps & PlotProps): ReactElement {
  const { colors } = useTheme();
  const { characterWidth, lineHeight } = useLabelSize();
  const [width, setWidth] = useState(0);
  const tickWidths = scale.ticks.map((tick) => formatNumber(tick).length * characterWidth);
  const axisWidth = tickWidths.length > 0 ? Math.max(...tickWidths) + PLOT_INSET : 0;
  const getY = (value: number): number => {
    const fraction = Math.min(Math.max(getFraction(value, scale), 0), 1);
    return height - PLOT_INSET - fraction * (height - 2 * PLOT_INSET);
  };
  const edgeAlignment = xLabels.length > 1 ? 'justify-between' : 'justify-center';

  return (
    <View accessible role="img" aria-label={summary} className="flex-row">
      <View style={{ width: axisWidth }}>
        {scale.ticks.map((tick) => (
          <View key={tick} className="absolute" style={{ top: getY(tick) - lineHeight / 2 }}>
            <ChartLabel text={formatNumber(tick)} />
          </View>
        ))}
      </View>
      <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View style={{ height }}>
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
              {renderMarks({ width, getY })}
            </Svg>
          )}
          {width > 0 && renderOverlay?.({ width, getY })}
        </View>
        <View className={`flex-row ${edgeAlignment}`} style={{ height: lineHeight }}>
          {xLabels.map((label, index) =>
            hasColumns ? (
              <CenteredLabel
                key={index}
                text={label}
                x={((index + 0.5) * width) / xLabels.length}
                top={0}
              />
            ) : (
              <ChartLabel key={index} text={label} />
            ),
          )}
        </View>
      </View>
    </View>
  );
}
