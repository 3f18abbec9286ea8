import type { Route } from '../http/route.ts';
import { createListRoute } from '../records/listRoute.ts';
import { createRecordRoutes } from '../records/writeRoutes.ts';
import { listProfileDoses } from './doseList.ts';
import { doseLogInputSchema, doseLogSchema, doseQuerySchema, listedDoseSchema } from './schema.ts';
import { doseLogResource } from './service.ts';

export const doseLogRoutes: Route[] = [
  createListRoute({
    path: '/dose-logs',
    operationId: 'listDoses',
    summary: 'List every dose of up to 366 days, pending ones included, oldest first',
    query: doseQuerySchema,
    item: listedDoseSchema,
    listItems: listProfileDoses,
  }),
  ...createRecordRoutes(doseLogResource, {
    typeName: 'DoseLog',
    input: doseLogInputSchema,
    record: doseLogSchema,
  }),
];
