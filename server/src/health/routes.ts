import { z } from 'zod';
import { definePublicRoute, type Route } from '../http/route.ts';

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the database answers',
    response: z.object({ status: z.literal('ok') }),
    async handle({ database }) {
      await database.query('SELECT 1');
      return { status: 'ok' } as const;
    },
  }),
];
