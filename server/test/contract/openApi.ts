import { Ajv2020 } from 'ajv/dist/2020.js';
import ajvFormats from 'ajv-formats';
import type { Response } from 'supertest';
import { createOpenApiDocument } from '../../src/http/openApi.ts';
import { routes } from '../../src/routes.ts';

interface Parameter {
  name: string;
  in: 'path' | 'query';
  required: boolean;
}

export interface Operation {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  operationId: string;
  security: unknown[];
  parameters?: Parameter[];
  requestBody?: unknown;
  responses: Record<number, { content?: Record<string, { schema: object }> }>;
}

export const document = createOpenApiDocument(routes);

export const operations = Object.entries(document.paths ?? {}).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]): Operation => ({
    method,
    path,
    ...operation,
  })),
);

const ajv = new Ajv2020({ strict: false });
ajvFormats.default(ajv);
ajv.addSchema(document, 'openapi');

function escapePointer(segment: string): string {
  return encodeURIComponent(segment.replaceAll('/', '~1'));
}

/** Why `response` contradicts the document, or `null` if it conforms. */
export function findViolation(operation: Operation, response: Response): string | null {
  const { status, type } = response;
  const documented = operation.responses[status];
  if (!documented) return `Undocumented status ${status}: ${response.text}`;
  if (!documented.content) return response.text ? `Unexpected body with status ${status}` : null;
  if ('application/*' in documented.content) return null;
  if (!(type in documented.content)) return `Undocumented media type ${type}`;
  if (!type.endsWith('json')) return null;
  const { path, method } = operation;
  const pointer = ['paths', path, method, 'responses', `${status}`, 'content', type, 'schema'];
  const isValid = ajv.validate(`openapi#/${pointer.map(escapePointer).join('/')}`, response.body);
  return isValid ? null : `${ajv.errorsText()}: ${response.text}`;
}
