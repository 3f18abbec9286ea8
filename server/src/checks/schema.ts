import { z } from 'zod';
import { CHECK_DEFINITIONS, validateAnswers } from '../domain/checks.ts';
import { isInFuture } from '../domain/dates.ts';
import { CHECK_BANDS, CHECK_KINDS, type CheckResult } from '../domain/records.ts';
import { addFieldIssues } from '../http/fieldErrors.ts';
import { idSchema, timestampSchema, truncateOversize } from '../http/schemas.ts';
import { inputVersionShape, versionShape } from '../records/schema.ts';

const MAX_ANSWER_COUNT = Math.max(
  ...CHECK_KINDS.map((kind) => CHECK_DEFINITIONS[kind].items.length),
);

const checkShape = {
  profileId: idSchema,
  kind: z.enum(CHECK_KINDS),
  answers: truncateOversize(z.array(z.number()), MAX_ANSWER_COUNT),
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
