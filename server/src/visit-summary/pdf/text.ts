import type { FONTS } from './fonts.ts';
import { COLORS, type Pdf } from './page.ts';

export interface TextStyle {
  size: number;
  font?: keyof typeof FONTS;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

interface TextBox {
  x: number;
  y: number;
  width: number;
  /** Text beyond it ends in an ellipsis. Without it, text continues on further pages. */
  height?: number;
}

/** The line height of Noto Sans JP in ems, rounded up. */
const LINE_HEIGHT_RATIO = 1.45;

const CONTROL_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}]+/gu;
const INVISIBLE_PATTERN = /\p{Cf}|(?<=\p{M}{2})\p{M}+/gu;
const LONG_WORD_PATTERN = /[^ ]{200}(?=[^ ])/gu;

/** pdfkit takes quadratic time to wrap a long word, above all one with zero-width characters. */
function prepareText(text: string): string {
  return text
    .replace(CONTROL_PATTERN, ' ')
    .replace(INVISIBLE_PATTERN, '')
    .replace(LONG_WORD_PATTERN, '$& ');
}

function applyFont(pdf: Pdf, { size, font = 'regular' }: TextStyle): Pdf {
  return pdf.font(font).fontSize(size);
}

export function getLineHeight({ size }: TextStyle): number {
  return size * LINE_HEIGHT_RATIO;
}

export function measureWidth(pdf: Pdf, text: string, style: TextStyle): number {
  return applyFont(pdf, style).widthOfString(prepareText(text));
}

export function measureHeight(pdf: Pdf, text: string, style: TextStyle, width: number): number {
  return applyFont(pdf, style).heightOfString(prepareText(text), { width });
}

/** Leaves `pdf.y` under the text. */
export function drawText(pdf: Pdf, text: string, style: TextStyle, box: TextBox): void {
  const { x, y, width, height } = box;
  const limit = height === undefined ? {} : { height, ellipsis: true };
  applyFont(pdf, style)
    .fillColor(style.color ?? COLORS.text)
    .text(prepareText(text), x, y, { width, align: style.align, ...limit });
}

/** Draws one line, which never starts a page, also inside a margin. */
export function drawLabel(pdf: Pdf, text: string, style: TextStyle, box: TextBox): void {
  drawText(pdf, text, style, { ...box, height: getLineHeight(style) });
}
