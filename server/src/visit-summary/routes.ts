import { defineRoute, type Route } from '../http/route.ts';
import { createRenderQueue } from './renderQueue.ts';
import { visitSummarySchema } from './schema.ts';

const enqueueRender = createRenderQueue();

export const visitSummaryRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/visit-summary',
    operationId: 'renderVisitSummary',
    summary: 'Lay out a visit summary as an A4 PDF, without storing it',
    body: visitSummarySchema,
    contentType: 'application/pdf',
    async handle({ accountId, body, response }) {
      // pdfkit and the fonts stay out of memory until the first request.
      const { renderSummary } = await import('./pdf/renderSummary.ts');
      const pdf = await enqueueRender(accountId, () => renderSummary(body));
      response.attachment('visit-summary.pdf').send(pdf);
    },
  }),
];
