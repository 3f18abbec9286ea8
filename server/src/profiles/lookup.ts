import { listUnique } from '../collections.ts';
import type { Queryable } from '../db/database.ts';
import { HttpError } from '../http/httpError.ts';
import { findProfileKinds } from './repository.ts';

interface ProfileLookup {
  /** False if the profile is absent, deleted or another account's. */
  has(profileId: string): boolean;
  /** Throws a 404 unless `has(profileId)`. */
  assertExists(profileId: string): void;
  isSelf(profileId: string): boolean;
}

export function createProfileNotFoundError(): HttpError {
  return new HttpError(404, 'No profile has this profileId');
}

/** Reads every profile that `references` name with one statement. */
export async function loadProfileLookup(
  database: Queryable,
  accountId: string,
  references: readonly { profileId: string }[],
): Promise<ProfileLookup> {
  const ids = listUnique(references.map(({ profileId }) => profileId));
  const profiles = ids.length > 0 ? await findProfileKinds(database, accountId, ids) : [];
  const isSelfById = new Map(profiles.map(({ id, isSelf }) => [id, isSelf]));
  return {
    has: (profileId) => isSelfById.has(profileId),
    assertExists(profileId) {
      if (!isSelfById.has(profileId)) throw createProfileNotFoundError();
    },
    isSelf: (profileId) => isSelfById.get(profileId) === true,
  };
}
