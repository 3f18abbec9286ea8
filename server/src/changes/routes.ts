import { defineRoute, type Route } from '../http/route.ts';
import { changePageSchema, changeQuerySchema, feedStartSchema } from './schema.ts';
import { getStartCursor, listChanges } from './service.ts';

export const changeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/changes',
    operationId: 'listChanges',
    summary: 'List the records written or deleted after a cursor, in order of their last change',
    query: changeQuerySchema,
    response: changePageSchema,
    errorStatuses: [410],
    handle: ({ database, accountId, query }) => listChanges(database, accountId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/changes/start',
    operationId: 'getFeedStart',
    summary: 'Get the cursor that precedes every change and is valid until the next restore',
    response: feedStartSchema,
    handle: async ({ database, accountId }) => ({
      cursor: await getStartCursor(database, accountId),
    }),
  }),
];
