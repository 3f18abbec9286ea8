import { defineRoute, type Route } from '../http/route.ts';
import { changePageSchema, changeQuerySchema } from './schema.ts';
import { listChanges } from './service.ts';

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
];
