import { addDays, compareTimestamps, getLocalDate } from './dates.ts';
import { areAllDosesTaken, type Dose } from './doses.ts';
import type { CheckKind, CheckResult, LocalDate, Meal, PointReason } from './records.ts';
import { compareMeasurements, selectDaySteps, type StepRecord } from './vitals.ts';

export const POINTS_BY_REASON: Record<PointReason, number> = {
  steps5000: 10,
  steps8000: 10,
  bpMeasured: 10,
  medAllTaken: 10,
  checkDone: 20,
  mealLogged: 5,
};

export const STEP_GOALS = [
  { reason: 'steps5000', steps: 5_000 },
  { reason: 'steps8000', steps: 8_000 },
] as const;

export const CHECK_AWARD_INTERVAL_DAYS = 30;

/** A point event of one profile. `date` and `reason` identify it. */
export interface Award {
  date: LocalDate;
  reason: PointReason;
  points: number;
  sourceRef: string | null;
}

function createAward(date: LocalDate, reason: PointReason, sourceRef: string | null): Award {
  return { date, reason, points: POINTS_BY_REASON[reason], sourceRef };
}

export function calculateVitalAwards(date: LocalDate, dayVitals: readonly StepRecord[]): Award[] {
  const steps = selectDaySteps(dayVitals);
  const awards = STEP_GOALS.flatMap((goal) =>
    steps && steps.value1 >= goal.steps ? [createAward(date, goal.reason, steps.id)] : [],
  );
  const [firstBloodPressure] = dayVitals
    .filter((vital) => vital.type === 'bpSys_bpDia')
    .sort(compareMeasurements);
  if (firstBloodPressure) awards.push(createAward(date, 'bpMeasured', firstBloodPressure.id));
  return awards;
}

export function calculateDoseAwards(date: LocalDate, dayDoses: readonly Dose[]): Award[] {
  return areAllDosesTaken(dayDoses) ? [createAward(date, 'medAllTaken', null)] : [];
}

export function calculateMealAwards(
  date: LocalDate,
  dayMeals: readonly Pick<Meal, 'id' | 'eatenAt'>[],
): Award[] {
  const [firstMeal] = [...dayMeals].sort(
    (left, right) =>
      compareTimestamps(left.eatenAt, right.eatenAt) || (left.id < right.id ? -1 : 1),
  );
  return firstMeal ? [createAward(date, 'mealLogged', firstMeal.id)] : [];
}

type CompletedCheck = Pick<CheckResult, 'id' | 'kind' | 'takenAt'>;

interface CheckAwardHistory {
  awardsByDate: Map<LocalDate, Award>;
  lastDateByKind: Map<CheckKind, LocalDate>;
}

/** The first date from `date` on which a check of `kind` earns points after `history`. */
function findEligibleDate(history: CheckAwardHistory, kind: CheckKind, date: LocalDate): LocalDate {
  const lastDate = history.lastDateByKind.get(kind);
  const intervalEnd = lastDate ? addDays(lastDate, CHECK_AWARD_INTERVAL_DAYS) : date;
  let eligibleDate = intervalEnd > date ? intervalEnd : date;
  while (history.awardsByDate.has(eligibleDate)) eligibleDate = addDays(eligibleDate, 1);
  return eligibleDate;
}

function createCheckAwardHistory(checks: readonly CompletedCheck[]): CheckAwardHistory {
  const sortedChecks = [...checks].sort(
    (left, right) =>
      compareTimestamps(left.takenAt, right.takenAt) || (left.id < right.id ? -1 : 1),
  );
  const history: CheckAwardHistory = { awardsByDate: new Map(), lastDateByKind: new Map() };
  for (const { id, kind, takenAt } of sortedChecks) {
    const date = getLocalDate(takenAt);
    if (findEligibleDate(history, kind, date) !== date) continue;
    history.awardsByDate.set(date, createAward(date, 'checkDone', id));
    history.lastDateByKind.set(kind, date);
  }
  return history;
}

/** `checks` are all checks of one profile, because each award depends on the earlier ones. */
export function calculateCheckAwards(checks: readonly CompletedCheck[]): Award[] {
  return Array.from(createCheckAwardHistory(checks).awardsByDate.values());
}

/** The first date from `today` on which a new check of `kind` earns points. */
export function getNextCheckAwardDate(
  checks: readonly CompletedCheck[],
  kind: CheckKind,
  today: LocalDate,
): LocalDate {
  return findEligibleDate(createCheckAwardHistory(checks), kind, today);
}
