import type { Route } from '../http/route.ts';
import { createListRoute } from '../records/listRoute.ts';
import { timelineQuerySchema } from '../records/schema.ts';
import { createRecordRoutes } from '../records/writeRoutes.ts';
import { listVitals } from './repository.ts';
import { vitalInputSchema, vitalSchema } from './schema.ts';
import { vitalResource } from './service.ts';

export const vitalRoutes: Route[] = [
  createListRoute({
    path: '/vitals',
    operationId: 'listVitals',
    summary: "List a profile's vitals, newest first",
    query: timelineQuerySchema,
    item: vitalSchema,
    listItems: listVitals,
  }),
  ...createRecordRoutes(vitalResource, {
    typeName: 'Vital',
    input: vitalInputSchema,
    record: vitalSchema,
  }),
];
