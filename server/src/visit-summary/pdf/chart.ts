import type { SummaryChart } from '../schema.ts';
import { COLORS, CONTENT_LEFT, CONTENT_RIGHT, type Pdf } from './page.ts';
import { drawLabel, measureWidth, type TextStyle } from './text.ts';

const PLOT_LEFT = CONTENT_LEFT + 28;
const PLOT_WIDTH = CONTENT_RIGHT - PLOT_LEFT - 14;
const PLOT_HEIGHT_PER_SERIES = 56;
const LEGEND_HEIGHT = 20;
const AXIS_HEIGHT = 18;
const LEGEND_LABEL_WIDTH = 150;
const AXIS_LABEL_WIDTH = 60;
const LABEL_STYLE: TextStyle = { size: 8, color: COLORS.muted };

interface Plot {
  bottom: number;
  getX(fraction: number): number;
  getY(value: number): number;
}

export function measureChart({ series }: SummaryChart): number {
  return LEGEND_HEIGHT + series.length * PLOT_HEIGHT_PER_SERIES + AXIS_HEIGHT;
}

function createPlot({ yTicks, series }: SummaryChart, top: number): Plot {
  const min = Math.min(...yTicks);
  const max = Math.max(...yTicks);
  const height = series.length * PLOT_HEIGHT_PER_SERIES;
  return {
    bottom: top + height,
    getX: (fraction) => PLOT_LEFT + fraction * PLOT_WIDTH,
    getY: (value) => top + ((max - Math.min(Math.max(value, min), max)) / (max - min)) * height,
  };
}

function getSeriesColor(seriesIndex: number): string {
  return seriesIndex === 0 ? COLORS.accent : COLORS.secondary;
}

/** The series differ in shape as well as in color, for a grayscale print. */
function drawMarker(pdf: Pdf, seriesIndex: number, x: number, y: number): void {
  if (seriesIndex === 0) pdf.circle(x, y, 2);
  else pdf.rect(x - 1.8, y - 1.8, 3.6, 3.6);
  pdf.fill(getSeriesColor(seriesIndex));
}

function drawReferenceLine(pdf: Pdf, left: number, right: number, y: number): void {
  pdf.moveTo(left, y).lineTo(right, y).lineWidth(0.9).dash(3, { space: 2 });
  pdf.stroke(COLORS.reference).undash();
}

function drawLegend(pdf: Pdf, { series, reference }: SummaryChart, y: number): void {
  const labels = [...series, ...(reference ? [reference] : [])].map(({ label }) => label);
  let x = PLOT_LEFT;
  labels.forEach((label, index) => {
    if (index < series.length) drawMarker(pdf, index, x + 8, y + 6.3);
    else drawReferenceLine(pdf, x - 2, x + 11, y + 6.3);
    drawLabel(pdf, label, LABEL_STYLE, { x: x + 14, y, width: LEGEND_LABEL_WIDTH });
    x += Math.min(measureWidth(pdf, label, LABEL_STYLE), LEGEND_LABEL_WIDTH) + 26;
  });
}

function drawAxes(pdf: Pdf, { xLabels, yTicks }: SummaryChart, plot: Plot): void {
  for (const tick of yTicks) {
    const y = plot.getY(tick);
    pdf.moveTo(plot.getX(0), y).lineTo(plot.getX(1), y).lineWidth(0.4).stroke(COLORS.border);
    const box = { x: CONTENT_LEFT - 10, y: y - 6, width: PLOT_LEFT - CONTENT_LEFT + 4 };
    drawLabel(pdf, String(tick), { ...LABEL_STYLE, align: 'right' }, box);
  }
  xLabels.forEach((label, index) => {
    const x = plot.getX(index / Math.max(xLabels.length - 1, 1)) - AXIS_LABEL_WIDTH / 2;
    const box = { x, y: plot.bottom + 3, width: AXIS_LABEL_WIDTH };
    drawLabel(pdf, label, { ...LABEL_STYLE, align: 'center' }, box);
  });
}

function drawSeries(pdf: Pdf, { series }: SummaryChart, plot: Plot): void {
  series.forEach(({ points }, seriesIndex) => {
    const positions = points.map(({ x, y }) => ({ x: plot.getX(x), y: plot.getY(y) }));
    positions.forEach(({ x, y }, index) => (index === 0 ? pdf.moveTo(x, y) : pdf.lineTo(x, y)));
    pdf.lineWidth(1.1).lineJoin('round').stroke(getSeriesColor(seriesIndex));
    for (const { x, y } of positions) drawMarker(pdf, seriesIndex, x, y);
  });
}

export function drawChart(pdf: Pdf, chart: SummaryChart): void {
  const top = pdf.y;
  const plot = createPlot(chart, top + LEGEND_HEIGHT);
  drawLegend(pdf, chart, top);
  drawAxes(pdf, chart, plot);
  for (const value of chart.reference?.values ?? []) {
    drawReferenceLine(pdf, plot.getX(0), plot.getX(1), plot.getY(value));
  }
  drawSeries(pdf, chart, plot);
  pdf.y = top + measureChart(chart);
}
