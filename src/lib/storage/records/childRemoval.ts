import type { Resource } from '../../../../server/src/domain/records';
import type { WriteContext } from '../database/database';
import type { Transaction } from '../database/transaction';
import { listIndexedDates } from '../derived/dateIndex';
import { updateDerivedData } from '../derived/derivedData';
import {
  getDoseLogDay,
  getMedicationLogIndex,
  getProfileKeyPrefix,
  PENDING_ERASURES,
} from './partitions';
import { isParentResource } from './tombstones';

async function removeDoseLogs(
  transaction: Transaction,
  profileId: string,
  medicationId: string,
): Promise<void> {
  const dates = await listIndexedDates(transaction, getMedicationLogIndex(profileId, medicationId));
  const partitions = dates.map((date) => getDoseLogDay(profileId, date));
  const edits = (await transaction.readAll(partitions))
    .filter((log) => log.medicationId === medicationId)
    .map((log) => ({ before: log, after: null }));
  for (const partition of partitions) {
    await transaction.update(partition, (logs) =>
      logs.filter((log) => log.medicationId !== medicationId),
    );
  }
  await updateDerivedData(transaction, 'dose-logs', edits);
}

/**
 * Removes the records and queued writes that belong to a removed profile or medication.
 * `profileIds` are the profiles that a medication can belong to.
 */
export async function removeChildren(
  { transaction, queue }: WriteContext,
  resource: Resource,
  id: string,
  profileIds: string[],
): Promise<void> {
  if (!isParentResource(resource)) return;
  for (const entry of queue.listChildEntries(id)) queue.removeEntry(entry);
  if (resource === 'profiles') {
    // A profile has too many keys for one write, so the database erases them after the commit.
    await transaction.update(PENDING_ERASURES, (prefixes) => [
      ...prefixes,
      getProfileKeyPrefix(id),
    ]);
    return;
  }
  for (const profileId of profileIds) await removeDoseLogs(transaction, profileId, id);
}
