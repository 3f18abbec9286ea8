import type { SummaryCell, SummaryColumn, SummaryRow, SummaryTable } from '../schema.ts';
import { COLORS, CONTENT_LEFT, CONTENT_WIDTH, drawRule, fitsOnPage, type Pdf } from './page.ts';
import { drawLabel, drawText, measureHeight, type TextStyle } from './text.ts';

const PADDING_X = 5;
const PADDING_Y = 3.5;
const HEADER_HEIGHT = 18;
/** With the headings above it, a row of this height still fits on an empty page. */
const MAX_CELL_HEIGHT = 620;
/** A longer note starts on the current page and continues on the next. */
const MAX_UNBROKEN_NOTE_HEIGHT = 60;
const NOTE_INDENT = 14;
const NOTE_WIDTH = CONTENT_WIDTH - NOTE_INDENT - PADDING_X;
const NOTE_STYLE: TextStyle = { size: 9 };
const HEADER_STYLE: TextStyle = { size: 8, font: 'bold', color: COLORS.muted };
const ROLE_STYLES: Record<SummaryColumn['role'], TextStyle> = {
  title: { size: 9, font: 'bold' },
  text: { size: 9 },
  value: { size: 9, font: 'bold', align: 'right' },
  unit: { size: 9, color: COLORS.muted },
  status: { size: 9 },
  detail: { size: 9 },
  count: { size: 9, align: 'right' },
};

interface ColumnBox extends SummaryColumn {
  x: number;
}

function layOutColumns(columns: SummaryColumn[]): ColumnBox[] {
  const scale = CONTENT_WIDTH / columns.reduce((total, { width }) => total + width, 0);
  let left = CONTENT_LEFT;
  return columns.map((column) => {
    const box = { ...column, x: left + PADDING_X, width: column.width * scale - 2 * PADDING_X };
    left += column.width * scale;
    return box;
  });
}

function getCellStyle({ role }: SummaryColumn, { emphasis }: SummaryCell): TextStyle {
  const style = ROLE_STYLES[role];
  return emphasis === null ? style : { ...style, font: 'bold', color: COLORS[emphasis] };
}

function listCells(
  columns: ColumnBox[],
  row: SummaryRow,
): { text: string; style: TextStyle; column: ColumnBox }[] {
  return row.cells.flatMap((cell, index) => {
    const column = columns[index];
    return column ? [{ text: cell.text, style: getCellStyle(column, cell), column }] : [];
  });
}

/** `unbrokenHeight` is the part of the row that must be on one page. */
function measureRow(
  pdf: Pdf,
  columns: ColumnBox[],
  row: SummaryRow,
): { cellHeight: number; unbrokenHeight: number } {
  const heights = listCells(columns, row).map(({ text, style, column }) =>
    measureHeight(pdf, text, style, column.width),
  );
  const cellHeight = Math.min(Math.max(0, ...heights), MAX_CELL_HEIGHT);
  const noteHeight = row.note ? measureHeight(pdf, row.note, NOTE_STYLE, NOTE_WIDTH) : 0;
  return {
    cellHeight,
    unbrokenHeight: cellHeight + Math.min(noteHeight, MAX_UNBROKEN_NOTE_HEIGHT) + 2 * PADDING_Y,
  };
}

function drawHeader(pdf: Pdf, columns: ColumnBox[]): void {
  const top = pdf.y;
  pdf.rect(CONTENT_LEFT, top, CONTENT_WIDTH, HEADER_HEIGHT).fill(COLORS.fill);
  for (const { label, role, x, width } of columns) {
    const style = { ...HEADER_STYLE, align: ROLE_STYLES[role].align };
    drawLabel(pdf, label, style, { x, y: top + 3, width });
  }
  pdf.y = top + HEADER_HEIGHT;
}

function drawRow(pdf: Pdf, columns: ColumnBox[], row: SummaryRow, cellHeight: number): void {
  const y = pdf.y + PADDING_Y;
  for (const { text, style, column } of listCells(columns, row)) {
    // The extra point keeps a rounding error from cutting the last line.
    drawText(pdf, text, style, { x: column.x, y, width: column.width, height: cellHeight + 1 });
  }
  pdf.y = y + cellHeight;
  if (row.note) {
    const box = { x: CONTENT_LEFT + NOTE_INDENT, y: pdf.y, width: NOTE_WIDTH };
    drawText(pdf, row.note, NOTE_STYLE, box);
  }
  pdf.y += PADDING_Y;
  drawRule(pdf, pdf.y);
}

/** The height of the header and the first row, which a heading must not be separated from. */
export function measureTableStart(pdf: Pdf, { columns, rows: [firstRow] }: SummaryTable): number {
  const rowHeight = firstRow ? measureRow(pdf, layOutColumns(columns), firstRow).unbrokenHeight : 0;
  return HEADER_HEIGHT + rowHeight;
}

/** Calls `startPage` when the next row does not fit, and repeats the header there. */
export function drawTable(pdf: Pdf, table: SummaryTable, startPage: () => void): void {
  const columns = layOutColumns(table.columns);
  drawHeader(pdf, columns);
  for (const row of table.rows) {
    const { cellHeight, unbrokenHeight } = measureRow(pdf, columns, row);
    if (!fitsOnPage(pdf, unbrokenHeight)) {
      startPage();
      drawHeader(pdf, columns);
    }
    drawRow(pdf, columns, row, cellHeight);
  }
}
