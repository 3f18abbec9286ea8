import { createPageSchema } from '../http/pagination.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { createRecordRoutes } from '../records/writeRoutes.ts';
import { listProfiles } from './repository.ts';
import { profileInputSchema, profileQuerySchema, profileSchema } from './schema.ts';
import { profileResource } from './service.ts';

export const profileRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/profiles',
    operationId: 'listProfiles',
    summary: 'List the profiles: the self profile, then in order of creation',
    query: profileQuerySchema,
    response: createPageSchema(profileSchema),
    handle: ({ database, accountId, query }) => listProfiles(database, accountId, query),
  }),
  ...createRecordRoutes(profileResource, {
    typeName: 'Profile',
    input: profileInputSchema,
    record: profileSchema,
  }),
];
