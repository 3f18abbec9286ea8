import type { Transaction } from '../database/transaction';
import { readDeletedParentIds } from './tombstones';

const PROFILE_KEY_PATTERN = /^profile\/([^/]+)\/(?!documents\/)/;
const MONTH_PATTERN = /\/(\d{4}-\d{2})(?:-\d{2})?$/;

interface StoredProfile {
  profileId: string;
  /** Each `YYYY-MM` that one of the profile's keys names. */
  months: Set<string>;
}

/** Finds the profiles by their keys, so it depends on no list or index that can be corrupt. */
export async function listStoredProfiles(transaction: Transaction): Promise<StoredProfile[]> {
  const deletedIds = await readDeletedParentIds(transaction);
  const profiles = new Map<string, StoredProfile>();
  for (const key of await transaction.listKeys()) {
    const profileId = PROFILE_KEY_PATTERN.exec(key)?.[1];
    if (!profileId || deletedIds.has(profileId)) continue;
    const profile = profiles.get(profileId) ?? { profileId, months: new Set() };
    const month = MONTH_PATTERN.exec(key)?.[1];
    if (month) profile.months.add(month);
    profiles.set(profileId, profile);
  }
  return [...profiles.values()];
}
