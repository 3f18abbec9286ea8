import type { Route } from '../http/route.ts';
import { createListRoute } from '../records/listRoute.ts';
import { createRecordRoutes } from '../records/writeRoutes.ts';
import { listMedications } from './repository.ts';
import { medicationInputSchema, medicationQuerySchema, medicationSchema } from './schema.ts';
import { medicationResource } from './service.ts';

export const medicationRoutes: Route[] = [
  createListRoute({
    path: '/medications',
    operationId: 'listMedications',
    summary: "List a profile's medications, latest start date first",
    query: medicationQuerySchema,
    item: medicationSchema,
    listItems: listMedications,
  }),
  ...createRecordRoutes(medicationResource, {
    typeName: 'Medication',
    input: medicationInputSchema,
    record: medicationSchema,
  }),
];
