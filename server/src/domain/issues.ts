/** The `code` of a field error. The app translates each one. */
export const ISSUE_CODES = [
  'required',
  'invalid',
  'notNumber',
  'notInteger',
  'outOfRange',
  'tooLong',
  'inFuture',
  'systolicNotAboveDiastolic',
  'timesRequired',
  'tooManyTimes',
  'duplicateTime',
  'weekdaysRequired',
  'endBeforeStart',
  'invalidEmail',
  'invalidCode',
  'unknownLinkCode',
] as const;

export type IssueCode = (typeof ISSUE_CODES)[number];

/** A violated rule. Each side's zod schema turns it into its own error format. */
export interface FieldIssue {
  field: string;
  code: IssueCode;
  min?: number;
  max?: number;
}

export interface NumberLimits {
  min: number;
  max: number;
  isInteger: boolean;
}

export function validateNumber(field: string, value: number, limits: NumberLimits): FieldIssue[] {
  const { min, max, isInteger } = limits;
  if (!(value >= min && value <= max)) return [{ field, code: 'outOfRange', min, max }];
  if (isInteger && !Number.isInteger(value)) return [{ field, code: 'notInteger' }];
  return [];
}

/** `maxLength` counts Unicode code points. */
export function validateOptionalText(
  field: string,
  text: string | null,
  maxLength: number,
): FieldIssue[] {
  const isTooLong = text !== null && text.length > maxLength && Array.from(text).length > maxLength;
  return isTooLong ? [{ field, code: 'tooLong', max: maxLength }] : [];
}

export function validateRequiredText(field: string, text: string, maxLength: number): FieldIssue[] {
  if (text.trim() === '') return [{ field, code: 'required' }];
  return validateOptionalText(field, text, maxLength);
}
