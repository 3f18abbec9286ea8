import type { Queryable } from '../db/database.ts';
import type { LocalDate } from '../domain/records.ts';

/** Makes every later statement of the transaction see one state of the database. Call it first. */
export async function startSnapshot(transaction: Queryable): Promise<void> {
  await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
  // The transaction locks no row and idles while a slow client reads, so the pool's limit is too short.
  await transaction.query("SET LOCAL idle_in_transaction_session_timeout = '5min'");
}

/** The dates that have a dose log, newest first. */
export async function listDoseLogDates(
  database: Queryable,
  accountId: string,
  profileId: string,
): Promise<LocalDate[]> {
  const rows = await database.query<{ date: LocalDate }>(
    `SELECT DISTINCT local_date AS date FROM dose_logs
     WHERE account_id = $1 AND profile_id = $2 ORDER BY date DESC`,
    [accountId, profileId],
  );
  return rows.map(({ date }) => date);
}
