import DataLoader from 'dataloader';
import type { Queryable } from '../db/database.ts';
import { createRateLimitError, HttpError } from '../http/httpError.ts';
import { verifyAccessToken, type Session } from './accessTokens.ts';
import type { Keys } from './keys.ts';
import { countRequests, type Admission } from './requestCountRepository.ts';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Resolves the live session of an `Authorization` header, or rejects with a 401 or a 429. */
export type Authenticator = (authorization: string | undefined) => Promise<Session>;

export function createSessionEndedError(): HttpError {
  return new HttpError(401, 'The session has ended');
}

export function createAuthenticator(
  database: Queryable,
  keys: Keys,
  limitPerMinute: number,
): Authenticator {
  // The requests of one event loop iteration share one statement. Nothing is cached, so a sign-out
  // on any process applies to the next request.
  const admissions = new DataLoader<Session, Admission | undefined>(
    async (sessions) => {
      const rows = await countRequests(database, sessions, limitPerMinute);
      const rowsByIndex = new Map(rows.map((row) => [row.index, row]));
      return sessions.map((_session, index) => rowsByIndex.get(index));
    },
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
  );
  return async (authorization = '') => {
    const token = BEARER_PATTERN.exec(authorization)?.[1];
    const session = token === undefined ? null : await verifyAccessToken(keys, token);
    if (!session) throw new HttpError(401, 'The access token is missing, invalid or expired');
    const admission = await admissions.load(session);
    if (!admission) throw createSessionEndedError();
    if (admission.retryAt) throw createRateLimitError(admission.retryAt);
    return session;
  };
}
