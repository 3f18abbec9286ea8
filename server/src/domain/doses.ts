import { compareTimestamps, getIsoWeekday, getLocalDate, getLocalTime } from './dates.ts';
import type { DoseLog, DoseStatus, LocalDate, LocalTime, Medication, Schedule } from './records.ts';

export interface Dose {
  medicationId: string;
  date: LocalDate;
  time: LocalTime;
  doseText: string;
  status: DoseStatus;
  /** False for an as-needed use, and for a logged dose that the schedule no longer contains. */
  isScheduled: boolean;
  log: DoseLog | null;
}

export function getScheduleOn(medication: Medication, date: LocalDate): Schedule {
  return medication.pastSchedules.find((schedule) => date <= schedule.until) ?? medication;
}

export function isActiveOn(medication: Medication, date: LocalDate): boolean {
  return medication.startDate <= date && (medication.endDate ?? date) >= date;
}

export function listScheduledTimes(medication: Medication, date: LocalDate): LocalTime[] {
  if (!isActiveOn(medication, date)) return [];
  const { times, weekdays } = getScheduleOn(medication, date);
  return weekdays === null || weekdays.includes(getIsoWeekday(date)) ? times : [];
}

function compareLogsNewestFirst(left: DoseLog, right: DoseLog): number {
  return compareTimestamps(right.updatedAt, left.updatedAt) || (left.id < right.id ? -1 : 1);
}

function listMedicationDoses(medication: Medication, logs: DoseLog[], date: LocalDate): Dose[] {
  const scheduledTimes = listScheduledTimes(medication, date);
  const { doseText } = getScheduleOn(medication, date);
  const createDose = (time: LocalTime, log: DoseLog | null): Dose => ({
    medicationId: medication.id,
    date,
    time,
    doseText,
    status: log?.status ?? 'pending',
    isScheduled: scheduledTimes.includes(time),
    log,
  });
  const scheduledDoses = scheduledTimes.map((time) =>
    createDose(time, logs.find((log) => getLocalTime(log.scheduledAt) === time) ?? null),
  );
  const unscheduledDoses = logs
    .map((log) => createDose(getLocalTime(log.scheduledAt), log))
    .filter((dose) => !dose.isScheduled && dose.status !== 'pending');
  return [...scheduledDoses, ...unscheduledDoses];
}

/** Every scheduled or logged dose of `date`, in order of time. `logs` may include other dates. */
export function listDoses(
  medications: readonly Medication[],
  logs: readonly DoseLog[],
  date: LocalDate,
): Dose[] {
  const dayLogs = logs
    .filter((log) => getLocalDate(log.scheduledAt) === date)
    .sort(compareLogsNewestFirst);
  return medications
    .flatMap((medication) => {
      const medicationLogs = dayLogs.filter((log) => log.medicationId === medication.id);
      return listMedicationDoses(medication, medicationLogs, date);
    })
    .sort((left, right) => Number(left.time > right.time) - Number(left.time < right.time));
}

type DoseCounts = Record<DoseStatus | 'scheduled', number>;

/** Counts scheduled doses only: other doses have no effect on adherence or points. */
export function countDoses(doses: readonly Dose[]): DoseCounts {
  const counts: DoseCounts = { scheduled: 0, pending: 0, taken: 0, skipped: 0 };
  for (const dose of doses.filter(({ isScheduled }) => isScheduled)) {
    counts.scheduled += 1;
    counts[dose.status] += 1;
  }
  return counts;
}

export function areAllDosesTaken(doses: readonly Dose[]): boolean {
  const { scheduled, taken } = countDoses(doses);
  return scheduled > 0 && taken === scheduled;
}
