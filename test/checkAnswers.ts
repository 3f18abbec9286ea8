import { CHECK_DEFINITIONS } from '../server/src/domain/checks';
import type { CheckKind } from '../server/src/domain/records';

/** Answers in which exactly the items with `riskItemNumbers` (from 1) are risk answers. */
export function createAnswers(kind: CheckKind, riskItemNumbers: number[]) {
  return CHECK_DEFINITIONS[kind].items.map(({ optionCount, riskOptions }, index) =>
    Array.from({ length: optionCount }, (_, option) => option).findIndex(
      (option) => riskOptions.includes(option) === riskItemNumbers.includes(index + 1),
    ),
  );
}

/** The item numbers from 1 to `itemCount`. */
export function listFirstItems(itemCount: number) {
  return Array.from({ length: itemCount }, (_, index) => index + 1);
}
