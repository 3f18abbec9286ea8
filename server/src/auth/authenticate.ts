import type { Dependencies } from '../dependencies.ts';
import { createRateLimitError, HttpError } from '../http/httpError.ts';
import type { Session } from './accessTokens.ts';
import { countSessionRequest } from './sessionRepository.ts';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

export function createSessionEndedError(): HttpError {
  return new HttpError(401, 'The session has ended');
}

/** Returns the live session of an `Authorization` header, or throws a 401 or a 429. */
export async function authenticate(
  { config, database, verifyAccessToken }: Dependencies,
  authorization = '',
): Promise<Session> {
  const token = BEARER_PATTERN.exec(authorization)?.[1];
  const session = token === undefined ? null : await verifyAccessToken(token);
  if (!session) throw new HttpError(401, 'The access token is missing, invalid or expired');
  const counter = await countSessionRequest(database, session);
  if (!counter) throw createSessionEndedError();
  if (counter.count > config.rateLimitPerMinute) throw createRateLimitError(counter.expiresAt);
  return session;
}
