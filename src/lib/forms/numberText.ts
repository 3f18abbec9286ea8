import { z } from 'zod';

import { toZodIssue } from './zodIssues';

// A comma is a thousands separator only before three digits, and otherwise a decimal comma,
// which some keypads offer instead of a point.
const GROUPED_PATTERN = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const PLAIN_PATTERN = /^-?(\d+[.,]?\d*|\.\d+)$/;
const DECIMAL_COMMA_AMBIGUITY_PATTERN = /,\d{3,}$/;

/** Reads a number as people type it, in half or full width. Exponents and hexadecimal give `null`. */
export function parseNumberText(text: string): number | null {
  // In kana mode the point key produces the ideographic full stop.
  const normalizedText = text.normalize('NFKC').trim().replace('。', '.');
  if (GROUPED_PATTERN.test(normalizedText)) return Number(normalizedText.replace(/,/g, ''));
  if (!PLAIN_PATTERN.test(normalizedText) || DECIMAL_COMMA_AMBIGUITY_PATTERN.test(normalizedText)) {
    return null;
  }
  return Number(normalizedText.replace(',', '.'));
}

/** A text field that holds a number; blank gives `null`. */
export const optionalNumberText = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const value = parseNumberText(text);
  if (value === null) context.addIssue(toZodIssue({ code: 'notNumber' }));
  return value;
});

/** A text field that must hold a number. Blank is an error, never 0. */
export const requiredNumberText = optionalNumberText.transform((value, context) => {
  if (value !== null) return value;
  context.addIssue(toZodIssue({ code: 'required' }));
  return z.NEVER;
});
