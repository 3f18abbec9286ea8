import type { Route } from '../http/route.ts';
import { createListRoute } from '../records/listRoute.ts';
import { timelineQuerySchema } from '../records/schema.ts';
import { createRecordRoutes } from '../records/writeRoutes.ts';
import { listChecks } from './repository.ts';
import { checkInputSchema, checkSchema } from './schema.ts';
import { checkResource } from './service.ts';

export const checkRoutes: Route[] = [
  createListRoute({
    path: '/checks',
    operationId: 'listChecks',
    summary: "List a profile's check results, newest first",
    query: timelineQuerySchema,
    item: checkSchema,
    listItems: listChecks,
  }),
  ...createRecordRoutes(checkResource, {
    typeName: 'Check',
    input: checkInputSchema,
    record: checkSchema,
  }),
];
