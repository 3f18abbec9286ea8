import { z } from 'zod';

import { CHECK_DEFINITIONS, validateAnswers } from '../../../server/src/domain/checks';
import type { CheckKind } from '../../../server/src/domain/records';
import type { DocumentKey } from '../storage/types';

export interface CheckDraft {
  /** The id that the result will have. */
  id: string;
  /** The answers to the first questions, without gaps. */
  answers: number[];
}

/** A document, so it stays on the device. */
export function getDraftKey(profileId: string, kind: CheckKind): DocumentKey<CheckDraft> {
  const { items } = CHECK_DEFINITIONS[kind];
  const answersSchema = z
    .array(z.number())
    .max(items.length)
    .refine(
      (answers) =>
        validateAnswers(
          kind,
          items.map((_, index) => answers[index] ?? 0),
        ).length === 0,
    );
  return {
    name: `checkDraft.${kind}`,
    profileId,
    schema: z.object({ id: z.string(), answers: answersSchema }),
  };
}
