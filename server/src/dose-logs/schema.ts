import { z } from 'zod';
import { countDaysBetween, getLocalTime, isInFuture } from '../domain/dates.ts';
import { DOSE_STATUSES, type DoseLog, type Timestamp } from '../domain/records.ts';
import { addFieldIssues } from '../http/fieldErrors.ts';
import { createCursorSchema } from '../http/pagination.ts';
import {
  idSchema,
  localDateSchema,
  localTimeSchema,
  defaultToNull,
  timestampSchema,
} from '../http/schemas.ts';
import { inputVersionShape, listQueryShape, versionShape } from '../records/schema.ts';

const MAX_RANGE_DAY_COUNT = 366;

const doseLogShape = {
  medicationId: idSchema,
  scheduledAt: timestampSchema,
  status: z.enum(DOSE_STATUSES),
};

function hasDayBegun(scheduledAt: Timestamp): boolean {
  const midnight = scheduledAt.replace(`T${getLocalTime(scheduledAt)}`, 'T00:00');
  return !isInFuture(midnight, Date.now());
}

export const doseLogInputSchema = z
  .object({ ...inputVersionShape, ...doseLogShape, loggedAt: defaultToNull(timestampSchema) })
  .superRefine(({ status, scheduledAt }, context) => {
    // A dose may be taken early on its own day, but a future day must not earn points.
    if (status === 'taken' && !hasDayBegun(scheduledAt)) {
      addFieldIssues(context, [{ field: 'scheduledAt', code: 'inFuture' }]);
    }
  })
  .meta({ id: 'DoseLogInput' });

export type DoseLogInput = z.output<typeof doseLogInputSchema>;

export const doseLogSchema = z
  .object({
    ...versionShape,
    ...doseLogShape,
    profileId: idSchema,
    loggedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'DoseLog' }) satisfies z.ZodType<DoseLog>;

export const listedDoseSchema = z
  .object({
    ...doseLogSchema.shape,
    scheduledAt: z.string().meta({ description: 'Has no UTC offset if the dose has no log.' }),
    updatedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'ListedDose' });

export type ListedDose = z.output<typeof listedDoseSchema>;

export const doseQuerySchema = z
  .object({
    ...listQueryShape,
    from: localDateSchema,
    to: localDateSchema,
    cursor: createCursorSchema(z.tuple([localDateSchema, localTimeSchema, idSchema])),
  })
  .superRefine(({ from, to }, context) => {
    if (countDaysBetween(from, to) >= MAX_RANGE_DAY_COUNT) {
      addFieldIssues(context, [{ field: 'to', code: 'tooLong', max: MAX_RANGE_DAY_COUNT }]);
    }
  });

export type DoseQuery = z.output<typeof doseQuerySchema>;
