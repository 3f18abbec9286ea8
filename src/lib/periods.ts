import { addDays } from '../../server/src/domain/dates';
import type { LocalDate } from '../../server/src/domain/records';
import type { DateRange } from './storage/types';

export const PERIODS = ['week', 'month', 'year'] as const;

export type Period = (typeof PERIODS)[number];

export const WEEK_LENGTH = 7;

const DAY_COUNTS = { week: WEEK_LENGTH, month: 30 };

/** The first date of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const monthIndex = Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1 + monthOffset;
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}-01`;
}

/**
 * 7 days, 30 days or 12 calendar months. Page 0 ends on `today`, so that it never holds future
 * days, and each further page ends on the day before the previous one starts.
 */
export function getPeriodRange(period: Period, today: LocalDate, pageIndex = 0): DateRange {
  if (period === 'year') {
    const from = getMonthStart(today, -12 * pageIndex - 11);
    return { from, to: pageIndex === 0 ? today : addDays(getMonthStart(from, 12), -1) };
  }
  const to = addDays(today, -DAY_COUNTS[period] * pageIndex);
  return { from: addDays(to, 1 - DAY_COUNTS[period]), to };
}
