import { Router, type RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.ts';
import type { Route } from './route.ts';

function createHandler(route: Route, dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    const startTime = performance.now();
    response.on('close', () => {
      // The path template is logged and never the URL, which may contain a link code.
      const { method, path } = route;
      const durationMs = Math.round(performance.now() - startTime);
      dependencies.logger.info({ method, path, status: response.statusCode, durationMs });
    });
    response.setHeader('Cache-Control', 'no-store');
    const result = await route.run(dependencies, request, response);
    if (route.response) response.json(result);
    else if (!route.contentType) response.status(204).end();
  };
}

export function createRouter(routes: readonly Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, createHandler(route, dependencies));
  }
  return router;
}
