export type Pdf = PDFKit.PDFDocument;

/** Lengths are in points. */
export const PAGE_MARGINS = { top: 68, bottom: 62, left: 42, right: 42 };
export const CONTENT_LEFT = PAGE_MARGINS.left;
/** The width of A4 less both margins. */
export const CONTENT_WIDTH = 511;
export const CONTENT_RIGHT = CONTENT_LEFT + CONTENT_WIDTH;

/** Text colors stay legible in a grayscale print. */
export const COLORS = {
  text: '#14202B',
  muted: '#4F5B66',
  border: '#C9D3DB',
  fill: '#F1F5F7',
  accent: '#0066BF',
  accentTint: '#E6F3FD',
  secondary: '#9B3D8F',
  reference: '#D98A0B',
  high: '#B91C2C',
  low: '#0066BF',
  caution: '#8A4B00',
};

export function fitsOnPage(pdf: Pdf, height: number): boolean {
  return pdf.y + height <= pdf.page.maxY();
}

export function drawRule(pdf: Pdf, y: number, color = COLORS.border, lineWidth = 0.5): void {
  pdf.moveTo(CONTENT_LEFT, y).lineTo(CONTENT_RIGHT, y).lineWidth(lineWidth).stroke(color);
}
