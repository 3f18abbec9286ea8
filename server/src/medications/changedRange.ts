import { listUnique } from '../collections.ts';
import { addDays, MAX_DATE, MIN_DATE } from '../domain/dates.ts';
import { getScheduleOn, isActiveOn } from '../domain/doses.ts';
import type { LocalDate, Medication } from '../domain/records.ts';
import { listChangedRecords, type RecordChange } from '../records/resourceDefinition.ts';

interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** The last date of each period in which the medication's schedule is constant. */
function listPeriodEnds({ startDate, endDate, pastSchedules }: Medication): LocalDate[] {
  return [addDays(startDate, -1), endDate ?? MAX_DATE, ...pastSchedules.map(({ until }) => until)];
}

function describeScheduleOn(medication: Medication | null, date: LocalDate): string {
  if (!medication || !isActiveOn(medication, date)) return '';
  const { times, weekdays } = getScheduleOn(medication, date);
  return JSON.stringify([times, weekdays]);
}

/**
 * The smallest range that contains every date whose scheduled doses `change` alters, or `null` if
 * it alters none. It keeps an edit of a ten-year medication from recalculating ten years of points.
 */
export function getChangedRange(change: RecordChange<Medication>): DateRange | null {
  const periodEnds = listUnique(listChangedRecords([change]).flatMap(listPeriodEnds)).sort();
  const isChanged = (date: LocalDate): boolean =>
    describeScheduleOn(change.before, date) !== describeScheduleOn(change.after, date);
  const to = periodEnds.findLast(isChanged);
  if (to === undefined) return null;
  const lastUnchangedEnd = periodEnds[periodEnds.findIndex(isChanged) - 1];
  return { from: lastUnchangedEnd ? addDays(lastUnchangedEnd, 1) : MIN_DATE, to };
}
