import type { z } from 'zod';

import type { FieldIssue } from '../../../server/src/domain/issues';

type IssueDetails = Omit<FieldIssue, 'field'>;

export function toZodIssue(
  details: IssueDetails,
  path: string[] = [],
): { code: 'custom'; path: string[]; params: IssueDetails } {
  return { code: 'custom', path, params: details };
}

/** Reports the result of a domain validation function from inside `superRefine` or `transform`. */
export function addFieldIssues(context: z.RefinementCtx, issues: readonly FieldIssue[]): void {
  for (const { field, ...details } of issues) context.addIssue(toZodIssue(details, [field]));
}

export function listFieldIssues(error: z.ZodError): FieldIssue[] {
  return error.issues.map((issue) => {
    const details =
      issue.code === 'custom' ? (issue.params as IssueDetails | undefined) : undefined;
    return { field: String(issue.path[0] ?? ''), code: 'invalid', ...details };
  });
}
