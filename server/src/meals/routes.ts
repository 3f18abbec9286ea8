import type { Route } from '../http/route.ts';
import { createListRoute } from '../records/listRoute.ts';
import { timelineQuerySchema } from '../records/schema.ts';
import { createRecordRoutes } from '../records/writeRoutes.ts';
import { listMeals } from './repository.ts';
import { mealInputSchema, mealSchema } from './schema.ts';
import { mealResource } from './service.ts';

export const mealRoutes: Route[] = [
  createListRoute({
    path: '/meals',
    operationId: 'listMeals',
    summary: "List a profile's meals, newest first",
    query: timelineQuerySchema,
    item: mealSchema,
    listItems: listMeals,
  }),
  ...createRecordRoutes(mealResource, {
    typeName: 'Meal',
    input: mealInputSchema,
    record: mealSchema,
  }),
];
