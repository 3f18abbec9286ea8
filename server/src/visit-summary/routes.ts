import { defineRoute, type Route } from '../http/route.ts';
import { renderInChildProcess } from './renderProcess.ts';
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
      const pdf = await enqueueRender(accountId, () => renderInChildProcess(body));
      response.attachment('visit-summary.pdf').send(pdf);
    },
  }),
];
