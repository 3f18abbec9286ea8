import { STATUS_CODES } from 'node:http';
import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { problemSchema } from './errorHandler.ts';
import type { Route } from './route.ts';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

function listErrorStatuses(route: Route): number[] {
  return [
    ...(route.params ? [400, 422] : []),
    ...(route.query ? [422] : []),
    ...(route.body ? [400, 413, 415, 422] : []),
    ...(route.isPublic ? [] : [401, 429]),
    ...(route.errorStatuses ?? []),
    503,
  ];
}

function describeSuccess({ response, contentType }: Route): RouteConfig['responses'] {
  if (contentType) {
    const content = { [contentType]: { schema: { type: 'string', format: 'binary' } } } as const;
    return { 200: { description: 'OK', content } };
  }
  if (!response) return { 204: { description: 'No Content' } };
  return { 200: { description: 'OK', content: { 'application/json': { schema: response } } } };
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, operationId, summary, params, query } = route;
  const schema = route.documentedBody ?? route.body;
  const errorResponses = listErrorStatuses(route).map((status) => [
    status,
    {
      description: STATUS_CODES[status],
      content: { 'application/problem+json': { schema: problemSchema } },
    },
  ]);
  return {
    method,
    path,
    operationId,
    summary,
    security: route.isPublic ? [] : [{ accessToken: [] }],
    request: {
      params,
      query,
      body: schema && { required: true, content: { 'application/json': { schema } } },
    },
    responses: { ...describeSuccess(route), ...Object.fromEntries(errorResponses) },
  };
}

export function createOpenApiDocument(routes: readonly Route[]): OpenApiDocument {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Ayumi API', version: '1.0.0' },
  });
}
