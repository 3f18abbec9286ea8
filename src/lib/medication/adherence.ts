import { countDoses, type Dose } from '../../../server/src/domain/doses';
import type { LocalDate } from '../../../server/src/domain/records';
import { isDue, type LocalDateTime } from './doseTiming';

export interface Adherence {
  /** The sum of the other three counts. */
  dueCount: number;
  takenCount: number;
  skippedCount: number;
  unrecordedCount: number;
  /** Rounded down, so that 100 means every dose; `null` if `dueCount` is 0. */
  percent: number | null;
}

/** Counts the scheduled doses that are logged or due at `now`. */
export function calculateAdherence(doses: readonly Dose[], now: LocalDateTime): Adherence {
  const { scheduled, taken, skipped, pending } = countDoses(
    doses.filter((dose) => dose.status !== 'pending' || isDue(dose, now)),
  );
  return {
    dueCount: scheduled,
    takenCount: taken,
    skippedCount: skipped,
    unrecordedCount: pending,
    percent: scheduled === 0 ? null : Math.floor((taken * 100) / scheduled),
  };
}

export type DayAdherence = 'all' | 'partial' | 'none';

/** `null` for a day without scheduled doses, a future day, and today until it has an outcome. */
export function getDayAdherence(
  doses: readonly Dose[],
  date: LocalDate,
  today: LocalDate,
): DayAdherence | null {
  const { scheduled, taken, pending } = countDoses(doses.filter((dose) => dose.date === date));
  if (scheduled === 0 || date > today) return null;
  if (taken > 0) return taken === scheduled ? 'all' : 'partial';
  return date === today && pending > 0 ? null : 'none';
}
