import { z } from 'zod';

import {
  CHECK_BANDS,
  CHECK_KINDS,
  DOSE_STATUSES,
  MEAL_TYPES,
  RELATIONS,
  SEXES,
  VITAL_SOURCES,
  VITAL_TYPES,
  type RecordByResource,
  type Resource,
} from '../../../../server/src/domain/records';

/** Parents precede their children. */
export const RESOURCES = [
  'profiles',
  'medications',
  'vitals',
  'dose-logs',
  'meals',
  'checks',
] as const satisfies Resource[];

const childFields = { id: z.string(), profileId: z.string(), updatedAt: z.string() };

const scheduleFields = {
  times: z.array(z.string()),
  weekdays: z.array(z.number()).nullable(),
  doseText: z.string(),
};

/** Shapes only: a record that violates a domain rule stays readable, so that it can be edited. */
export const RECORD_SCHEMAS: { [R in Resource]: z.ZodType<RecordByResource[R]> } = {
  profiles: z.object({
    id: z.string(),
    isSelf: z.boolean(),
    name: z.string(),
    birthDate: z.string().nullable(),
    sex: z.enum(SEXES),
    relation: z.enum(RELATIONS),
    clinicalLinkCode: z.string().nullable(),
    healthStoreLinked: z.boolean(),
    createdAt: z.string(),
    updatedAt: z.string(),
  }),
  medications: z.object({
    ...childFields,
    ...scheduleFields,
    name: z.string(),
    asNeeded: z.boolean(),
    startDate: z.string(),
    endDate: z.string().nullable(),
    pastSchedules: z.array(z.object({ ...scheduleFields, until: z.string() })),
  }),
  vitals: z.object({
    ...childFields,
    type: z.enum(VITAL_TYPES),
    value1: z.number(),
    value2: z.number().nullable(),
    unit: z.string(),
    measuredAt: z.string(),
    source: z.enum(VITAL_SOURCES),
    externalId: z.string().nullable(),
    note: z.string().nullable(),
  }),
  'dose-logs': z.object({
    ...childFields,
    medicationId: z.string(),
    scheduledAt: z.string(),
    status: z.enum(DOSE_STATUSES),
    loggedAt: z.string().nullable(),
  }),
  meals: z.object({
    ...childFields,
    mealType: z.enum(MEAL_TYPES),
    eatenAt: z.string(),
    description: z.string(),
    waterMl: z.number().nullable(),
  }),
  checks: z.object({
    ...childFields,
    kind: z.enum(CHECK_KINDS),
    answers: z.array(z.number()),
    score: z.number(),
    band: z.enum(CHECK_BANDS),
    takenAt: z.string(),
  }),
};
