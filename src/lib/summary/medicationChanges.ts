import { addDays } from '../../../server/src/domain/dates';
import { getScheduleOn, isActiveOn } from '../../../server/src/domain/doses';
import type { LocalDate, Medication, Schedule } from '../../../server/src/domain/records';
import { compareStrings } from '../collections';
import type { DateRange } from '../storage/types';

interface MedicationChange {
  kind: 'started' | 'changed' | 'ended';
  date: LocalDate;
  name: string;
  before: Schedule | null;
  after: Schedule | null;
}

/** Stopping in mid-day leaves a last day with only the doses that were logged by then. */
function isRemainder(after: Schedule, before: Schedule): boolean {
  return (
    after.doseText === before.doseText && after.times.every((time) => before.times.includes(time))
  );
}

function listChanges(medication: Medication): MedicationChange[] {
  const { name, startDate, endDate, pastSchedules } = medication;
  const firstSchedule = getScheduleOn(medication, startDate);
  const changes: MedicationChange[] = [
    { kind: 'started', date: startDate, name, before: null, after: firstSchedule },
  ];
  for (const before of pastSchedules) {
    const date = addDays(before.until, 1);
    const after = getScheduleOn(medication, date);
    const isInEffect = date > startDate && isActiveOn(medication, date);
    if (isInEffect && !(date === endDate && isRemainder(after, before))) {
      changes.push({ kind: 'changed', date, name, before, after });
    }
  }
  if (endDate === null) return changes;
  const lastSchedule = changes.at(-1)?.after ?? firstSchedule;
  return [...changes, { kind: 'ended', date: endDate, name, before: lastSchedule, after: null }];
}

/** Newest first. It includes a schedule that was edited on the last day and applies from the next. */
export function listMedicationChanges(
  medications: readonly Medication[],
  { from, to }: DateRange,
): MedicationChange[] {
  return medications
    .flatMap(listChanges)
    .filter(({ kind, date }) => date >= from && date <= (kind === 'ended' ? to : addDays(to, 1)))
    .sort((left, right) => compareStrings(right.date, left.date));
}
