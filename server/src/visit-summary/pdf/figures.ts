import type { SummaryFigure } from '../schema.ts';
import { COLORS, CONTENT_LEFT, CONTENT_WIDTH, type Pdf } from './page.ts';
import { drawLabel, measureWidth, type TextStyle } from './text.ts';

const BOX_HEIGHT = 56;
const GAP = 6;
const PADDING = 9;
const LABEL_STYLE: TextStyle = { size: 8, font: 'bold', color: COLORS.muted };
const VALUE_STYLE: TextStyle = { size: 15, font: 'bold' };
const CAPTION_STYLE: TextStyle = { size: 8, color: COLORS.muted };

export const FIGURES_HEIGHT = BOX_HEIGHT + GAP;

export function drawFigures(pdf: Pdf, figures: SummaryFigure[]): void {
  const top = pdf.y;
  const boxWidth = (CONTENT_WIDTH + GAP) / figures.length - GAP;
  const width = boxWidth - 2 * PADDING;
  figures.forEach(({ label, value, unit, caption }, index) => {
    const left = CONTENT_LEFT + index * (boxWidth + GAP);
    const x = left + PADDING;
    const unitOffset = Math.min(measureWidth(pdf, value, VALUE_STYLE) + 3, width - 20);
    pdf.roundedRect(left, top, boxWidth, BOX_HEIGHT, 5).fill(COLORS.fill);
    drawLabel(pdf, label, LABEL_STYLE, { x, y: top + 5, width });
    drawLabel(pdf, value, VALUE_STYLE, { x, y: top + 16, width });
    drawLabel(pdf, unit, CAPTION_STYLE, {
      x: x + unitOffset,
      y: top + 24,
      width: width - unitOffset,
    });
    drawLabel(pdf, caption, CAPTION_STYLE, { x, y: top + 39, width });
  });
  pdf.y = top + FIGURES_HEIGHT;
}
