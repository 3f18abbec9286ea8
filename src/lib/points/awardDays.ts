import type { Award } from '../../../server/src/domain/points';
import { POINT_REASONS, type LocalDate } from '../../../server/src/domain/records';

export interface AwardDay {
  date: LocalDate;
  /** In the order of the rules table. */
  awards: Award[];
}

export function sumPoints(awards: readonly Award[]): number {
  return awards.reduce((sum, award) => sum + award.points, 0);
}

/** Days keep the order of `awards`. */
export function groupAwardsByDay(awards: readonly Award[]): AwardDay[] {
  const awardsByDate = new Map<LocalDate, Award[]>();
  for (const award of awards) {
    awardsByDate.set(award.date, [...(awardsByDate.get(award.date) ?? []), award]);
  }
  const getRuleIndex = (award: Award): number => POINT_REASONS.indexOf(award.reason);
  return Array.from(awardsByDate, ([date, dayAwards]) => ({
    date,
    awards: dayAwards.sort((left, right) => getRuleIndex(left) - getRuleIndex(right)),
  }));
}
