import type { Queryable } from './db/database.ts';
import type { Logger } from './logger.ts';

const CLEANUP_INTERVAL_MS = 15 * 60_000;

// Separate statements, so that none holds the locks of one table while it waits for another's.
const STATEMENTS = [
  'DELETE FROM sign_in_codes WHERE expires_at <= $1',
  'DELETE FROM sessions WHERE expires_at <= $1',
  'DELETE FROM deleted_accounts WHERE expires_at <= $1',
  'DELETE FROM rate_limits WHERE expires_at <= $1',
  // Requests lock several of these rows at once; never waiting for one rules out a deadlock.
  `DELETE FROM request_counts WHERE account_id IN (
     SELECT account_id FROM request_counts WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED)`,
];

/** Only reclaims storage: every reader ignores an expired row. Safe to run in several processes. */
export async function deleteExpiredRows(database: Queryable): Promise<void> {
  for (const statement of STATEMENTS) await database.query(statement, [new Date()]);
}

/** Runs `deleteExpiredRows` now and at intervals. Returns the function that stops it. */
export function startCleanup(database: Queryable, logger: Logger): () => Promise<void> {
  const runCleanup = (): Promise<void> =>
    deleteExpiredRows(database).catch((error: unknown) =>
      logger.error({ error }, 'Cleanup failed'),
    );
  let currentRun = runCleanup();
  const timer = setInterval(() => {
    currentRun = runCleanup();
  }, CLEANUP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
