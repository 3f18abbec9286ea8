import {
  VITAL_TYPES,
  type LocalDate,
  type RecordByResource,
  type Resource,
} from '../../../../server/src/domain/records';
import type { WriteContext } from '../database/database';
import type { Partition, Transaction } from '../database/transaction';
import type { QueueEntry } from '../database/writeQueue';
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

/** Every record and deletion on this device, parents before their children. */
export async function listResendSources(transaction: Transaction): Promise<ResendSource[]> {
  let sources = [
    ...TOMBSTONE_PARTITIONS.map(createTombstoneSource),
    createRecordSource('profiles', PROFILES),
  ];
  for (const profile of await transaction.read(PROFILES)) {
    sources = sources.concat(await listProfileSources(transaction, profile.id));
  }
  return sources;
}

/** Queues the first of `sources` with their original edit times, and returns the others. */
export async function queueSources(
  { transaction, queue }: WriteContext,
  sources: ResendSource[],
): Promise<ResendSource[]> {
  let writeCount = 0;
  for (const [index, source] of sources.entries()) {
    if (writeCount >= RESEND_BATCH_SIZE) return sources.slice(index);
    for (const write of await source(transaction)) {
      // The pull that follows tells which version the restored server has.
      queue.setEntry({ ...write, serverRecord: null, state: { status: 'pending' } });
      writeCount += 1;
    }
  }
  return [];
}
