import { addDays } from '../domain/dates.ts';
import type { LocalDate, Medication, Schedule } from '../domain/records.ts';

export interface SchedulePeriod extends Schedule {
  startDate: LocalDate;
  endDate: LocalDate | null;
}

/** Each schedule of `medication` with the dates on which it applies, oldest first. */
export function listSchedulePeriods(medication: Medication): SchedulePeriod[] {
  const periods: SchedulePeriod[] = [];
  let { startDate } = medication;
  for (const { until, times, weekdays, doseText } of medication.pastSchedules) {
    if (until < startDate) continue;
    if (medication.endDate !== null && until >= medication.endDate) {
      return [...periods, { times, weekdays, doseText, startDate, endDate: medication.endDate }];
    }
    periods.push({ times, weekdays, doseText, startDate, endDate: until });
    startDate = addDays(until, 1);
  }
  const { times, weekdays, doseText, endDate } = medication;
  return [...periods, { times, weekdays, doseText, startDate, endDate }];
}
