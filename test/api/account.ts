import { v4 as createUuid } from 'uuid';

import { compareTimestamps, getLocalDate } from '../../server/src/domain/dates';
import type {
  LocalDate,
  RecordByResource,
  Resource,
  Timestamp,
} from '../../server/src/domain/records';
import { getProfileId, listParentIds } from '../../src/lib/storage/records/recordLocations';
import { isParentResource } from '../../src/lib/storage/records/tombstones';

export type AnyRecord = RecordByResource[Resource];

/** A record or a tombstone, in the shape of the change feed. */
interface Row {
  resource: Resource;
  id: string;
  record: AnyRecord | null;
  profileId: string | null;
  dates: LocalDate[];
  deletedAt: Timestamp | null;
  sequence: number;
}

function getRecordDate(record: AnyRecord): LocalDate | null {
  if ('measuredAt' in record) return getLocalDate(record.measuredAt);
  if ('scheduledAt' in record) return getLocalDate(record.scheduledAt);
  if ('eatenAt' in record) return getLocalDate(record.eatenAt);
  return 'takenAt' in record ? getLocalDate(record.takenAt) : null;
}

/** One account's rows, with last write wins and a change sequence. */
export class Account {
  readonly id = createUuid();
  private readonly rows = new Map<string, Row>();
  private lastSequence = 0;

  findRecord(id: string): AnyRecord | null {
    return this.rows.get(id)?.record ?? null;
  }

  listRecords<R extends Resource>(resource: R): RecordByResource[R][] {
    return [...this.rows.values()].flatMap((row) =>
      row.resource === resource && row.record ? [row.record as RecordByResource[R]] : [],
    );
  }

  listRowsAfter(sequence: number): Row[] {
    return [...this.rows.values()]
      .filter((row) => row.sequence > sequence)
      .sort((left, right) => left.sequence - right.sequence);
  }

  /** Returns the stored record, which is another one or `null` if `record` lost. */
  putRecord(resource: Resource, record: AnyRecord): AnyRecord | null {
    const row = this.advanceRow(resource, record.id);
    const date = getRecordDate(record);
    row.profileId = getProfileId(record);
    if (date && !row.dates.includes(date)) row.dates = [...row.dates, date];
    const isFinallyDeleted = isParentResource(resource) && row.deletedAt !== null;
    if (!isFinallyDeleted && !this.isNewerThan(row, record.updatedAt)) {
      Object.assign(row, { record, deletedAt: null });
    }
    return row.record;
  }

  deleteRecord(resource: Resource, id: string, deletedAt: Timestamp): void {
    const row = this.advanceRow(resource, id);
    if (!isParentResource(resource) && this.isNewerThan(row, deletedAt)) return;
    Object.assign(row, { record: null, deletedAt });
    for (const { record } of this.rows.values()) {
      if (record && listParentIds(record).includes(id)) this.rows.delete(record.id);
    }
  }

  private isNewerThan(row: Row, editedAt: Timestamp): boolean {
    const storedAt = row.record?.updatedAt ?? row.deletedAt;
    return storedAt !== null && compareTimestamps(storedAt, editedAt) > 0;
  }

  private advanceRow(resource: Resource, id: string): Row {
    const emptyRow = { resource, id, record: null, profileId: null, dates: [], deletedAt: null };
    const row = { ...(this.rows.get(id) ?? emptyRow), sequence: ++this.lastSequence };
    this.rows.set(id, row);
    return row;
  }
}
