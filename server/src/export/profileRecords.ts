import { listChecks } from '../checks/repository.ts';
import type { Queryable } from '../db/database.ts';
import { getLocalDate } from '../domain/dates.ts';
import { getScheduleOn } from '../domain/doses.ts';
import type { Award } from '../domain/points.ts';
import type { CheckResult, DoseLog, Meal, Medication, Profile, Vital } from '../domain/records.ts';
import { listDoseLogs } from '../dose-logs/repository.ts';
import type { Page } from '../http/pagination.ts';
import { listMeals } from '../meals/repository.ts';
import { listProfileMedications } from '../medications/repository.ts';
import { listPointEvents } from '../points/repository.ts';
import { listVitals } from '../vitals/repository.ts';
import { listDoseLogDates } from './repository.ts';

const PAGE_SIZE = 1_000;
const DOSE_DATES_PER_PAGE = 60;

export interface LoggedDose extends DoseLog {
  medication: Medication;
  /** The dose text in effect on the dose's date. */
  doseText: string;
}

/** Each iterable reads from the database only as it is consumed, newest first, and only once. */
export interface ProfileRecords {
  profile: Profile;
  medications: Medication[];
  vitals: AsyncIterable<Vital>;
  doses: AsyncIterable<LoggedDose>;
  meals: AsyncIterable<Meal>;
  checks: AsyncIterable<CheckResult>;
  points: AsyncIterable<Award>;
}

async function* readPages<Item, Key>(
  listPage: (cursor: Key | undefined) => Promise<Page<Item>>,
  getKey: (item: Item) => Key,
): AsyncGenerator<Item> {
  let lastItem: Item | undefined;
  do {
    const { items, nextCursor } = await listPage(lastItem && getKey(lastItem));
    yield* items;
    lastItem = nextCursor === null ? undefined : items.at(-1);
  } while (lastItem);
}

async function* readDoses(
  database: Queryable,
  accountId: string,
  profileId: string,
  medications: Medication[],
): AsyncGenerator<LoggedDose> {
  const medicationById = new Map(medications.map((medication) => [medication.id, medication]));
  const dates = await listDoseLogDates(database, accountId, profileId);
  for (const [index, to] of dates.entries()) {
    if (index % DOSE_DATES_PER_PAGE !== 0) continue;
    const from = dates[index + DOSE_DATES_PER_PAGE - 1] ?? dates.at(-1) ?? to;
    const logs = await listDoseLogs(database, accountId, profileId, from, to);
    for (const log of logs.reverse()) {
      const medication = medicationById.get(log.medicationId);
      if (!medication) throw new Error(`Dose log ${log.id} has no medication in its profile`);
      const { doseText } = getScheduleOn(medication, getLocalDate(log.scheduledAt));
      yield { ...log, medication, doseText };
    }
  }
}

export async function openProfileRecords(
  database: Queryable,
  accountId: string,
  profile: Profile,
): Promise<ProfileRecords> {
  const query = { profileId: profile.id, limit: PAGE_SIZE };
  const medications = await listProfileMedications(database, accountId, profile.id);
  return {
    profile,
    medications,
    vitals: readPages(
      (cursor?: [string, string]) => listVitals(database, accountId, { ...query, cursor }),
      (vital): [string, string] => [vital.measuredAt, vital.id],
    ),
    doses: readDoses(database, accountId, profile.id, medications),
    meals: readPages(
      (cursor?: [string, string]) => listMeals(database, accountId, { ...query, cursor }),
      (meal): [string, string] => [meal.eatenAt, meal.id],
    ),
    checks: readPages(
      (cursor?: [string, string]) => listChecks(database, accountId, { ...query, cursor }),
      (check): [string, string] => [check.takenAt, check.id],
    ),
    points: readPages(
      (cursor?: [string, Award['reason']]) =>
        listPointEvents(database, accountId, { ...query, cursor }),
      (event): [string, Award['reason']] => [event.date, event.reason],
    ),
  };
}
