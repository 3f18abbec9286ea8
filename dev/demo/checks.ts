import { CHECK_DEFINITIONS } from '../../server/src/domain/checks';
import { addDays } from '../../server/src/domain/dates';
import type { CheckKind, CheckResult } from '../../server/src/domain/records';
import { drawTimestamp, type History } from './history';
import type { Person } from './person';

/** Answers with a risk option for each of the 1-based `riskItems`, and a safe one for the rest. */
export function createAnswers(kind: CheckKind, riskItems: number[]): number[] {
  return CHECK_DEFINITIONS[kind].items.map(({ optionCount, riskOptions }, index) => {
    const options = Array.from({ length: optionCount }, (_, option) => option);
    const isRisk = riskItems.includes(index + 1);
    return options.findIndex((option) => riskOptions.includes(option) === isRisk);
  });
}

export function createChecks(person: Person, history: History): Partial<CheckResult>[] {
  return person.checks.map(({ kind, daysAgo, riskItems }) => ({
    id: history.createId(`check/${kind}/${daysAgo}`),
    profileId: history.profileId,
    kind,
    answers: createAnswers(kind, riskItems),
    takenAt: drawTimestamp(history, addDays(history.today, -daysAgo), '10:00'),
  }));
}
