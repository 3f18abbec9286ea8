import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { isInFuture } from '../../server/src/domain/dates';
import type { Resource } from '../../server/src/domain/records';
import { listParentIds } from '../../src/lib/storage/records/recordLocations';
import { RECORD_SCHEMAS } from '../../src/lib/storage/records/recordSchemas';
import { isParentResource } from '../../src/lib/storage/records/tombstones';
import type { AnyRecord } from '../api/account';
import type { Acknowledgement } from './simulatedDevice';
import type { Change } from './snapshots';

interface Write {
  deviceIndex: number;
  resource: Resource;
  /** The saved record, or the one that was deleted. */
  record: AnyRecord;
  isDeletion: boolean;
  editedAt: string;
}

interface RecordedWrite extends Write {
  /** `editedAt` is so far ahead that the server replaces it with the time of arrival. */
  isClamped: boolean;
  /** A stored version that is older than this has lost the write. */
  minStoredMs: number;
  /** The user has withdrawn it before it was certain to be sent. */
  isWithdrawn: boolean;
  /** A device has stored the server's acceptance, so no withdrawal excuses a loss. */
  isAcknowledged: boolean;
}

function isSourceOf(write: RecordedWrite, change: Change, storedAt: string): boolean {
  if (!write.isClamped && write.editedAt !== storedAt) return false;
  if (change.record === null || write.isDeletion) return change.record === null && write.isDeletion;
  const stored = RECORD_SCHEMAS[change.resource].parse(change.record);
  return isDeepStrictEqual({ ...write.record, updatedAt: storedAt }, stored);
}

/** Every valid write that a store has confirmed to its caller. It knows no queue and no feed. */
export class WriteHistory {
  private readonly writes: RecordedWrite[] = [];

  addWrite(write: Write): void {
    // Saving an unchanged record returns the earlier write.
    const isRepeated = this.writes.some(
      (earlier) =>
        earlier.editedAt === write.editedAt && isDeepStrictEqual(earlier.record, write.record),
    );
    if (isRepeated) return;
    const nowMs = Date.now();
    const isClamped = isInFuture(write.editedAt, nowMs);
    const minStoredMs = isClamped ? nowMs : Date.parse(write.editedAt);
    for (const earlier of isClamped ? this.writes : []) {
      // The write can replace one in the queue whose time is later than the time of arrival.
      if (earlier.deviceIndex === write.deviceIndex && earlier.record.id === write.record.id) {
        earlier.minStoredMs = Math.min(earlier.minStoredMs, nowMs);
      }
    }
    this.writes.push({
      ...write,
      isClamped,
      minStoredMs,
      isWithdrawn: false,
      isAcknowledged: false,
    });
  }

  acknowledgeWrites(acknowledgements: Acknowledgement[]): void {
    for (const write of this.writes) {
      write.isAcknowledged ||= acknowledgements.some(
        ({ id, editedAt }) => id === write.record.id && editedAt === write.editedAt,
      );
    }
  }

  /** Excuses a device's unacknowledged writes of the record `id` and of its children. */
  withdrawWrites(deviceIndex: number, id: string): void {
    for (const write of this.writes) {
      const isMatch = [write.record.id, ...listParentIds(write.record)].includes(id);
      if (isMatch && write.deviceIndex === deviceIndex) write.isWithdrawn = true;
    }
  }

  listVersions(resource: Resource): AnyRecord[] {
    return this.writes.filter((write) => write.resource === resource).map(({ record }) => record);
  }

  /** Each write is on the server, or is beaten by a later write or by a final deletion. */
  assertNothingLost(changes: Change[]): void {
    const changesById = new Map(changes.map((change) => [change.id, change]));
    for (const write of this.writes.filter((item) => item.isAcknowledged || !item.isWithdrawn)) {
      const change = changesById.get(write.record.id);
      const details = JSON.stringify({ write, change });
      if (listParentIds(write.record).some((id) => !changesById.get(id)?.record)) {
        assert.ok(!change?.record, `A record has outlived its parent: ${details}`);
      } else if (isParentResource(write.resource) && (write.isDeletion || change?.deletedAt)) {
        assert.equal(change?.record, null, `A final deletion was undone: ${details}`);
      } else {
        const storedMs = Date.parse(change?.record?.updatedAt ?? change?.deletedAt ?? '');
        assert.ok(storedMs >= write.minStoredMs, `A write was lost: ${details}`);
      }
    }
  }

  /** Each version on the server is one that a device wrote. */
  assertNothingInvented(changes: Change[]): void {
    for (const change of changes) {
      const storedAt = change.record?.updatedAt ?? change.deletedAt ?? '';
      const hasSource = this.writes.some(
        (write) => write.record.id === change.id && isSourceOf(write, change, storedAt),
      );
      assert.ok(hasSource, `No device wrote this version: ${JSON.stringify(change)}`);
    }
  }
}
