import type { Award } from '../../../server/src/domain/points';
import { POINT_REASONS, type LocalDate } from '../../../server/src/domain/records';
import { calculateSum, groupItems } from '../collections';

export interface AwardDay {
  date: LocalDate;
  /** In the order of the rules table. */
  awards: Award[];
}

export function sumPoints(awards: readonly Award[]): number {
  return calculateSum(awards.map((award) => award.points));
}

/** Days keep the order of `awards`. */
export function groupAwardsByDay(awards: readonly Award[]): AwardDay[] {
  const getRuleIndex = (award: Award): number => POINT_REASONS.indexOf(award.reason);
  return groupItems(awards, (award) => award.date).map((dayAwards) => ({
    date: dayAwards[0].date,
    awards: dayAwards.sort((left, right) => getRuleIndex(left) - getRuleIndex(right)),
  }));
}
