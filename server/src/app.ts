import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.ts';
import { createErrorHandler } from './http/errorHandler.ts';
import { HttpError } from './http/httpError.ts';
import { createRouter } from './http/router.ts';
import { createPageRouter } from './pages/router.ts';
import { routes } from './routes.ts';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustProxy);
  // No response is cacheable, so hashing each body for an ETag would be wasted work.
  app.set('etag', false);
  app.use(helmet());
  app.use(createRouter(routes, dependencies));
  app.use(createPageRouter(dependencies));
  app.use(() => {
    throw new HttpError(404, 'No route matches the method and path');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
