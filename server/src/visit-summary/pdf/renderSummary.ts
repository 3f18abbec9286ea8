import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { VisitSummary } from '../schema.ts';
import { FONTS } from './fonts.ts';
import { drawFooter, drawRunningHeader, drawTitleBlock } from './headers.ts';
import { PAGE_MARGINS } from './page.ts';
import { drawSection } from './section.ts';

export function renderSummary(summary: VisitSummary): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margins: PAGE_MARGINS,
    // Each footer states the page count, which is known only at the end.
    bufferPages: true,
    lang: summary.language,
    info: { Title: summary.title, Creator: 'Ayumi' },
  });
  pdf.registerFont('regular', FONTS.regular).registerFont('bold', FONTS.bold);

  drawTitleBlock(pdf, summary);
  for (const section of summary.sections) drawSection(pdf, section);

  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    if (pageIndex > 0) drawRunningHeader(pdf, summary);
    drawFooter(pdf, summary.footnote, `${pageIndex + 1} / ${pageCount}`);
  }
  pdf.end();
  return buffer(pdf);
}
