import { z } from 'zod';

import { TEST_FLAGS } from '../../../server/src/domain/clinical';
import type { DocumentKey } from '../storage/types';

const optionalText = z.string().nullable();
const recordSchema = z.object({ id: z.string(), clinicalLinkCode: z.string() });

const clinicalDataSchema = z.object({
  patientName: z.string(),
  fetchedAt: z.string(),
  tests: z.array(
    recordSchema.extend({
      testDate: z.string(),
      institution: optionalText,
      item: z.string(),
      value: z.string(),
      unit: optionalText,
      refLow: z.number().nullable(),
      refHigh: z.number().nullable(),
      flag: z.enum(TEST_FLAGS).nullable(),
    }),
  ),
  prescriptions: z.array(
    recordSchema.extend({
      prescribedOn: z.string(),
      institution: optionalText,
      drugName: z.string(),
      dose: optionalText,
      usage: optionalText,
      days: z.number().nullable(),
    }),
  ),
  careWishes: z.array(
    recordSchema.extend({
      recordedOn: z.string(),
      topic: z.string(),
      choice: z.string(),
      freeText: optionalText,
      deputyRelation: optionalText,
    }),
  ),
});

const clinicalCacheSchema = z.object({ code: z.string(), data: clinicalDataSchema.nullable() });

/** Each list is newest first. */
export type ClinicalData = z.output<typeof clinicalDataSchema>;

/** The server's last answer for `code`. `data` is `null` if it refused the code. */
export type ClinicalCache = z.output<typeof clinicalCacheSchema>;

export function getClinicalCacheKey(profileId: string): DocumentKey<ClinicalCache> {
  return { name: 'clinical', profileId, schema: clinicalCacheSchema };
}
