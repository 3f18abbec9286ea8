import { z } from 'zod';
import { ISSUE_CODES, type FieldIssue, type IssueCode } from '../domain/issues.ts';

export const fieldErrorSchema = z
  .object({
    field: z.string(),
    code: z.enum(ISSUE_CODES),
    message: z.string(),
    min: z.number().optional(),
    max: z.number().optional(),
  })
  .meta({ id: 'FieldError' });

export type FieldError = z.output<typeof fieldErrorSchema>;

const MESSAGES: Record<IssueCode, (issue: FieldIssue) => string> = {
  required: ({ field }) => `${field} is required`,
  invalid: ({ field }) => `${field} is invalid`,
  notNumber: ({ field }) => `${field} must be a number`,
  notInteger: ({ field }) => `${field} must be an integer`,
  outOfRange: ({ field, min, max }) =>
    min === undefined || max === undefined
      ? `${field} is out of range`
      : `${field} must be from ${min} to ${max}`,
  tooLong: ({ field, max }) => `${field} exceeds the maximum length of ${max}`,
  inFuture: ({ field }) => `${field} cannot be in the future`,
  systolicNotAboveDiastolic: () => 'Systolic must exceed diastolic',
  timesRequired: () => 'A scheduled medication needs at least one time',
  tooManyTimes: ({ max }) => `A schedule has at most ${max} times`,
  duplicateTime: () => 'A schedule cannot repeat a time',
  weekdaysRequired: () => 'weekdays must be null or contain at least one day',
  endBeforeStart: ({ field }) => `${field} cannot be before the start date`,
  invalidEmail: () => 'Not a valid email address',
  invalidCode: () => 'The code is wrong, used or expired',
  unknownLinkCode: () => 'Code not recognised',
};

export function toFieldError(issue: FieldIssue): FieldError {
  return { ...issue, message: MESSAGES[issue.code](issue) };
}

/** Reports the result of a domain validator from `superRefine` or `transform`. */
export function addFieldIssues(context: z.RefinementCtx, issues: readonly FieldIssue[]): void {
  for (const { field, ...params } of issues) {
    context.addIssue({ code: 'custom', path: [field], params });
  }
}

function classifyZodIssue(issue: z.core.$ZodIssue): Omit<FieldIssue, 'field'> {
  if (issue.code === 'custom') return { code: 'invalid', ...issue.params };
  if (issue.input === undefined || issue.input === null) return { code: 'required' };
  if (issue.code === 'invalid_type' && issue.expected === 'number') return { code: 'notNumber' };
  if (issue.code === 'invalid_type' && issue.expected === 'int') return { code: 'notInteger' };
  if (issue.code === 'too_big') {
    const hasLength = issue.origin === 'string' || issue.origin === 'array';
    return { code: hasLength ? 'tooLong' : 'outOfRange', max: Number(issue.maximum) };
  }
  if (issue.code === 'too_small') return { code: 'outOfRange', min: Number(issue.minimum) };
  return { code: 'invalid' };
}

/** Requires the `reportInput` parse option, which distinguishes a missing value from a wrong one. */
export function toFieldIssue(issue: z.core.$ZodIssue): FieldIssue {
  // An index is omitted, so that an error in `times[2]` reaches the form's `times` field.
  const field = issue.path.filter((key) => typeof key === 'string').join('.') || 'body';
  return { field, ...classifyZodIssue(issue) };
}
