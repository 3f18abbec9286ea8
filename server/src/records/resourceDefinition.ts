import type { Transaction } from '../db/transaction.ts';
import type { LocalDate, Resource, Timestamp } from '../domain/records.ts';

export interface RecordInput {
  id?: string;
  updatedAt?: Timestamp | null;
}

export interface SyncedRecord {
  id: string;
  updatedAt: Timestamp;
}

/** The columns that the change feed needs beside the record's own. */
export interface FeedColumns {
  /** Every local date that the record has had. */
  dates: LocalDate[];
  changeSequence: number;
}

export type StoredRow<R> = R & FeedColumns;

/** A record before and after a transaction; `null` where it did not exist. */
export interface RecordChange<R> {
  before: R | null;
  after: R | null;
}

/** One transaction's request: `inputs` to write, or none and the id to delete. */
export interface WriteScope<Input> {
  transaction: Transaction;
  accountId: string;
  ids: string[];
  inputs: (Input & { id: string })[];
}

/** The rules of one transaction. The first two refuse a write by throwing an `HttpError`. */
export interface WriteRules<Input, R> {
  /** Resolves references and fills in defaults. `stored` is the current record with the same id. */
  createRecord(input: Input, version: SyncedRecord, stored: R | null): R;
  /** Runs only for a write that wins, and reserves its unique values for the rest of the batch. */
  acceptRecord?(record: R, stored: R | null): void | Promise<void>;
  /** Runs after the statements that store `changes` have been issued. */
  updatePoints?(profileId: string, changes: RecordChange<R>[]): void | Promise<void>;
}

/** What the change feed needs to read one resource. */
export interface EntrySource<R extends SyncedRecord> {
  name: Resource;
  getProfileId(record: R): string;
  /** The result of `selectVersions`. */
  findVersionsSql: string;
}

/** What the shared write path needs to know about one resource. */
export interface ResourceDefinition<
  Input extends RecordInput,
  R extends SyncedRecord,
> extends EntrySource<R> {
  /** A write that changes one of these is a 409. */
  immutableFields: readonly (keyof R & string)[];
  /** True if a deletion wins over every write, whatever the edit times. */
  isDeletionFinal: boolean;
  getDate?(record: R): LocalDate;
  upsertRows(transaction: Transaction, accountId: string, rows: StoredRow<R>[]): void;
  deleteRecord(transaction: Transaction, accountId: string, record: R): void;
  /** Reads everything that the rules need, in the round trip that takes the lock. */
  loadWriteRules(scope: WriteScope<Input>): Promise<WriteRules<Input, R>>;
}

/** The records on either side of `changes`. */
export function listChangedRecords<R>(changes: readonly RecordChange<R>[]): R[] {
  return changes
    .flatMap(({ before, after }) => [before, after])
    .filter((record) => record !== null);
}
