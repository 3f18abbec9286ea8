import { z } from 'zod';
import {
  TEST_FLAGS,
  type CareWish,
  type Prescription,
  type TestResult,
} from '../domain/clinical.ts';
import { createCursorSchema } from '../http/pagination.ts';
import { idSchema, limitSchema, localDateSchema } from '../http/schemas.ts';

export const clinicalParamsSchema = z.object({ code: z.string() });

export const clinicalQuerySchema = z.object({
  cursor: createCursorSchema(z.tuple([localDateSchema, z.int()])),
  limit: limitSchema,
});

export const testResultSchema: z.ZodType<TestResult> = z
  .object({
    id: idSchema,
    clinicalLinkCode: z.string(),
    testDate: localDateSchema,
    institution: z.string().nullable(),
    item: z.string(),
    value: z.string(),
    unit: z.string().nullable(),
    refLow: z.number().nullable(),
    refHigh: z.number().nullable(),
    flag: z.enum(TEST_FLAGS).nullable(),
  })
  .meta({ id: 'TestResult' });

export const prescriptionSchema: z.ZodType<Prescription> = z
  .object({
    id: idSchema,
    clinicalLinkCode: z.string(),
    prescribedOn: localDateSchema,
    institution: z.string().nullable(),
    drugName: z.string(),
    dose: z.string().nullable(),
    usage: z.string().nullable(),
    days: z.int().nullable(),
  })
  .meta({ id: 'Prescription' });

export const careWishSchema: z.ZodType<CareWish> = z
  .object({
    id: idSchema,
    clinicalLinkCode: z.string(),
    recordedOn: localDateSchema,
    topic: z.string(),
    choice: z.string(),
    freeText: z.string().nullable(),
    deputyRelation: z.string().nullable(),
  })
  .meta({ id: 'CareWish' });
