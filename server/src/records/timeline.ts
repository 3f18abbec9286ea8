import { NIL } from 'uuid';
import { MAX_DATE, MIN_DATE } from '../domain/dates.ts';
import type { TimelineQuery } from './schema.ts';

/**
 * The values of a timeline statement: $1 account, $2 profile, $3 and $4 local dates, $5 earliest
 * instant, $6 and $7 exclusive upper (instant, id), $8 row limit. The instants cover the dates at
 * every UTC offset, and bound the index scan.
 */
export function getTimelineValues(accountId: string, query: TimelineQuery): unknown[] {
  const { profileId, from = MIN_DATE, to = MAX_DATE, cursor, limit } = query;
  const upperBound = cursor ?? [`${to}T24:00:00-15:00`, NIL];
  return [accountId, profileId, from, to, `${from}T00:00:00+15:00`, ...upperBound, limit + 1];
}
