import type { CheckResult } from '../../../server/src/domain/records';
import { calculateSum } from '../collections';

/** The trend compares with the mean of this many earlier results, which smooths out noise. */
const BASELINE_RESULT_COUNT = 3;

export type Trend = 'rising' | 'steady' | 'falling';

/** `scores` are one check's, oldest first. Without an earlier score there is no trend. */
export function calculateTrend(scores: readonly number[]): Trend | null {
  const baselineScores = scores.slice(-1 - BASELINE_RESULT_COUNT, -1);
  const latestScore = scores.at(-1);
  if (latestScore === undefined || baselineScores.length === 0) return null;
  const baseline = calculateSum(baselineScores) / baselineScores.length;
  if (latestScore >= baseline + 1) return 'rising';
  return latestScore <= baseline - 1 ? 'falling' : 'steady';
}

/** The result of the same kind before `result`. `results` are oldest first. */
export function findPreviousResult(
  results: readonly CheckResult[],
  result: CheckResult,
): CheckResult | null {
  const sameKindResults = results.filter(({ kind }) => kind === result.kind);
  return sameKindResults[sameKindResults.findIndex(({ id }) => id === result.id) - 1] ?? null;
}
