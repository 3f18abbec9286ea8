import { z } from 'zod';

import type { IssueCode } from '../../../server/src/domain/issues';
import { toZodIssue } from './zodIssues';

/** A required text field that gives the result of `normalize`, or `issueCode` when that is `null`. */
export function createNormalizedText(
  normalize: (text: string) => string | null,
  issueCode: IssueCode,
): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const normalizedText = normalize(text);
    if (normalizedText !== null) return normalizedText;
    context.addIssue(toZodIssue({ code: text.trim() === '' ? 'required' : issueCode }));
    return z.NEVER;
  });
}
