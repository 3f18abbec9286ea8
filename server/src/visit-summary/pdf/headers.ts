import type { VisitSummary } from '../schema.ts';
import { COLORS, CONTENT_LEFT, CONTENT_RIGHT, CONTENT_WIDTH, drawRule, type Pdf } from './page.ts';
import { drawLabel, drawText, getLineHeight, measureHeight, type TextStyle } from './text.ts';

const TITLE_TOP = 38;
const PANEL_PADDING = 12;
const RUNNING_HEADER_TOP = 36;
const RUNNING_TITLE_WIDTH = 100;
const PAGE_NUMBER_WIDTH = 50;
const TITLE_STYLE: TextStyle = { size: 13, font: 'bold', color: COLORS.accent };
const NAME_STYLE: TextStyle = { size: 19, font: 'bold' };
const CAPTION_STYLE: TextStyle = { size: 8, color: COLORS.muted };
const DETAIL_STYLE: TextStyle = { size: 10 };
const RUNNING_NAME_STYLE: TextStyle = { size: 9, font: 'bold' };

/** The title, and the panel that identifies the person. */
export function drawTitleBlock(pdf: Pdf, { title, personName, details }: VisitSummary): void {
  drawLabel(pdf, title, TITLE_STYLE, { x: CONTENT_LEFT, y: TITLE_TOP, width: CONTENT_WIDTH });
  const top = TITLE_TOP + getLineHeight(TITLE_STYLE) + 5;
  const x = CONTENT_LEFT + PANEL_PADDING;
  const width = CONTENT_WIDTH - 2 * PANEL_PADDING;
  const labelTop = top + 8 + measureHeight(pdf, personName, NAME_STYLE, width) + 3;
  const valueTop = labelTop + getLineHeight(CAPTION_STYLE);
  const bottom = valueTop + getLineHeight(DETAIL_STYLE) + 9;

  pdf.roundedRect(CONTENT_LEFT, top, CONTENT_WIDTH, bottom - top, 7).fill(COLORS.accentTint);
  drawText(pdf, personName, NAME_STYLE, { x, y: top + 8, width });
  const columnWidth = width / details.length;
  details.forEach(({ label, value }, index) => {
    const column = { x: x + index * columnWidth, width: columnWidth };
    drawLabel(pdf, label, CAPTION_STYLE, { ...column, y: labelTop });
    drawLabel(pdf, value, DETAIL_STYLE, { ...column, y: valueTop });
  });
  pdf.y = bottom;
}

export function drawRunningHeader(pdf: Pdf, { title, personName }: VisitSummary): void {
  const nameWidth = CONTENT_WIDTH - RUNNING_TITLE_WIDTH;
  const y = RUNNING_HEADER_TOP;
  drawLabel(pdf, personName, RUNNING_NAME_STYLE, { x: CONTENT_LEFT, y, width: nameWidth });
  const titleBox = { x: CONTENT_LEFT + nameWidth, y: y + 1, width: RUNNING_TITLE_WIDTH };
  drawLabel(pdf, title, { ...CAPTION_STYLE, align: 'right' }, titleBox);
  drawRule(pdf, y + 17, COLORS.accent, 0.8);
}

export function drawFooter(pdf: Pdf, footnote: string, pageLabel: string): void {
  const y = pdf.page.maxY() + 16;
  drawRule(pdf, y - 4);
  drawText(pdf, footnote, CAPTION_STYLE, {
    x: CONTENT_LEFT,
    y,
    width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
    height: 2 * getLineHeight(CAPTION_STYLE),
  });
  const numberBox = { x: CONTENT_RIGHT - PAGE_NUMBER_WIDTH, y, width: PAGE_NUMBER_WIDTH };
  drawLabel(pdf, pageLabel, { ...RUNNING_NAME_STYLE, align: 'right' }, numberBox);
}
