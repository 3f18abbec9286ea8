import { getOnlyRow, type Queryable } from './db/database.ts';
import { createRateLimitError } from './http/httpError.ts';

/** A fixed window that starts with its first event. PostgreSQL holds the count for all processes. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMinutes: number;
}

interface Counter {
  count: number;
  expiresAt: Date;
}

/** Counts one event of `subject`, which is an account id or a keyed hash. */
export async function countEvent(
  database: Queryable,
  limit: RateLimit,
  subject: string,
): Promise<Counter> {
  const rows = await database.query<Counter>(
    `INSERT INTO rate_limits AS counter (subject, name, count, expires_at)
     VALUES ($1, $2, 1, $3::timestamptz + make_interval(mins => $4))
     ON CONFLICT (subject, name) DO UPDATE SET
       count = CASE WHEN counter.expires_at > $3 THEN counter.count + 1 ELSE 1 END,
       expires_at = CASE WHEN counter.expires_at > $3 THEN counter.expires_at ELSE excluded.expires_at END
     RETURNING count, expires_at AS "expiresAt"`,
    [subject, limit.name, new Date(), limit.windowMinutes],
  );
  return getOnlyRow(rows);
}

/** Counts one event, and throws a 429 if it exceeds `limit`. */
export async function consumeLimit(
  database: Queryable,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const { count, expiresAt } = await countEvent(database, limit, subject);
  if (count > limit.maxCount) throw createRateLimitError(expiresAt);
}

export async function refundLimit(
  database: Queryable,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await database.query(
    'UPDATE rate_limits SET count = count - 1 WHERE subject = $1 AND name = $2 AND count > 0',
    [subject, limit.name],
  );
}

/** Throws a 429 if the events counted so far have reached `limit`. */
export async function assertBelowLimit(
  database: Queryable,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const [exhausted] = await database.query<Pick<Counter, 'expiresAt'>>(
    `SELECT expires_at AS "expiresAt" FROM rate_limits
     WHERE subject = $1 AND name = $2 AND count >= $3 AND expires_at > $4`,
    [subject, limit.name, limit.maxCount, new Date()],
  );
  if (exhausted) throw createRateLimitError(exhausted.expiresAt);
}

export async function deleteCounters(database: Queryable, subjects: string[]): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE subject = ANY($1)', [subjects]);
}
