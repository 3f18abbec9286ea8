import { z } from 'zod';

import { ISSUE_CODES } from '../../../../server/src/domain/issues';
import type { RecordByResource, Resource, Timestamp } from '../../../../server/src/domain/records';
import { listParentIds } from '../records/recordLocations';
import { RECORD_SCHEMAS, RESOURCES } from '../records/recordSchemas';
import type { Rejection } from '../types';
import type { Partition, Transaction } from './transaction';

const PARTITION_COUNT = 32;
// Consecutive entries share a partition, so that a batch rewrites few of them.
const SEGMENT_LENGTH = 100;

/** `blocked`: the server lacks the record's profile or medication, or has another self profile. */
export type EntryState = { status: 'pending' | 'blocked' } | ({ status: 'rejected' } & Rejection);

export interface RecordVersion<R extends Resource = Resource> {
  /** `null` for a deletion. */
  record: RecordByResource[R] | null;
  /** The record's `updatedAt` or the time of deletion. It identifies the version. */
  editedAt: Timestamp;
}

/** The latest unsent version of one record. */
export interface QueueEntry<R extends Resource = Resource> extends RecordVersion<R> {
  sequence: number;
  resource: R;
  id: string;
  /** The last version that the server acknowledged, which a discard restores. */
  serverVersion: RecordVersion<R> | null;
  /** The server may have lost `serverVersion`, which is sent if the latest version is rejected. */
  needsResend: boolean;
  state: EntryState;
}

export type QueueEntries = ReadonlyMap<string, QueueEntry>;

const issueSchema = z.object({
  field: z.string(),
  code: z.enum(ISSUE_CODES),
  min: z.number().optional(),
  max: z.number().optional(),
});

const stateSchema = z.union([
  z.object({ status: z.enum(['pending', 'blocked']) }),
  z.object({ status: z.literal('rejected'), httpStatus: z.number(), issues: z.array(issueSchema) }),
]);

const entrySchema: z.ZodType<QueueEntry> = z.union(
  RESOURCES.map((resource) => {
    const versionFields = { record: RECORD_SCHEMAS[resource].nullable(), editedAt: z.string() };
    return z.object({
      sequence: z.number().int().nonnegative(),
      resource: z.literal(resource),
      id: z.string(),
      ...versionFields,
      serverVersion: z.object(versionFields).nullable(),
      needsResend: z.boolean(),
      state: stateSchema,
    });
  }),
);

function getPartition(partitionIndex: number): Partition<QueueEntry> {
  const change = { topic: 'queue', profileId: null } as const;
  // A record whose entry is lost looks synced, so only a resend of every record sends it.
  return { key: `queue/${partitionIndex}`, itemSchema: entrySchema, change, repairKind: 'resend' };
}

function getPartitionIndex({ sequence }: QueueEntry): number {
  return Math.floor(sequence / SEGMENT_LENGTH) % PARTITION_COUNT;
}

export function getEntryKey(resource: Resource, id: string): string {
  return `${resource}/${id}`;
}

/** The map iterates in order of `sequence`. */
export async function readQueueEntries(transaction: Transaction): Promise<QueueEntries> {
  const partitions = Array.from({ length: PARTITION_COUNT }, (_, index) => getPartition(index));
  const entries = await transaction.readAll(partitions);
  entries.sort((left, right) => left.sequence - right.sequence);
  return new Map(entries.map((entry) => [getEntryKey(entry.resource, entry.id), entry]));
}

/** One transaction's copy of the queue. */
export class WriteQueue {
  private readonly entries: Map<string, QueueEntry>;
  private readonly changedPartitionIndexes = new Set<number>();
  private nextSequence: number;

  constructor(committedEntries: QueueEntries) {
    this.entries = new Map(committedEntries);
    this.nextSequence = (this.listEntries().pop()?.sequence ?? -1) + 1;
  }

  listEntries(): QueueEntry[] {
    return [...this.entries.values()];
  }

  /** The entries of the records that belong to the profile or medication `parentId`. */
  listChildEntries(parentId: string): QueueEntry[] {
    return this.listEntries().filter((entry) => {
      const record = entry.record ?? entry.serverVersion?.record;
      return record && listParentIds(record).includes(parentId);
    });
  }

  getEntry<R extends Resource>(resource: R, id: string): QueueEntry<R> | null {
    return (this.entries.get(getEntryKey(resource, id)) as QueueEntry<R> | undefined) ?? null;
  }

  /** A replaced entry keeps its position, so that a parent is always sent before its children. */
  setEntry(fields: Omit<QueueEntry, 'sequence'>): void {
    const sequence = this.getEntry(fields.resource, fields.id)?.sequence ?? this.nextSequence++;
    const entry = { ...fields, sequence };
    this.entries.set(getEntryKey(entry.resource, entry.id), entry);
    this.changedPartitionIndexes.add(getPartitionIndex(entry));
  }

  removeEntry(entry: QueueEntry): void {
    this.entries.delete(getEntryKey(entry.resource, entry.id));
    this.changedPartitionIndexes.add(getPartitionIndex(entry));
  }

  /** Adds the changes to `transaction`, and returns the entries that its commit stores. */
  async flush(transaction: Transaction): Promise<QueueEntries> {
    for (const index of this.changedPartitionIndexes) {
      await transaction.update(getPartition(index), () =>
        this.listEntries().filter((entry) => getPartitionIndex(entry) === index),
      );
    }
    return this.entries;
  }
}
