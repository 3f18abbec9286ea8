import { z } from 'zod';
import { getLocalDate } from '../domain/dates.ts';
import { validateProfile } from '../domain/profiles.ts';
import { RELATIONS, SEXES, type LocalDate, type Profile } from '../domain/records.ts';
import { addFieldIssues } from '../http/fieldErrors.ts';
import { createCursorSchema } from '../http/pagination.ts';
import {
  idSchema,
  limitSchema,
  localDateSchema,
  defaultToNull,
  textSchema,
  timestampSchema,
} from '../http/schemas.ts';
import { inputVersionShape, versionShape } from '../records/schema.ts';

const MAX_UTC_OFFSET_MS = 14 * 3_600_000;

export interface AccountProfile extends Profile {
  accountId: string;
}

/** The latest date that is today anywhere, because a birth date has no offset. */
function getLatestToday(): LocalDate {
  return getLocalDate(new Date(Date.now() + MAX_UTC_OFFSET_MS).toISOString());
}

export const profileInputSchema = z
  .object({
    ...inputVersionShape,
    isSelf: z.boolean().nullish().meta({ description: 'Defaults to whether relation is self.' }),
    name: textSchema.trim(),
    birthDate: defaultToNull(localDateSchema),
    sex: z.enum(SEXES).nullish(),
    relation: z.enum(RELATIONS).nullish(),
    clinicalLinkCode: textSchema.trim().nullish(),
    healthStoreLinked: z.boolean().nullish(),
    createdAt: timestampSchema.nullish(),
  })
  .transform((input) => ({
    ...input,
    isSelf: input.isSelf ?? input.relation === 'self',
    relation: input.relation ?? (input.isSelf ? 'self' : 'other'),
  }))
  .superRefine((input, context) => {
    addFieldIssues(context, validateProfile(input, getLatestToday()));
    if (input.healthStoreLinked && !input.isSelf) {
      addFieldIssues(context, [
        { field: 'healthStoreLinked', code: 'invalid', expected: 'false on a family profile' },
      ]);
    }
  })
  .meta({ id: 'ProfileInput' });

export type ProfileInput = z.output<typeof profileInputSchema>;

export const profileSchema: z.ZodType<AccountProfile> = z
  .object({
    ...versionShape,
    accountId: idSchema,
    isSelf: z.boolean(),
    name: z.string(),
    birthDate: localDateSchema.nullable(),
    sex: z.enum(SEXES),
    relation: z.enum(RELATIONS),
    clinicalLinkCode: z.string().nullable(),
    healthStoreLinked: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Profile' });

export const profileQuerySchema = z.object({
  cursor: createCursorSchema(z.tuple([z.boolean(), timestampSchema, idSchema])),
  limit: limitSchema,
});

export type ProfileQuery = z.output<typeof profileQuerySchema>;
