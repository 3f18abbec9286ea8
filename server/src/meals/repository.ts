import type { Queryable } from '../db/database.ts';
import { selectPerKey } from '../db/selectPerKey.ts';
import type { Transaction } from '../db/transaction.ts';
import type { LocalDate, Meal } from '../domain/records.ts';
import { createPage, type Page } from '../http/pagination.ts';
import { selectVersions } from '../records/repository.ts';
import type { StoredRow } from '../records/resourceDefinition.ts';
import type { TimelineQuery } from '../records/schema.ts';
import { getTimelineValues } from '../records/timeline.ts';

const COLUMNS = `id, profile_id AS "profileId", meal_type AS "mealType", eaten_at AS "eatenAt",
  description, water_ml AS "waterMl", updated_at AS "updatedAt"`;

/** Newest first. */
export async function listMeals(
  database: Queryable,
  accountId: string,
  query: TimelineQuery,
): Promise<Page<Meal>> {
  const rows = await database.query<Meal>(
    `SELECT ${COLUMNS} FROM meals
     WHERE account_id = $1 AND profile_id = $2 AND local_date BETWEEN $3 AND $4
       AND eaten_instant >= $5 AND (eaten_instant, id) < ($6, $7)
     ORDER BY eaten_instant DESC, id DESC LIMIT $8`,
    getTimelineValues(accountId, query),
  );
  return createPage(rows, query.limit, ({ eatenAt, id }) => [eatenAt, id]);
}

const LIST_MEAL_TIMES = selectPerKey(
  'unnest($3::date[]) AS key (date)',
  // The instants cover the date at every UTC offset, and bound the index scan.
  `SELECT id, eaten_at AS "eatenAt" FROM meals
   WHERE account_id = $1 AND profile_id = $2 AND local_date = key.date
     AND eaten_instant BETWEEN (key.date - 2)::timestamptz AND (key.date + 3)::timestamptz`,
);

export function listMealTimes(
  database: Queryable,
  accountId: string,
  profileId: string,
  dates: LocalDate[],
): Promise<Pick<Meal, 'id' | 'eatenAt'>[]> {
  return database.query(LIST_MEAL_TIMES, [accountId, profileId, dates]);
}

export const FIND_MEAL_VERSIONS = selectVersions(
  `SELECT ${COLUMNS}, dates, change_sequence AS "changeSequence"
   FROM meals WHERE account_id = $1 AND id = key.id`,
);

export function upsertMealRows(
  transaction: Transaction,
  accountId: string,
  rows: StoredRow<Meal>[],
): void {
  transaction.enqueue(
    `INSERT INTO meals (account_id, id, profile_id, meal_type, eaten_at, eaten_instant, local_date,
       description, water_ml, updated_at, dates, change_sequence)
     SELECT $1, id, "profileId", "mealType", "eatenAt", "eatenAt"::timestamptz, left("eatenAt", 10)::date,
       description, "waterMl", "updatedAt", dates, "changeSequence"
     FROM json_to_recordset($2) AS input (
       id uuid, "profileId" uuid, "mealType" text, "eatenAt" text, description text,
       "waterMl" integer, "updatedAt" text, dates date[], "changeSequence" bigint)
     ON CONFLICT (account_id, id) DO UPDATE SET
       meal_type = excluded.meal_type, eaten_at = excluded.eaten_at,
       eaten_instant = excluded.eaten_instant, local_date = excluded.local_date,
       description = excluded.description, water_ml = excluded.water_ml,
       updated_at = excluded.updated_at, dates = excluded.dates,
       change_sequence = excluded.change_sequence`,
    [accountId, JSON.stringify(rows)],
  );
}

export function deleteMealRow(transaction: Transaction, accountId: string, { id }: Meal): void {
  transaction.enqueue('DELETE FROM meals WHERE account_id = $1 AND id = $2', [accountId, id]);
}
