import type { Database } from '../db/database.ts';
import { getPointEventIdName } from '../domain/ids.ts';
import { createValidationError, HttpError } from '../http/httpError.ts';
import { createProfileNotFoundError, loadProfileLookup } from '../profiles/lookup.ts';
import { findPointEvents, hasPointEvent } from './repository.ts';
import type { PointEvent, PointEventInput } from './schema.ts';

function getKey({ profileId, date, reason }: PointEventInput): string {
  return getPointEventIdName(profileId, date, reason);
}

/** Points follow from records, so a write stores nothing: it only confirms an earned event. */
export async function confirmPointEvents(
  database: Database,
  accountId: string,
  inputs: PointEventInput[],
): Promise<(PointEvent | HttpError)[]> {
  const profiles = await loadProfileLookup(database, accountId, inputs);
  const events = await findPointEvents(database, accountId, inputs);
  const eventsByKey = new Map(events.map((event) => [getKey(event), event]));
  return inputs.map((input) => {
    if (!profiles.has(input.profileId)) return createProfileNotFoundError();
    const event = eventsByKey.get(getKey(input));
    if (!event) {
      const expected = "a reason that the profile's records earn on this date";
      return createValidationError([{ field: 'reason', code: 'invalid', expected }]);
    }
    if ((input.points ?? event.points) === event.points) return event;
    return createValidationError([
      { field: 'points', code: 'invalid', expected: `${event.points}` },
    ]);
  });
}

export async function assertNotEarned(
  database: Database,
  accountId: string,
  id: string,
): Promise<void> {
  if (await hasPointEvent(database, accountId, id)) {
    throw new HttpError(409, 'The event is still earned; delete the record that earns it');
  }
}
