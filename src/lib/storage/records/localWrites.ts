import type { RecordByResource, Resource, Timestamp } from '../../../../server/src/domain/records';
import type { WriteContext } from '../database/database';
import type { Partition } from '../database/transaction';
import type { QueueEntry, RecordVersion } from '../database/writeQueue';
import { updateDerivedData } from '../derived/derivedData';
import { StoreError } from '../errors';
import type { Draft } from '../types';
import { removeChildren } from './childRemoval';
import { areRecordsEqual, findRecord, replaceRecord, type RecordEdit } from './recordEdits';
import {
  getProfileId,
  getRecordPartition,
  listParentIds,
  searchPartitions,
} from './recordLocations';
import { RECORD_SCHEMAS } from './recordSchemas';
import {
  findTombstone,
  getTombstonePartition,
  readDeletedParentIds,
  setTombstone,
  type Tombstone,
} from './tombstones';

export interface RecordSave<R extends Resource> {
  draft: Draft<R>;
  /** The version that the user edited, which can be on another date. */
  previous: RecordByResource[R] | null;
}

interface SaveResult<R extends Resource> {
  record: RecordByResource[R];
  isChanged: boolean;
}

interface LocalState<R extends Resource> {
  partitions: Partition<RecordByResource[R]>[];
  current: RecordByResource[R] | null;
  entry: QueueEntry<R> | null;
  tombstone: Tombstone | null;
  /** `nowMs`, or 1 ms after the latest known version if that is later. */
  editedAt: Timestamp;
}

async function readLocalState<R extends Resource>(
  { transaction, queue }: WriteContext,
  resource: R,
  record: RecordByResource[R],
  previous: RecordByResource[R] | null,
  nowMs: number,
): Promise<LocalState<R>> {
  const entry = queue.getEntry(resource, record.id);
  const partitions = [record, previous, entry?.record].flatMap((version) =>
    version ? [getRecordPartition(resource, version)] : [],
  );
  const tombstone = await findTombstone(transaction, resource, record.id);
  if (previous && !tombstone && !(await findRecord(transaction, record.id, partitions))) {
    // A pull has moved the record to another date since the user opened `previous`.
    partitions.push(...(await searchPartitions(transaction, resource, record)));
  }
  const current = await findRecord(transaction, record.id, partitions);
  const laterTimesMs = [current?.updatedAt, previous?.updatedAt, tombstone?.deletedAt].flatMap(
    (timestamp) => (timestamp ? [Date.parse(timestamp) + 1] : []),
  );
  const editedAt = new Date(Math.max(nowMs, ...laterTimesMs)).toISOString();
  return { partitions, current, entry, tombstone, editedAt };
}

/** The version that the server has acknowledged, for a write that has made `edits`. */
function findServerVersion<R extends Resource>(
  { entry, tombstone }: LocalState<R>,
  edits: RecordEdit<RecordByResource[R]>[],
): RecordVersion<R> | null {
  if (entry?.serverVersion) return entry.serverVersion;
  if (tombstone && !entry) return { record: null, editedAt: tombstone.deletedAt };
  // A replaced copy that is not the queued one came from the server. It can exist beside a queued
  // one, because an import looks for an id only on the date of the new version.
  const record = edits
    .map(({ before }) => before)
    .find((copy) => copy !== null && !areRecordsEqual(copy, entry?.record ?? null));
  return record ? { record, editedAt: record.updatedAt } : null;
}

/** Stores and queues `record`, or the deletion of `id` if `record` is `null`. */
async function writeVersion<R extends Resource>(
  { transaction, queue }: WriteContext,
  resource: R,
  id: string,
  record: RecordByResource[R] | null,
  localState: LocalState<R>,
): Promise<RecordEdit<RecordByResource[R]>[]> {
  const { partitions, entry, editedAt } = localState;
  const edits = await replaceRecord(transaction, resource, id, record, partitions);
  queue.setEntry({
    resource,
    id,
    record,
    editedAt,
    serverVersion: findServerVersion(localState, edits),
    needsResend: entry?.needsResend ?? false,
    state: { status: 'pending' },
  });
  await setTombstone(transaction, resource, id, record ? null : editedAt);
  return edits;
}

function prefetchRecords<R extends Resource>(
  { transaction }: WriteContext,
  resource: R,
  records: RecordByResource[R][],
): Promise<void> {
  return transaction.prefetch(
    records.flatMap((record) => [
      getRecordPartition(resource, record),
      getTombstonePartition(resource, record.id),
    ]),
  );
}

export async function saveRecords<R extends Resource>(
  context: WriteContext,
  resource: R,
  saves: RecordSave<R>[],
  nowMs: number,
): Promise<SaveResult<R>[]> {
  const candidates = saves.map(({ draft, previous }) => ({
    candidate: RECORD_SCHEMAS[resource].parse({ ...draft, updatedAt: '' }),
    previous,
  }));
  await prefetchRecords(
    context,
    resource,
    candidates.map(({ candidate }) => candidate),
  );
  const deletedIds = await readDeletedParentIds(context.transaction);
  const results: SaveResult<R>[] = [];
  const edits: RecordEdit<RecordByResource[R]>[] = [];
  for (const { candidate, previous } of candidates) {
    const deletedId = [candidate.id, ...listParentIds(candidate)].find((id) => deletedIds.has(id));
    if (deletedId) {
      throw new StoreError('parentDeleted', `Cannot save to ${resource}: ${deletedId} is deleted`);
    }
    const state = await readLocalState(context, resource, candidate, previous, nowMs);
    const { current, entry, editedAt } = state;
    const isSame = current && areRecordsEqual({ ...current, updatedAt: '' }, candidate);
    // Saving a rejected record unchanged is how the user retries it.
    if (isSame && entry?.state.status !== 'rejected') {
      results.push({ record: current, isChanged: false });
    } else {
      const record = { ...candidate, updatedAt: editedAt };
      edits.push(...(await writeVersion(context, resource, record.id, record, state)));
      results.push({ record, isChanged: true });
    }
  }
  await updateDerivedData(context.transaction, resource, edits);
  return results;
}

export async function deleteRecords<R extends Resource>(
  context: WriteContext,
  resource: R,
  records: RecordByResource[R][],
  nowMs: number,
): Promise<void> {
  await prefetchRecords(context, resource, records);
  const edits: RecordEdit<RecordByResource[R]>[] = [];
  for (const record of records) {
    if ('isSelf' in record && record.isSelf) throw new Error('The self profile cannot be deleted');
    const state = await readLocalState(context, resource, record, record, nowMs);
    edits.push(...(await writeVersion(context, resource, record.id, null, state)));
    await removeChildren(context, resource, record.id, [getProfileId(record)]);
  }
  await updateDerivedData(context.transaction, resource, edits);
}
