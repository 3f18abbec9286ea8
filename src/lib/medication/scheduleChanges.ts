import { addDays } from '../../../server/src/domain/dates';
import { getScheduleOn, type Dose } from '../../../server/src/domain/doses';
import type {
  LocalDate,
  Medication,
  PastSchedule,
  Schedule,
} from '../../../server/src/domain/records';

export type MedicationFields = Schedule &
  Pick<Medication, 'name' | 'asNeeded' | 'startDate' | 'endDate'>;

export type ChangeStart = 'today' | 'tomorrow';

interface MedicationEdit {
  medication: Medication;
  /** `null` if the schedule is unchanged, or if no day has followed the previous one yet. */
  changeStart: ChangeStart | null;
}

function areSchedulesEqual(left: Schedule, right: Schedule): boolean {
  const serialize = ({ times, weekdays, doseText }: Schedule): string =>
    JSON.stringify([[...times].sort(), weekdays && [...weekdays].sort(), doseText]);
  return serialize(left) === serialize(right);
}

function listOwnDoses(medication: Medication, doses: readonly Dose[]): Dose[] {
  return doses.filter((dose) => dose.medicationId === medication.id);
}

function isLogged(dose: Dose): boolean {
  return dose.status !== 'pending';
}

/** The past schedules that keep every date up to `until` as it is when `next` follows. */
function closeHistory(medication: Medication, until: LocalDate, next: Schedule): PastSchedule[] {
  const earlierSchedules = medication.pastSchedules.filter((past) => past.until < until);
  const { times, weekdays, doseText } = getScheduleOn(medication, until);
  const lastSchedule = { until, times, weekdays, doseText };
  const isUnneeded = until < medication.startDate || areSchedulesEqual(lastSchedule, next);
  return isUnneeded ? earlierSchedules : [...earlierSchedules, lastSchedule];
}

/** Applies `fields` without rewriting history. `todayDoses` may include other medications. */
export function applyEdit(
  previous: Medication,
  fields: MedicationFields,
  todayDoses: readonly Dose[],
  today: LocalDate,
): MedicationEdit {
  const edited = { ...previous, ...fields };
  if (areSchedulesEqual(previous, fields)) return { medication: edited, changeStart: null };

  const changeStart = listOwnDoses(previous, todayDoses).some(isLogged) ? 'tomorrow' : 'today';
  const until = changeStart === 'tomorrow' ? today : addDays(today, -1);
  return {
    medication: { ...edited, pastSchedules: closeHistory(previous, until, fields) },
    changeStart: until < previous.startDate ? null : changeStart,
  };
}

/** Ends `medication` now: logged doses stay, and no unrecorded dose remains from today on. */
export function applyStop(
  medication: Medication,
  todayDoses: readonly Dose[],
  today: LocalDate,
): Medication {
  const yesterday = addDays(today, -1);
  const doses = listOwnDoses(medication, todayDoses);
  if (!doses.some(isLogged) && medication.startDate <= yesterday) {
    return { ...medication, endDate: yesterday };
  }
  if (doses.every(isLogged)) return { ...medication, endDate: today };

  const { weekdays, doseText } = getScheduleOn(medication, today);
  const times = doses.filter((dose) => dose.isScheduled && isLogged(dose)).map(({ time }) => time);
  const lastDay = { until: today, times, weekdays, doseText };
  const pastSchedules = [...closeHistory(medication, yesterday, lastDay), lastDay];
  return { ...medication, endDate: today, pastSchedules };
}

/** True after the end date, and on that date once no dose is left to record. */
export function hasEnded(
  medication: Medication,
  todayDoses: readonly Dose[],
  today: LocalDate,
): boolean {
  const { endDate } = medication;
  if (endDate === null || endDate > today) return false;
  return endDate < today || listOwnDoses(medication, todayDoses).every(isLogged);
}

export function hasChangeFromTomorrow(medication: Medication, today: LocalDate): boolean {
  return !areSchedulesEqual(getScheduleOn(medication, today), medication);
}
