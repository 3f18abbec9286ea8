import { compareTimestamps } from '../../../../server/src/domain/dates';
import {
  VITAL_TYPES,
  type LocalDate,
  type RecordByResource,
  type Resource,
} from '../../../../server/src/domain/records';
import type { WriteContext } from '../database/database';
import type { Partition, Transaction } from '../database/transaction';
import type { QueueEntry, WriteQueue } from '../database/writeQueue';
import { listIndexedDates, type DateIndex } from '../derived/dateIndex';
import {
  getCheckList,
  getDoseLogDay,
  getDoseLogIndex,
  getMealDay,
  getMealIndex,
  getMedicationList,
  getVitalDay,
  getVitalIndex,
  PROFILES,
} from '../records/partitions';
import { areRecordsEqual } from '../records/recordEdits';
import { listStoredProfiles } from '../records/storedProfiles';
import { storeVersion } from '../records/storeVersion';
import { TOMBSTONE_PARTITIONS, type Tombstone } from '../records/tombstones';

type StoredWrite = Pick<QueueEntry, 'resource' | 'id' | 'record' | 'editedAt'>;

/** Reads one partition as the writes that would recreate it on the server. */
export type ResendSource = (transaction: Transaction) => Promise<StoredWrite[]>;

// The queue is held in memory, so it receives a large account in parts.
const RESEND_BATCH_SIZE = 500;

function createRecordSource<R extends Resource>(
  resource: R,
  partition: Partition<RecordByResource[R]>,
): ResendSource {
  return async (transaction) =>
    (await transaction.read(partition)).map((record) => ({
      resource,
      id: record.id,
      record,
      editedAt: record.updatedAt,
    }));
}

function createTombstoneSource(partition: Partition<Tombstone>): ResendSource {
  return async (transaction) =>
    (await transaction.read(partition)).map(({ resource, id, deletedAt }) => ({
      resource,
      id,
      record: null,
      editedAt: deletedAt,
    }));
}

async function listProfileSources(
  transaction: Transaction,
  profileId: string,
): Promise<ResendSource[]> {
  const sources = [
    createRecordSource('medications', getMedicationList(profileId)),
    createRecordSource('checks', getCheckList(profileId)),
  ];
  async function addDays<R extends Resource>(
    resource: R,
    index: DateIndex,
    getDay: (date: LocalDate) => Partition<RecordByResource[R]>,
  ): Promise<void> {
    for (const date of await listIndexedDates(transaction, index)) {
      sources.push(createRecordSource(resource, getDay(date)));
    }
  }
  await addDays('dose-logs', getDoseLogIndex(profileId), (date) => getDoseLogDay(profileId, date));
  await addDays('meals', getMealIndex(profileId), (date) => getMealDay(profileId, date));
  for (const type of VITAL_TYPES) {
    const index = getVitalIndex(profileId, type);
    await addDays('vitals', index, (date) => getVitalDay(profileId, type, date));
  }
  return sources;
}

/** The partitions hold only the latest version of a queued record, and a discard can move it. */
function markQueueForResend(queue: WriteQueue): void {
  for (const entry of queue.listEntries()) {
    if (entry.serverVersion && !entry.needsResend) queue.setEntry({ ...entry, needsResend: true });
  }
}

/** Every record and deletion on this device, parents before their children. */
export async function listResendSources({
  transaction,
  queue,
}: WriteContext): Promise<ResendSource[]> {
  markQueueForResend(queue);
  let sources = [
    ...TOMBSTONE_PARTITIONS.map(createTombstoneSource),
    createRecordSource('profiles', PROFILES),
  ];
  for (const { profileId } of await listStoredProfiles(transaction)) {
    sources = sources.concat(await listProfileSources(transaction, profileId));
  }
  return sources;
}

async function queueWrite({ transaction, queue }: WriteContext, write: StoredWrite): Promise<void> {
  const version = { record: write.record, editedAt: write.editedAt };
  const resendFields = { serverVersion: version, needsResend: true };
  const entry = queue.getEntry(write.resource, write.id);
  if (!entry) return queue.setEntry({ ...write, ...resendFields, state: { status: 'pending' } });
  if (areRecordsEqual(entry.record, write.record)) return;
  // An import has left a second copy on another date. The restored server may not know that date,
  // so no pull would remove the older copy.
  const isResent = entry.serverVersion?.editedAt === entry.editedAt;
  if (isResent && compareTimestamps(write.editedAt, entry.editedAt) > 0) {
    queue.setEntry({ ...entry, ...version, ...resendFields });
    await storeVersion(transaction, entry, version, entry.record);
  } else {
    if (!entry.serverVersion) queue.setEntry({ ...entry, ...resendFields });
    await storeVersion(transaction, entry, entry, write.record);
  }
}

/** Queues the first of `sources` with their original edit times, and returns the others. */
export async function queueSources(
  context: WriteContext,
  sources: ResendSource[],
): Promise<ResendSource[]> {
  markQueueForResend(context.queue);
  let writeCount = 0;
  for (const [index, source] of sources.entries()) {
    if (writeCount >= RESEND_BATCH_SIZE) return sources.slice(index);
    const writes = await source(context.transaction);
    for (const write of writes) await queueWrite(context, write);
    writeCount += writes.length;
  }
  return [];
}
