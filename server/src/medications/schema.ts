import { z } from 'zod';
import { MAX_TIME_COUNT, validateMedication, validateSchedule } from '../domain/medications.ts';
import type { Medication, PastSchedule } from '../domain/records.ts';
import { addFieldIssues } from '../http/fieldErrors.ts';
import { createCursorSchema } from '../http/pagination.ts';
import {
  createListSchema,
  idSchema,
  limitSchema,
  localDateSchema,
  localTimeSchema,
  defaultToNull,
  textSchema,
  truncateOversize,
} from '../http/schemas.ts';
import { inputVersionShape, versionShape } from '../records/schema.ts';

const MAX_PAST_SCHEDULE_COUNT = 500;

const timesSchema = truncateOversize(z.array(localTimeSchema), MAX_TIME_COUNT);
const weekdaysSchema = createListSchema(z.int().min(1).max(7), 7);

const scheduleInputShape = {
  times: timesSchema.nullish().transform((times) => times ?? []),
  weekdays: defaultToNull(weekdaysSchema),
  doseText: textSchema.nullish().transform((doseText) => doseText ?? ''),
};

const scheduleShape = {
  times: timesSchema,
  weekdays: weekdaysSchema.nullable(),
  doseText: z.string(),
};

function isAscending(schedules: PastSchedule[]): boolean {
  return schedules.every(({ until }, index) => until >= (schedules[index - 1]?.until ?? until));
}

const pastSchedulesInputSchema = createListSchema(
  z
    .object({ until: localDateSchema, ...scheduleInputShape })
    .superRefine((schedule, context) => addFieldIssues(context, validateSchedule(schedule))),
  MAX_PAST_SCHEDULE_COUNT,
).refine(isAscending, { params: { expected: 'in ascending order of until' } });

export const medicationInputSchema = z
  .object({
    ...inputVersionShape,
    ...scheduleInputShape,
    profileId: idSchema,
    name: textSchema.trim(),
    asNeeded: z.boolean().nullish().transform(Boolean),
    startDate: localDateSchema,
    endDate: defaultToNull(localDateSchema),
    pastSchedules: pastSchedulesInputSchema.nullish().transform((schedules) => schedules ?? []),
  })
  .superRefine((input, context) => addFieldIssues(context, validateMedication(input)))
  .meta({ id: 'MedicationInput' });

export type MedicationInput = z.output<typeof medicationInputSchema>;

export const medicationSchema: z.ZodType<Medication> = z
  .object({
    ...versionShape,
    ...scheduleShape,
    profileId: idSchema,
    name: z.string(),
    asNeeded: z.boolean(),
    startDate: localDateSchema,
    endDate: localDateSchema.nullable(),
    pastSchedules: z.array(z.object({ until: localDateSchema, ...scheduleShape })),
  })
  .meta({ id: 'Medication' });

export const medicationQuerySchema = z.object({
  profileId: idSchema,
  cursor: createCursorSchema(z.tuple([localDateSchema, idSchema])),
  limit: limitSchema,
});

export type MedicationQuery = z.output<typeof medicationQuerySchema>;
