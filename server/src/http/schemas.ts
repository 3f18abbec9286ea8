import { z } from 'zod';
import { isLocalDate, isLocalTime, isTimestamp } from '../domain/dates.ts';

const DEFAULT_PAGE_SIZE = 200;
const MAX_PAGE_SIZE = 1_000;

// PostgreSQL stores neither a NUL character nor an unpaired surrogate.
const UNSTORABLE_PATTERN = /[\0\p{Surrogate}]/u;

function createFormatSchema(isValid: (text: string) => boolean, expected: string): z.ZodString {
  return z.string().refine(isValid, { params: { expected } });
}

/** Any string that reaches SQL. */
export const textSchema = createFormatSchema(
  (text) => !UNSTORABLE_PATTERN.test(text),
  'text without a NUL character or an unpaired surrogate',
);

export const idSchema = z.guid().toLowerCase();

export const localDateSchema = createFormatSchema(
  isLocalDate,
  'a date from 1900 on, as YYYY-MM-DD',
).meta({ format: 'date' });

export const localTimeSchema = createFormatSchema(isLocalTime, 'a time of day as HH:mm').meta({
  example: '08:00',
});

export const timestampSchema = createFormatSchema(
  isTimestamp,
  'a timestamp with seconds and a UTC offset, such as 2026-12-18T07:10:00+09:00 (in a URL, + is %2B)',
).meta({ format: 'date-time' });

export const limitSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_PAGE_SIZE)
  .default(DEFAULT_PAGE_SIZE);

/** A request field that may be omitted or `null`; both parse to `null`. */
export function defaultToNull<T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> {
  return schema.nullable().default(null);
}

/**
 * Drops the elements after the first excess one before `schema` validates them, so that an oversize
 * array is refused quickly. `schema` or a later rule must refuse more than `maxLength` elements.
 */
export function truncateOversize<T>(schema: z.ZodType<T[]>, maxLength: number): z.ZodType<T[]> {
  return z.preprocess(
    (input) => (Array.isArray(input) ? input.slice(0, maxLength + 1) : input),
    schema,
  );
}

export function createListSchema<T>(element: z.ZodType<T>, maxLength: number): z.ZodType<T[]> {
  return truncateOversize(z.array(element).max(maxLength), maxLength);
}
