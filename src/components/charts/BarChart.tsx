import type { ReactElement } from 'react';
import { Rect, type RectProps } from 'react-native-svg';

import { formatNumber } from '../../i18n/formatter';
import { createScale } from '../../lib/chartScale';
import { useTheme } from '../../themes/ThemeProvider';
import { ChartFrame, type ChartFrameProps, type Plot } from './ChartFrame';
import { CenteredLabel, useLabelSize } from './ChartLabel';

const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 36;
const MAX_CORNER_RADIUS = 10;
/** A value of 0 is a stub, which tells it apart from no value. */
const MIN_BAR_HEIGHT = 4;
const DIMMED_OPACITY = 0.75;
/** The scale's maximum relative to the highest bar, which leaves room for its label. */
const LABEL_HEADROOM = 1.16;

interface BarChartProps extends ChartFrameProps {
  /** One per bar; `null` draws nothing. */
  values: (number | null)[];
  /** This bar has the full accent color, and the others a lighter one. */
  highlightedIndex?: number;
  /** Writes each value above its bar, in place of the vertical axis. */
  hasValueLabels?: boolean;
}

export function BarChart({
  values,
  highlightedIndex,
  hasValueLabels = false,
  ...frame
}: BarChartProps): ReactElement {
  const { colors, progressGradient } = useTheme();
  const { lineHeight } = useLabelSize();
  const highest = Math.max(
    1,
    ...values.map((value) => value ?? 0),
    ...(frame.referenceLines ?? []),
  );
  const scale = hasValueLabels
    ? { min: 0, max: highest * LABEL_HEADROOM, ticks: [] }
    : createScale([0, highest], 1);
  const getCenter = (index: number, { width }: Plot): number =>
    ((index + 0.5) * width) / values.length;
  const getTop = (value: number, { getY }: Plot): number =>
    Math.min(getY(value), getY(0) - MIN_BAR_HEIGHT);

  function getPaint(value: number, index: number): RectProps {
    if (value === 0) return { fill: colors.border };
    if (index === highlightedIndex) return { fill: colors.accent };
    return { fill: progressGradient[0], opacity: DIMMED_OPACITY };
  }

  function renderBars(plot: Plot): (ReactElement | null)[] {
    const barWidth = Math.min((plot.width / values.length) * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
    return values.map((value, index) => {
      if (value === null) return null;
      const top = getTop(value, plot);
      const barHeight = plot.getY(0) - top;
      return (
        <Rect
          key={index}
          x={getCenter(index, plot) - barWidth / 2}
          y={top}
          width={barWidth}
          height={barHeight}
          rx={Math.min(barWidth / 3, barHeight / 2, MAX_CORNER_RADIUS)}
          {...getPaint(value, index)}
        />
      );
    });
  }

  function renderValueLabels(plot: Plot): (ReactElement | null)[] {
    return values.map((value, index) =>
      value === null ? null : (
        <CenteredLabel
          key={index}
          text={formatNumber(value)}
          x={getCenter(index, plot)}
          top={getTop(value, plot) - lineHeight - 2}
        />
      ),
    );
  }

  return (
    <ChartFrame
      {...frame}
      scale={scale}
      renderMarks={renderBars}
      renderOverlay={hasValueLabels ? renderValueLabels : undefined}
    />
  );
}
