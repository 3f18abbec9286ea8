import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { HttpError } from './httpError.ts';

const parseJson = promisify(
  express.json({
    limit: '1mb',
    // A valid JSON scalar is a validation error (422), not a syntax error.
    strict: false,
  }),
);

/** Resolves `undefined` if the request has no body. */
export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response);
  if (request.is('json') === false && request.headers['content-length'] !== '0') {
    throw new HttpError(415, 'The Content-Type header must be application/json');
  }
  return request.body;
}
