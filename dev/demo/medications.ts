import { addDays, formatTimestamp } from '../../server/src/domain/dates';
import { listScheduledTimes } from '../../server/src/domain/doses';
import { getDoseIdName } from '../../server/src/domain/ids';
import type {
  DoseLog,
  DoseStatus,
  LocalDate,
  LocalTime,
  Medication,
} from '../../server/src/domain/records';
import { createTimestamp, deriveId, drawTimestamp, isPast, type History } from './history';
import type { Person } from './person';

const AS_NEEDED_INTERVAL_DAYS = 11;
const AS_NEEDED_TIME = '14:20';
const NOON = '12:00';

export function createMedications(person: Person, history: History): Medication[] {
  const getDateBefore = (dayCount: number): LocalDate => addDays(history.today, -dayCount);
  return person.medications.map((medication) => {
    const { name, doseText, times, weekdays = null, previousDose, endDaysAgo } = medication;
    return {
      id: history.createId(`medication/${name}`),
      profileId: history.profileId,
      name,
      doseText,
      times,
      weekdays,
      asNeeded: times.length === 0,
      startDate: getDateBefore(medication.startDaysAgo ?? history.dates.length - 1),
      endDate: endDaysAgo === undefined ? null : getDateBefore(endDaysAgo),
      pastSchedules: previousDose
        ? [
            {
              until: getDateBefore(previousDose.untilDaysAgo),
              times,
              weekdays,
              doseText: previousDose.doseText,
            },
          ]
        : [],
      updatedAt: formatTimestamp(history.now),
    };
  });
}

function drawStatus(person: Person, history: History): DoseStatus {
  if (history.drawRandom() >= person.missedDoseRate) return 'taken';
  return history.drawRandom() < 0.5 ? 'skipped' : 'pending';
}

export function createDoseLogs(
  person: Person,
  history: History,
  medications: Medication[],
): Partial<DoseLog>[] {
  const yesterday = addDays(history.today, -1);

  const createLogs = (
    medication: Medication,
    date: LocalDate,
    time: LocalTime,
  ): Partial<DoseLog>[] => {
    const status = medication.asNeeded || date >= yesterday ? 'taken' : drawStatus(person, history);
    const loggedAt = drawTimestamp(history, date, time);
    const isLeftForUser = date === history.today && time >= NOON;
    if (status === 'pending' || isLeftForUser || !isPast(history, loggedAt)) return [];
    const id = deriveId(getDoseIdName(medication.id, date, time));
    return [
      {
        id,
        medicationId: medication.id,
        scheduledAt: createTimestamp(date, time),
        status,
        loggedAt,
      },
    ];
  };

  return history.dates.flatMap((date, dayIndex) =>
    medications.flatMap((medication) => {
      const isUsedAsNeeded = medication.asNeeded && dayIndex % AS_NEEDED_INTERVAL_DAYS === 9;
      const times = isUsedAsNeeded ? [AS_NEEDED_TIME] : listScheduledTimes(medication, date);
      return times.flatMap((time) => createLogs(medication, date, time));
    }),
  );
}
