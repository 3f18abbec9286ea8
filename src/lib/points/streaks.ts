import { addDays } from '../../../server/src/domain/dates';
import type { LocalDate } from '../../../server/src/domain/records';

/** Lengths in consecutive days with points. */
export interface Streaks {
  current: number;
  best: number;
}

/** `awardDates` ascend. A streak that reaches yesterday is current, as today has not ended. */
export function calculateStreaks(awardDates: readonly LocalDate[], today: LocalDate): Streaks {
  let length = 0;
  let best = 0;
  let nextDate: LocalDate = '';
  for (const date of awardDates) {
    length = date === nextDate ? length + 1 : 1;
    best = Math.max(best, length);
    nextDate = addDays(date, 1);
  }
  return { current: nextDate >= today ? length : 0, best };
}
