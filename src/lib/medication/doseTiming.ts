import { createInstant } from '../../../server/src/domain/dates';
import type { LocalDate, LocalTime } from '../../../server/src/domain/records';

const OVERDUE_DELAY_MS = 30 * 60_000;

/** A reading of the device's clock. A `Dose` is one too. */
export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

export type DoseTiming = 'upcoming' | 'due' | 'overdue';

export const DAY_PERIODS = ['morning', 'noon', 'evening', 'bedtime'] as const;

export type DayPeriod = (typeof DAY_PERIODS)[number];

export function getDayPeriod(time: LocalTime): DayPeriod {
  if (time < '04:00' || time >= '21:00') return 'bedtime';
  if (time < '11:00') return 'morning';
  return time < '16:00' ? 'noon' : 'evening';
}

/** True from the scheduled minute on. */
export function isDue(dose: LocalDateTime, now: LocalDateTime): boolean {
  return dose.date === now.date ? dose.time <= now.time : dose.date < now.date;
}

export function getDoseTiming(dose: LocalDateTime, now: LocalDateTime): DoseTiming {
  if (!isDue(dose, now)) return 'upcoming';
  const delayMs =
    createInstant(now.date, now.time).getTime() - createInstant(dose.date, dose.time).getTime();
  return delayMs >= OVERDUE_DELAY_MS ? 'overdue' : 'due';
}
