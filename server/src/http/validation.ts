import type { z } from 'zod';
import { toFieldIssue, type RequestIssue } from './fieldErrors.ts';
import { createValidationError, HttpError } from './httpError.ts';

/** Returns the parsed `input`, or a 422 with the first error of each field. */
export function validateInput<T>(schema: z.ZodType<T>, input: unknown): T | HttpError {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const issuesByField = new Map<string, RequestIssue>();
  for (const issue of result.error.issues.map(toFieldIssue)) {
    if (!issuesByField.has(issue.field)) issuesByField.set(issue.field, issue);
  }
  return createValidationError([...issuesByField.values()]);
}

/** Like `validateInput`, but throws the 422. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = validateInput(schema, input);
  if (result instanceof HttpError) throw result;
  return result;
}
