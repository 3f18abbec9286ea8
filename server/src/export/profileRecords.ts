import type { z } from 'zod';
import { createBatches } from '../batches.ts';
import { listChecks } from '../checks/repository.ts';
import type { Queryable } from '../db/database.ts';
import { getLocalDate, MAX_DATE, MIN_DATE } from '../domain/dates.ts';
import { getScheduleOn } from '../domain/doses.ts';
import type { Award } from '../domain/points.ts';
import type { CheckResult, DoseLog, Meal, Medication, Profile, Vital } from '../domain/records.ts';
import { listDoseLogs } from '../dose-logs/repository.ts';
import type { Page } from '../http/pagination.ts';
import { listMeals } from '../meals/repository.ts';
import { listProfileMedications } from '../medications/repository.ts';
import { listPointEvents } from '../points/repository.ts';
import { pointQuerySchema } from '../points/schema.ts';
import { timelineQuerySchema } from '../records/schema.ts';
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
  cursorSchema: z.ZodType<Key | undefined>,
  listPage: (cursor: Key | undefined) => Promise<Page<Item>>,
): AsyncGenerator<Item> {
  let cursor: Key | undefined;
  do {
    const { items, nextCursor } = await listPage(cursor);
    yield* items;
    cursor = cursorSchema.parse(nextCursor ?? undefined);
  } while (cursor !== undefined);
}

async function* readDoses(
  database: Queryable,
  accountId: string,
  profileId: string,
  medications: Medication[],
): AsyncGenerator<LoggedDose> {
  const medicationById = new Map(medications.map((medication) => [medication.id, medication]));
  const dates = await listDoseLogDates(database, accountId, profileId);
  for await (const pageDates of createBatches(dates, DOSE_DATES_PER_PAGE)) {
    const [from, to] = [pageDates.at(-1) ?? MIN_DATE, pageDates.at(0) ?? MAX_DATE];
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
  const timelineCursorSchema = timelineQuerySchema.shape.cursor;
  const query = { profileId: profile.id, limit: PAGE_SIZE };
  const medications = await listProfileMedications(database, accountId, profile.id);
  return {
    profile,
    medications,
    vitals: readPages(timelineCursorSchema, (cursor) =>
      listVitals(database, accountId, { ...query, cursor }),
    ),
    doses: readDoses(database, accountId, profile.id, medications),
    meals: readPages(timelineCursorSchema, (cursor) =>
      listMeals(database, accountId, { ...query, cursor }),
    ),
    checks: readPages(timelineCursorSchema, (cursor) =>
      listChecks(database, accountId, { ...query, cursor }),
    ),
    points: readPages(pointQuerySchema.shape.cursor, (cursor) =>
      listPointEvents(database, accountId, { ...query, cursor }),
    ),
  };
}
