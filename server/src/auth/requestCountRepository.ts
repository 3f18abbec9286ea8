import type { Queryable } from '../db/database.ts';
import { selectPerKey } from '../db/selectPerKey.ts';
import type { Session } from './accessTokens.ts';

export interface Admission {
  /** The request's position in `sessions`. */
  index: number;
  /** The end of the account's current minute if the request exceeds the limit, otherwise `null`. */
  retryAt: Date | null;
}

const SELECT_LIVE_REQUESTS = selectPerKey(
  'unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS key (account_id, session_id, number)',
  `SELECT account_id, key.number FROM sessions
   WHERE account_id = key.account_id AND id = key.session_id`,
);

// Counters are locked in order of account, so that concurrent statements cannot deadlock.
const COUNT_REQUESTS = `
  WITH request AS (${SELECT_LIVE_REQUESTS}), total AS (
    INSERT INTO request_counts AS counter (account_id, count, expires_at)
    SELECT account_id, count(*), $3::timestamptz + interval '1 minute'
    FROM request GROUP BY account_id ORDER BY account_id
    ON CONFLICT (account_id) DO UPDATE SET
      count = excluded.count + CASE WHEN counter.expires_at > $3 THEN counter.count ELSE 0 END,
      expires_at = CASE WHEN counter.expires_at > $3 THEN counter.expires_at ELSE excluded.expires_at END
    RETURNING *
  )
  SELECT number - 1 AS index,
    CASE WHEN count - row_number() OVER (PARTITION BY account_id ORDER BY number DESC) >= $4
      THEN expires_at END AS "retryAt"
  FROM request JOIN total USING (account_id)`;

/**
 * Counts one request per element of `sessions` against its account's current minute. A request
 * whose session no longer exists is neither counted nor returned.
 */
export function countRequests(
  database: Queryable,
  sessions: readonly Session[],
  limitPerMinute: number,
): Promise<Admission[]> {
  return database.query(COUNT_REQUESTS, [
    sessions.map(({ accountId }) => accountId),
    sessions.map(({ sessionId }) => sessionId),
    new Date(),
    limitPerMinute,
  ]);
}

export async function deleteRequestCount(database: Queryable, accountId: string): Promise<void> {
  await database.query('DELETE FROM request_counts WHERE account_id = $1', [accountId]);
}
