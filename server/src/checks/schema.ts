import { z } from 'zod';
import { validateAnswers } from '../domain/checks.ts';
import { isInFuture } from '../domain/dates.ts';
import { CHECK_BANDS, CHECK_KINDS, type CheckResult } from '../domain/records.ts';
import { addFieldIssues } from '../http/fieldErrors.ts';
import { idSchema, timestampSchema } from '../http/schemas.ts';
import { inputVersionShape, versionShape } from '../records/schema.ts';

const checkShape = {
  profileId: idSchema,
  kind: z.enum(CHECK_KINDS),
  answers: z.array(z.number()),
  takenAt: timestampSchema,
};

export const checkInputSchema = z
  .object({ ...inputVersionShape, ...checkShape })
  .superRefine(({ kind, answers, takenAt }, context) => {
    addFieldIssues(context, validateAnswers(kind, answers));
    if (isInFuture(takenAt, Date.now())) {
      addFieldIssues(context, [{ field: 'takenAt', code: 'inFuture' }]);
    }
  })
  .meta({ id: 'CheckResultInput' });

export type CheckInput = z.output<typeof checkInputSchema>;

export const checkSchema: z.ZodType<CheckResult> = z
  .object({ ...versionShape, ...checkShape, score: z.int(), band: z.enum(CHECK_BANDS) })
  .meta({ id: 'CheckResult' });
