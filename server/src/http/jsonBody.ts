import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';

// `strict: false` makes a valid JSON scalar a validation error (422) instead of a syntax error.
const parseJson = promisify(express.json({ limit: '1mb', strict: false }));

/** Resolves `undefined` if the request has no JSON body. */
export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response);
  return request.body;
}
