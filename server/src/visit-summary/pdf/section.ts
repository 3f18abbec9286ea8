import type { SummarySection } from '../schema.ts';
import { drawChart, measureChart } from './chart.ts';
import { drawFigures, FIGURES_HEIGHT } from './figures.ts';
import { COLORS, CONTENT_LEFT, CONTENT_WIDTH, fitsOnPage, type Pdf } from './page.ts';
import { drawTable, measureTableStart } from './table.ts';
import { drawLabel, drawText, measureHeight, type TextStyle } from './text.ts';

const SECTION_GAP = 14;
const HEADING_HEIGHT = 22;
const NOTE_GAP = 3;
const HEADING_STYLE: TextStyle = { size: 12, font: 'bold' };
const NOTE_STYLE: TextStyle = { size: 8.5, color: COLORS.muted };

function drawHeading(pdf: Pdf, title: string): void {
  const y = pdf.y;
  pdf.roundedRect(CONTENT_LEFT, y + 3, 3.5, 13, 1.5).fill(COLORS.accent);
  drawLabel(pdf, title, HEADING_STYLE, { x: CONTENT_LEFT + 9, y, width: CONTENT_WIDTH - 9 });
  pdf.y = y + HEADING_HEIGHT;
}

/** The height of everything that must be on the same page as the heading. */
function measureSectionStart(pdf: Pdf, { figures, chart, table, notes }: SummarySection): number {
  const noteHeight = notes.reduce(
    (total, note) => total + NOTE_GAP + measureHeight(pdf, note, NOTE_STYLE, CONTENT_WIDTH),
    0,
  );
  return (
    HEADING_HEIGHT +
    (figures.length > 0 ? FIGURES_HEIGHT : 0) +
    (chart ? measureChart(chart) : 0) +
    (table ? measureTableStart(pdf, table) : noteHeight)
  );
}

export function drawSection(pdf: Pdf, section: SummarySection): void {
  const { title, figures, chart, table, notes } = section;
  pdf.y += SECTION_GAP;
  if (!fitsOnPage(pdf, measureSectionStart(pdf, section))) pdf.addPage();
  drawHeading(pdf, title);
  if (figures.length > 0) drawFigures(pdf, figures);
  if (chart) drawChart(pdf, chart);
  if (table) drawTable(pdf, table, () => drawHeading(pdf.addPage(), title));
  for (const note of notes) {
    drawText(pdf, note, NOTE_STYLE, { x: CONTENT_LEFT, y: pdf.y + NOTE_GAP, width: CONTENT_WIDTH });
  }
}
