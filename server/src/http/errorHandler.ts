import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { DatabaseUnavailableError } from '../db/errors.ts';
import type { Logger } from '../logger.ts';
import { fieldErrorSchema } from './fieldErrors.ts';
import { HttpError } from './httpError.ts';

/** RFC 9457. */
export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: 'Problem' });

// Express and its body parser report a malformed request as an error with a 4xx `status`.
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

const CLIENT_ERROR_DETAILS: Record<number, string> = {
  413: 'The request body exceeds 1 MB',
  415: 'The charset or content encoding of the request body is unsupported',
};

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof DatabaseUnavailableError) {
    return new HttpError(503, 'The database is unavailable');
  }
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status === undefined) return new HttpError(500, 'Unexpected server error');
  return new HttpError(status, CLIENT_ERROR_DETAILS[status] ?? 'The URL or JSON body is malformed');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { type, status, message, errors, retryAfterSeconds } = toHttpError(error);
    if (status >= 500) logger.error({ error }, message);
    if (response.headersSent) {
      // Aborting keeps the client from mistaking a truncated download for a complete one.
      response.destroy();
      return;
    }
    response.removeHeader('Content-Disposition');
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    response
      .status(status)
      .type('application/problem+json')
      .json({ type, title: STATUS_CODES[status], status, detail: message, errors });
  };
}
