import type { z } from 'zod';
import type { Queryable } from '../db/database.ts';
import { createPageSchema, type Page } from '../http/pagination.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { loadProfileLookup } from '../profiles/lookup.ts';

interface ListDefinition<Query, Item> {
  path: string;
  operationId: string;
  summary: string;
  query: z.ZodObject & z.ZodType<Query>;
  item: z.ZodType<Item>;
  listItems(database: Queryable, accountId: string, query: Query): Promise<Page<NoInfer<Item>>>;
}

/** `GET /R?profileId`, which is a 404 unless the profile is the caller's. */
export function createListRoute<Query extends { profileId: string }, Item>({
  item,
  listItems,
  ...schemas
}: ListDefinition<Query, Item>): Route {
  return defineRoute({
    ...schemas,
    method: 'get',
    response: createPageSchema(item),
    errorStatuses: [404],
    async handle({ database, accountId, query }) {
      const page = await listItems(database, accountId, query);
      // Any item proves ownership, because every list filters by account.
      if (page.items.length === 0) {
        const profiles = await loadProfileLookup(database, accountId, [query]);
        profiles.assertExists(query.profileId);
      }
      return page;
    },
  });
}
