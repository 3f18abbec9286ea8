import { authRoutes } from './auth/routes.ts';
import { changeRoutes } from './changes/routes.ts';
import { checkRoutes } from './checks/routes.ts';
import { clinicalRoutes } from './clinical/routes.ts';
import { doseLogRoutes } from './dose-logs/routes.ts';
import { exportRoutes } from './export/routes.ts';
import { healthRoutes } from './health/routes.ts';
import type { Route } from './http/route.ts';
import { mealRoutes } from './meals/routes.ts';
import { medicationRoutes } from './medications/routes.ts';
import { pointRoutes } from './points/routes.ts';
import { profileRoutes } from './profiles/routes.ts';
import { vitalRoutes } from './vitals/routes.ts';
import { visitSummaryRoutes } from './visit-summary/routes.ts';

export const routes: readonly Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...vitalRoutes,
  ...medicationRoutes,
  ...doseLogRoutes,
  ...mealRoutes,
  ...checkRoutes,
  ...pointRoutes,
  ...changeRoutes,
  ...clinicalRoutes,
  ...exportRoutes,
  ...visitSummaryRoutes,
];
