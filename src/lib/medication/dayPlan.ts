import { addDays } from '../../../server/src/domain/dates';
import { getScheduleOn, isActiveOn, type Dose } from '../../../server/src/domain/doses';
import type { LocalDate, Medication } from '../../../server/src/domain/records';
import { groupItems } from '../collections';
import { isDue, type LocalDateTime } from './doseTiming';

export interface NamedDose extends Dose {
  name: string;
}

/** The doses that share a time. */
export interface DoseGroup extends LocalDateTime {
  doses: NamedDose[];
}

export interface AsNeededItem {
  medication: Medication;
  doseText: string;
  uses: Dose[];
}

export interface DayPlan {
  date: LocalDate;
  groups: DoseGroup[];
  asNeededItems: AsNeededItem[];
  /** The number of unrecorded doses on the day before `date`. */
  previousPendingCount: number;
}

export function listPendingDoses<T extends Dose>(doses: readonly T[]): T[] {
  return doses.filter((dose) => dose.status === 'pending');
}

export function isFinished(group: DoseGroup): boolean {
  return listPendingDoses(group.doses).length === 0;
}

export function listPlanDoses(plan: DayPlan): NamedDose[] {
  return plan.groups.flatMap((group) => group.doses);
}

function isAsNeededOn(medication: Medication, date: LocalDate): boolean {
  return medication.asNeeded && getScheduleOn(medication, date).times.length === 0;
}

/** `doses` are in order of time, and include the day before `date`. */
export function createDayPlan(
  medications: readonly Medication[],
  doses: readonly Dose[],
  date: LocalDate,
): DayPlan {
  const dayDoses = doses.filter((dose) => dose.date === date);
  const namedDoses = dayDoses.flatMap((dose): NamedDose[] => {
    const medication = medications.find(({ id }) => id === dose.medicationId);
    return medication && !isAsNeededOn(medication, date)
      ? [{ ...dose, name: medication.name }]
      : [];
  });
  const asNeededItems = medications
    .filter((medication) => isAsNeededOn(medication, date))
    .map((medication) => ({
      medication,
      doseText: getScheduleOn(medication, date).doseText,
      uses: dayDoses.filter((dose) => dose.medicationId === medication.id),
    }))
    .filter(({ medication, uses }) => uses.length > 0 || isActiveOn(medication, date));
  const groups = groupItems(namedDoses, (dose) => dose.time).map((groupDoses) => ({
    date,
    time: groupDoses[0].time,
    doses: groupDoses,
  }));
  const previousDate = addDays(date, -1);
  const previousDoses = listPendingDoses(doses).filter((dose) => dose.date === previousDate);
  return { date, groups, asNeededItems, previousPendingCount: previousDoses.length };
}

/** The earliest dose whose time has come and that has no record. */
export function findUnrecordedDose(doses: readonly Dose[], now: LocalDateTime): Dose | null {
  return listPendingDoses(doses).find((dose) => isDue(dose, now)) ?? null;
}
