import { addDays } from '../../../server/src/domain/dates';
import { getScheduleOn } from '../../../server/src/domain/doses';
import type { LocalDate, Medication, Schedule } from '../../../server/src/domain/records';
import type { DateRange } from '../storage/types';

export interface MedicationChange {
  kind: 'started' | 'changed' | 'ended';
  date: LocalDate;
  name: string;
  before: Schedule | null;
  after: Schedule | null;
}

function listChanges(medication: Medication): MedicationChange[] {
  const { name, startDate, endDate, pastSchedules } = medication;
  // Stopping in mid-day leaves a schedule of that day's logged doses, which is not a change.
  const revisions = pastSchedules.filter(({ until }) => endDate === null || until < endDate);
  const revised = { ...medication, pastSchedules: revisions };
  const changes: MedicationChange[] = [
    {
      kind: 'started',
      date: startDate,
      name,
      before: null,
      after: getScheduleOn(revised, startDate),
    },
  ];
  for (const before of revisions.filter(({ until }) => until >= startDate)) {
    const date = addDays(before.until, 1);
    changes.push({ kind: 'changed', date, name, before, after: getScheduleOn(revised, date) });
  }
  if (endDate !== null) {
    changes.push({ kind: 'ended', date: endDate, name, before: medication, after: null });
  }
  return changes;
}

/** Newest first. It includes a schedule that was edited on the last day and applies from the next. */
export function listMedicationChanges(
  medications: readonly Medication[],
  { from, to }: DateRange,
): MedicationChange[] {
  return medications
    .flatMap(listChanges)
    .filter(({ kind, date }) => date >= from && date <= (kind === 'ended' ? to : addDays(to, 1)))
    .sort((left, right) => Number(left.date < right.date) - Number(left.date > right.date));
}
