import { clinicalRoutes } from './clinical/routes.ts';
import { healthRoutes } from './health/routes.ts';
import type { Route } from './http/route.ts';

export const routes: readonly Route[] = [...healthRoutes, ...clinicalRoutes];
