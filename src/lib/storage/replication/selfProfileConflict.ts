import type { RecordByResource, Resource } from '../../../../server/src/domain/records';
import type { WriteContext } from '../database/database';
import type { Transaction } from '../database/transaction';
import type { QueueEntry } from '../database/writeQueue';
import { PROFILES } from '../records/partitions';
import { storeVersion } from '../records/storeVersion';

type AnyRecord = RecordByResource[Resource];

const FAMILY_PROFILE_FIELDS = {
  isSelf: false,
  relation: 'other',
  healthStoreLinked: false,
} as const;

/** Sets `fields` in both versions of `entry`, and makes it pending. The edit times stay. */
async function requeueWithFields(
  { transaction, queue }: WriteContext,
  entry: QueueEntry,
  fields: Partial<AnyRecord>,
): Promise<void> {
  const setFields = (record: AnyRecord | null): AnyRecord | null =>
    record && Object.assign({}, record, fields);
  const { record, serverVersion } = entry;
  const changedEntry: QueueEntry = {
    ...entry,
    record: setFields(record),
    serverVersion: serverVersion && { ...serverVersion, record: setFields(serverVersion.record) },
    state: { status: 'pending' },
  };
  queue.setEntry(changedEntry);
  await storeVersion(transaction, entry, changedEntry, record);
}

/** Another device has created a self profile after a restore that lost the account. */
export function isSelfProfileConflict({ record }: QueueEntry, httpStatus: number): boolean {
  return httpStatus === 409 && record !== null && 'isSelf' in record && record.isSelf;
}

/**
 * Converts a blocked self profile to a family profile, so that the server accepts it and its
 * records. It waits until the server's self profile is pulled, because the app always needs one.
 */
export async function convertSecondSelfProfile(context: WriteContext): Promise<void> {
  const { transaction, queue } = context;
  const selfProfiles = (await transaction.read(PROFILES)).filter(({ isSelf }) => isSelf);
  if (selfProfiles.length < 2) return;
  for (const { id } of selfProfiles) {
    const entry = queue.getEntry('profiles', id);
    if (entry?.state.status !== 'blocked') continue;
    await requeueWithFields(context, entry, FAMILY_PROFILE_FIELDS);
    // If another device converted the profile first, its imported vitals were rejected with 409.
    for (const child of queue.listChildEntries(id)) {
      queue.setEntry({ ...child, state: { status: 'pending' } });
    }
  }
}

/** The server accepts the source `healthStore` only on the self profile. */
export async function isImportedFamilyVital(
  transaction: Transaction,
  { record }: QueueEntry,
): Promise<boolean> {
  if (!record || !('source' in record) || record.source !== 'healthStore') return false;
  const profiles = await transaction.read(PROFILES);
  return profiles.some(({ id, isSelf }) => id === record.profileId && !isSelf);
}

export function convertToManualVital(context: WriteContext, entry: QueueEntry): Promise<void> {
  return requeueWithFields(context, entry, { source: 'manual' });
}
