import type { components } from './schema';

/** The request and response bodies of `server/openapi.json`, by schema name. */
export type ApiSchemas = components['schemas'];
