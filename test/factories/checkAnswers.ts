import { createAnswers } from '../../dev/demo/checks';
import type { CheckKind } from '../../server/src/domain/records';

/** Answers in which exactly the first `score` items are risk answers. */
export function createAnswersWithScore(kind: CheckKind, score: number) {
  return createAnswers(
    kind,
    Array.from({ length: score }, (_, index) => index + 1),
  );
}
