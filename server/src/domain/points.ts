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

/** The first date from `date` on which a check of `kind` earns points after `awardedChecks`. */
function findEligibleDate(
  awardedChecks: readonly CompletedCheck[],
  kind: CheckKind,
  date: LocalDate,
): LocalDate {
  const awardedDates = awardedChecks.map((check) => getLocalDate(check.takenAt));
  const lastOfKind = awardedChecks.filter((check) => check.kind === kind).pop();
  const intervalEnd = lastOfKind
    ? addDays(getLocalDate(lastOfKind.takenAt), CHECK_AWARD_INTERVAL_DAYS)
    : date;
  let eligibleDate = intervalEnd > date ? intervalEnd : date;
  while (awardedDates.includes(eligibleDate)) eligibleDate = addDays(eligibleDate, 1);
  return eligibleDate;
}

function selectAwardedChecks(checks: readonly CompletedCheck[]): CompletedCheck[] {
  const sortedChecks = [...checks].sort(
    (left, right) =>
      compareTimestamps(left.takenAt, right.takenAt) || (left.id < right.id ? -1 : 1),
  );
  const awardedChecks: CompletedCheck[] = [];
  for (const check of sortedChecks) {
    const date = getLocalDate(check.takenAt);
    if (findEligibleDate(awardedChecks, check.kind, date) === date) awardedChecks.push(check);
  }
  return awardedChecks;
}

/** `checks` are all checks of one profile, because each award depends on the earlier ones. */
export function calculateCheckAwards(checks: readonly CompletedCheck[]): Award[] {
  return selectAwardedChecks(checks).map((check) =>
    createAward(getLocalDate(check.takenAt), 'checkDone', check.id),
  );
}

/** The first date from `today` on which a new check of `kind` earns points. */
export function getNextCheckAwardDate(
  checks: readonly CompletedCheck[],
  kind: CheckKind,
  today: LocalDate,
): LocalDate {
  return findEligibleDate(selectAwardedChecks(checks), kind, today);
}
