import type { Route } from '../http/route.ts';
import { createListRoute } from '../records/listRoute.ts';
import { createWriteRoutes } from '../records/writeRoutes.ts';
import { listPointEvents } from './repository.ts';
import { pointEventInputSchema, pointEventSchema, pointQuerySchema } from './schema.ts';
import { assertNotEarned, confirmPointEvents } from './service.ts';

export const pointRoutes: Route[] = [
  createListRoute({
    path: '/points',
    operationId: 'listPointEvents',
    summary: "List a profile's point events, newest first",
    query: pointQuerySchema,
    item: pointEventSchema,
    listItems: listPointEvents,
  }),
  ...createWriteRoutes(
    { name: 'points', writeItems: confirmPointEvents, deleteItem: assertNotEarned },
    { typeName: 'PointEvent', input: pointEventInputSchema, record: pointEventSchema },
  ),
];
