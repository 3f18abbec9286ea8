import { z } from 'zod';
import { VITAL_SOURCES, VITAL_TYPES, type Vital } from '../domain/records.ts';
import { validateVital } from '../domain/vitals.ts';
import { addFieldIssues } from '../http/fieldErrors.ts';
import { idSchema, defaultToNull, textSchema, timestampSchema } from '../http/schemas.ts';
import { inputVersionShape, versionShape } from '../records/schema.ts';

const MAX_EXTERNAL_ID_LENGTH = 255;

export const vitalInputSchema = z
  .object({
    ...inputVersionShape,
    profileId: idSchema,
    type: z.enum(VITAL_TYPES),
    value1: z.number(),
    value2: defaultToNull(z.number()),
    measuredAt: timestampSchema,
    source: z.enum(VITAL_SOURCES).nullish().meta({ description: 'Defaults to manual.' }),
    externalId: defaultToNull(textSchema.max(MAX_EXTERNAL_ID_LENGTH)),
    note: defaultToNull(textSchema),
  })
  .superRefine((input, context) => {
    addFieldIssues(context, validateVital(input, Date.now()));
    if (input.source === 'healthStore' && !input.externalId) {
      addFieldIssues(context, [{ field: 'externalId', code: 'required' }]);
    }
  })
  .meta({ id: 'VitalInput' });

export type VitalInput = z.output<typeof vitalInputSchema>;

export const vitalSchema: z.ZodType<Vital> = z
  .object({
    ...versionShape,
    profileId: idSchema,
    type: z.enum(VITAL_TYPES),
    value1: z.number(),
    value2: z.number().nullable(),
    unit: z.string(),
    measuredAt: timestampSchema,
    source: z.enum(VITAL_SOURCES),
    externalId: z.string().nullable(),
    note: z.string().nullable(),
  })
  .meta({ id: 'Vital' });
