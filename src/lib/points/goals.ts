import { POINTS_BY_REASON, STEP_GOALS } from '../../../server/src/domain/points';

export const DAILY_STEP_GOAL = Math.max(...STEP_GOALS.map((goal) => goal.steps));

/** Ascending totals of points, and lengths of the best streak in days. */
export const MILESTONES = {
  points: [100, 500, 1_000, 3_000, 5_000, 10_000, 30_000, 100_000],
  streak: [3, 7, 14, 30, 100, 200, 365, 1_000],
} as const;

export type MilestoneKind = keyof typeof MILESTONES;

/** `null` once every step goal of the day is reached. */
export function getNextStepAward(steps: number): { remainingSteps: number; points: number } | null {
  const goal = STEP_GOALS.find((candidate) => steps < candidate.steps);
  return goal
    ? { remainingSteps: goal.steps - steps, points: POINTS_BY_REASON[goal.reason] }
    : null;
}

/** `null` once every milestone of `kind` is reached. */
export function getNextMilestone(kind: MilestoneKind, value: number): number | null {
  return MILESTONES[kind].find((milestone) => value < milestone) ?? null;
}
