import { addDays } from '../../../server/src/domain/dates';
import type { LocalDate } from '../../../server/src/domain/records';
import type { DateRange } from '../storage/types';

function getFirstOfMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** The calendar month that contains `date`. */
export function getMonthRange(date: LocalDate): DateRange {
  const from = getFirstOfMonth(date);
  return { from, to: addDays(getFirstOfMonth(addDays(from, 31)), -1) };
}
