import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Session } from '../auth/accessTokens.ts';
import type { Dependencies } from '../dependencies.ts';
import { readJsonBody } from './jsonBody.ts';
import { parseInput } from './validation.ts';

interface RouteSchemas<Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI syntax: `/vitals/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Replaces `body` in the OpenAPI document, for a handler that validates parts of it itself. */
  documentedBody?: z.ZodType;
  /** The JSON body of the 200 response. Without this or `contentType`, the response is 204. */
  response?: z.ZodType<Result>;
  /** The media type of a 200 response that the handler itself writes to `context.response`. */
  contentType?: string;
  /** Error statuses beyond those of authentication, validation and an unavailable database. */
  errorStatuses?: number[];
}

interface PublicContext<Params, Query, Body> extends Dependencies {
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

type AccountContext<Params, Query, Body> = PublicContext<Params, Query, Body> & Session;

export interface Route extends RouteSchemas<unknown, unknown, unknown, unknown> {
  isPublic: boolean;
  run(dependencies: Dependencies, request: Request, response: Response): Promise<unknown>;
}

/** Treats an empty parameter, as in `?cursor=`, as omitted. */
function getQuery(request: Request): object {
  return Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''));
}

async function createContext<Params, Query, Body>(
  schemas: RouteSchemas<Params, Query, Body, unknown>,
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<PublicContext<Params, Query, Body>> {
  const json = schemas.body && (await readJsonBody(request, response));
  // A type parameter without a schema is inferred as unknown, which includes undefined.
  const params = (schemas.params && parseInput<Params>(schemas.params, request.params)) as Params;
  const query = (schemas.query && parseInput<Query>(schemas.query, getQuery(request))) as Query;
  const body = (schemas.body && parseInput(schemas.body, json)) as Body;
  return { params, query, body, request, response, ...dependencies };
}

/** A route that needs no access token. Its schemas validate requests and generate openapi.json. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteSchemas<Params, Query, Body, Result> & {
    handle(context: PublicContext<Params, Query, Body>): Promise<NoInfer<Result>>;
  },
): Route {
  return {
    ...definition,
    isPublic: true,
    async run(dependencies, request, response) {
      return definition.handle(await createContext(definition, dependencies, request, response));
    },
  };
}

/** A route for a signed-in account. Authentication and the rate limit precede reading the body. */
export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteSchemas<Params, Query, Body, Result> & {
    handle(context: AccountContext<Params, Query, Body>): Promise<NoInfer<Result>>;
  },
): Route {
  return {
    ...definition,
    isPublic: false,
    async run(dependencies, request, response) {
      const session = await dependencies.authenticateRequest(request.headers.authorization);
      const context = await createContext(definition, dependencies, request, response);
      return definition.handle(Object.assign(context, session));
    },
  };
}
