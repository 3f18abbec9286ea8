import type { z } from 'zod';

import type { FieldIssue } from '../../../server/src/domain/issues';
import type { LocalDate, RecordByResource, Resource } from '../../../server/src/domain/records';

/** A record to save. The store sets `updatedAt`. */
export type Draft<R extends Resource> = Omit<RecordByResource[R], 'updatedAt'>;

/** Deleting one of these is final and removes its children. */
export type ParentResource = 'profiles' | 'medications';

/** Both dates are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Whole days, newest first. */
export interface Page<T> {
  items: T[];
  nextCursor: LocalDate | null;
}

export interface VitalDaySummary {
  date: LocalDate;
  count: number;
  /** The day's steps, the sum of water, or the mean of any other type. */
  value1: number;
  /** The mean diastolic value of a blood pressure. */
  value2: number | null;
  /** The extremes of the records' `value1`. */
  min: number;
  max: number;
}

export interface PointsOverview {
  total: number;
  /** Every date with an award, in ascending order. */
  awardDates: LocalDate[];
}

export interface Rejection {
  httpStatus: number;
  issues: FieldIssue[];
}

export type RecordSyncState =
  { status: 'synced' } | { status: 'pending' } | ({ status: 'rejected' } & Rejection);

export type RejectedRecord = {
  [R in Resource]: {
    resource: R;
    record: RecordByResource[R];
    /** A discard also removes the records that belong to this profile or medication. */
    discardRemovesChildren: boolean;
  } & Rejection;
}[Resource];

export interface DeletedRecord<R extends Resource> {
  resource: R;
  record: RecordByResource[R];
}

/** What recovers a corrupt value: a full pull, or a resend of every record before that pull. */
export type RepairKind = 'pull' | 'resend';

export type Topic = Resource | 'points' | 'documents' | 'queue' | 'repairs';

export interface StoreChange {
  topic: Topic;
  /** `null` for data of the whole account. */
  profileId: string | null;
  /** Set for the topic `documents`. */
  documentName?: string;
}

/** Names a value that stays on this device. */
export interface DocumentKey<T> {
  name: string;
  /** The profile with which the document is erased; `null` keeps it until sign-out. */
  profileId: string | null;
  schema: z.ZodType<T>;
}
