import type {
  LocalDate,
  RecordByResource,
  Resource,
  Timestamp,
} from '../../../../server/src/domain/records';
import type { WriteContext } from '../database/database';
import type { Partition } from '../database/transaction';
import { updateDerivedData } from '../derived/derivedData';
import { removeChildren } from '../records/childRemoval';
import { PROFILES } from '../records/partitions';
import { replaceRecord, type RecordEdit } from '../records/recordEdits';
import { listCandidatePartitions, listParentIds } from '../records/recordLocations';
import { RECORD_SCHEMAS, RESOURCES } from '../records/recordSchemas';
import {
  getTombstonePartition,
  isParentResource,
  readDeletedParentIds,
  setTombstone,
} from '../records/tombstones';
import { unblockChildren } from './pushResults';
import { convertSecondSelfProfile } from './selfProfileConflict';

/** An item of the server's change feed. */
export interface PulledChange {
  resource: Resource;
  id: string;
  /** `null` for a deletion. */
  record: unknown;
  /** `null` for the deletion of a record that the server never stored. */
  profileId: string | null;
  /** Every local date that the record has had. */
  dates: LocalDate[];
  deletedAt: Timestamp | null;
}

interface LocatedChange<R extends Resource> {
  id: string;
  record: RecordByResource[R] | null;
  deletedAt: Timestamp | null;
  profileIds: string[];
  partitions: Partition<RecordByResource[R]>[];
}

function locateChange<R extends Resource>(
  resource: R,
  change: PulledChange,
  allProfileIds: string[],
): LocatedChange<R> {
  const record = change.record === null ? null : RECORD_SCHEMAS[resource].parse(change.record);
  const profileIds = change.profileId === null ? allProfileIds : [change.profileId];
  const partitions = profileIds.flatMap((profileId) =>
    listCandidatePartitions(resource, profileId, change.dates, record),
  );
  return { id: change.id, record, deletedAt: change.deletedAt, profileIds, partitions };
}

async function applyChange<R extends Resource>(
  context: WriteContext,
  resource: R,
  { id, record, deletedAt, profileIds, partitions }: LocatedChange<R>,
): Promise<RecordEdit<RecordByResource[R]>[]> {
  const { transaction, queue } = context;
  const isParent = isParentResource(resource);
  if (isParent && record) unblockChildren(queue, id);

  const entry = queue.getEntry(resource, id);
  const isFinalDeletion = isParent && record === null;
  if (entry && !isFinalDeletion) {
    // The server decides between the two versions when the queued one reaches it.
    const editedAt = record?.updatedAt ?? deletedAt;
    // A version that awaits its resend can be later than the pulled one.
    if (editedAt && !entry.needsResend)
      queue.setEntry({ ...entry, serverVersion: { record, editedAt } });
    // A copy on another date would outlive a discard of the queued version.
    return replaceRecord(transaction, resource, id, entry.record, partitions);
  }
  if (entry) queue.removeEntry(entry);
  if (isFinalDeletion) await removeChildren(context, resource, id, profileIds);
  await setTombstone(transaction, resource, id, deletedAt);
  return replaceRecord(transaction, resource, id, record, partitions);
}

async function applyResourceChanges<R extends Resource>(
  context: WriteContext,
  resource: R,
  changes: PulledChange[],
): Promise<void> {
  const { transaction } = context;
  const deletedIds = await readDeletedParentIds(transaction);
  const allProfileIds = (await transaction.read(PROFILES)).map(({ id }) => id);
  // A missing parent is no reason to skip a record: an edited parent follows its children.
  const liveChanges = changes
    .map((change) => locateChange(resource, change, allProfileIds))
    .filter(({ id, record }) =>
      [id, ...(record ? listParentIds(record) : [])].every((ownId) => !deletedIds.has(ownId)),
    );
  await transaction.prefetch(
    liveChanges.flatMap(({ id, partitions }) => [
      ...partitions,
      getTombstonePartition(resource, id),
    ]),
  );
  const edits: RecordEdit<RecordByResource[R]>[] = [];
  for (const change of liveChanges) edits.push(...(await applyChange(context, resource, change)));
  await updateDerivedData(transaction, resource, edits);
}

export async function applyPulledChanges(
  context: WriteContext,
  changes: PulledChange[],
): Promise<void> {
  for (const resource of RESOURCES) {
    const resourceChanges = changes.filter((change) => change.resource === resource);
    if (resourceChanges.length > 0) await applyResourceChanges(context, resource, resourceChanges);
  }
  await convertSecondSelfProfile(context);
}
