import { z } from 'zod';
import { checkSchema } from '../checks/schema.ts';
import type { Resource } from '../domain/records.ts';
import { doseLogSchema } from '../dose-logs/schema.ts';
import { createCursorSchema } from '../http/pagination.ts';
import { idSchema, limitSchema, localDateSchema, timestampSchema } from '../http/schemas.ts';
import { mealSchema } from '../meals/schema.ts';
import { medicationSchema } from '../medications/schema.ts';
import { profileSchema } from '../profiles/schema.ts';
import { vitalSchema } from '../vitals/schema.ts';

const RECORD_SCHEMAS: Record<Resource, z.ZodType> = {
  profiles: profileSchema,
  vitals: vitalSchema,
  medications: medicationSchema,
  'dose-logs': doseLogSchema,
  meals: mealSchema,
  checks: checkSchema,
};

const changeSchema = z
  .union(
    Object.entries(RECORD_SCHEMAS).map(([resource, recordSchema]) =>
      z.object({
        resource: z.literal(resource),
        id: idSchema,
        record: z.union([recordSchema, z.null()]),
        profileId: idSchema.nullable().meta({ description: 'Null if the id was never written.' }),
        dates: z.array(localDateSchema).meta({ description: 'Every local date it has had.' }),
        deletedAt: timestampSchema.nullable(),
      }),
    ),
  )
  .meta({ id: 'Change' });

export type Change = z.output<typeof changeSchema>;

export const changePageSchema = z
  .object({ changes: z.array(changeSchema), cursor: z.string(), hasMore: z.boolean() })
  .meta({ id: 'ChangePage' });

export type ChangePage = z.output<typeof changePageSchema>;

export const feedStartSchema = z.object({ cursor: z.string() }).meta({ id: 'FeedStart' });

export const changeQuerySchema = z.object({
  /** The database epoch, the account id, and the last change sequence delivered. */
  cursor: createCursorSchema(z.tuple([idSchema, idSchema, z.int().min(0)])),
  limit: limitSchema,
});

export type ChangeQuery = z.output<typeof changeQuerySchema>;
