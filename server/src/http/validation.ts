import type { z } from 'zod';
import { toFieldIssue } from './fieldErrors.ts';
import { createValidationError } from './httpError.ts';

/** Returns the parsed `input`, or throws a 422 with the first error of each field. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const issues = result.error.issues.map(toFieldIssue);
  throw createValidationError(
    issues.filter((issue, index) => issues.findIndex((it) => it.field === issue.field) === index),
  );
}
