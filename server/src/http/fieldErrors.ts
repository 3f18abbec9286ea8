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

export interface RequestIssue extends FieldIssue {
  /** For the code `invalid`: completes the message "<field> must be ...". */
  expected?: string;
}

/** `expected` for the fields that a domain validator reports as `invalid`. */
const DOMAIN_EXPECTATIONS: Record<string, string> = {
  answers: 'one option index for each item of the check',
  relation: 'self if, and only if, isSelf is true',
  times: 'empty for an as-needed medication',
  value2: 'null unless type is bpSys_bpDia',
};

function describeRange({ field, min, max }: FieldIssue): string {
  if (min !== undefined && max !== undefined) return `${field} must be from ${min} to ${max}`;
  if (min !== undefined) return `${field} must be at least ${min}`;
  return max === undefined ? `${field} is out of range` : `${field} must be at most ${max}`;
}

const MESSAGES: Record<IssueCode, (issue: RequestIssue) => string> = {
  required: ({ field }) => `${field} is required`,
  invalid: ({ field, expected = DOMAIN_EXPECTATIONS[field] }) =>
    expected ? `${field} must be ${expected}` : `${field} is invalid`,
  notNumber: ({ field }) => `${field} must be a number`,
  notInteger: ({ field }) => `${field} must be an integer`,
  outOfRange: describeRange,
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

export function toFieldError(issue: RequestIssue): FieldError {
  const { field, code, min, max } = issue;
  return { field, code, message: MESSAGES[code](issue), min, max };
}

/** Reports the result of a domain validator from `superRefine` or `transform`. */
export function addFieldIssues(context: z.RefinementCtx, issues: readonly RequestIssue[]): void {
  for (const { field, ...params } of issues) {
    context.addIssue({ code: 'custom', path: [field], params });
  }
}

function describeExpectation(issue: z.core.$ZodIssue): string | undefined {
  if (issue.code === 'invalid_value') return `one of ${issue.values.join(', ')}`;
  if (issue.code === 'invalid_type') return `of type ${issue.expected}`;
  return issue.code === 'invalid_format' && issue.format === 'guid' ? 'a UUID' : undefined;
}

function classifyZodIssue(issue: z.core.$ZodIssue): Omit<RequestIssue, 'field'> {
  if (issue.code === 'custom') return { code: 'invalid', ...issue.params };
  if (issue.input === undefined || issue.input === null) return { code: 'required' };
  if (issue.code === 'invalid_type' && issue.expected === 'number') return { code: 'notNumber' };
  if (issue.code === 'invalid_type' && issue.expected === 'int') return { code: 'notInteger' };
  if (issue.code === 'too_big') {
    const hasLength = issue.origin === 'string' || issue.origin === 'array';
    return { code: hasLength ? 'tooLong' : 'outOfRange', max: Number(issue.maximum) };
  }
  if (issue.code === 'too_small') return { code: 'outOfRange', min: Number(issue.minimum) };
  return { code: 'invalid', expected: describeExpectation(issue) };
}

/** Requires the `reportInput` parse option, which distinguishes a missing value from a wrong one. */
export function toFieldIssue(issue: z.core.$ZodIssue): RequestIssue {
  // An index is omitted, so that an error in `times[2]` reaches the form's `times` field.
  const field = issue.path.filter((key) => typeof key === 'string').join('.') || 'body';
  return { field, ...classifyZodIssue(issue) };
}
