import { isInFuture } from '../../../../server/src/domain/dates';
import type { WriteContext } from '../database/database';
import type { QueueEntry, WriteQueue } from '../database/writeQueue';
import { isParentResource } from '../records/tombstones';
import type { Rejection } from '../types';
import { discardEntry } from './discard';

/** The server's final answer for the version in `entry`. */
export interface PushResult extends Rejection {
  entry: QueueEntry;
}

/** Makes the writes that waited for the server to have `parentId` pending again. */
export function unblockChildren(queue: WriteQueue, parentId: string): void {
  for (const entry of queue.listChildEntries(parentId)) {
    if (entry.state.status === 'blocked')
      queue.setEntry({ ...entry, state: { status: 'pending' } });
  }
}

function wasOnlyPremature({ record, state }: QueueEntry, serverNowMs: number): boolean {
  if (state.status !== 'rejected' || state.issues.length === 0) return false;
  const values: Record<string, unknown> = { ...record };
  return state.issues.every(
    ({ field, code }) => code === 'inFuture' && !isInFuture(String(values[field]), serverNowMs),
  );
}

/** A fast device clock dates records in the future, which the server accepts once it has come. */
export function retryPrematureWrites(queue: WriteQueue, serverNowMs: number): void {
  for (const entry of queue.listEntries()) {
    if (wasOnlyPremature(entry, serverNowMs))
      queue.setEntry({ ...entry, state: { status: 'pending' } });
  }
}

export async function applyPushResults(
  context: WriteContext,
  results: PushResult[],
): Promise<void> {
  const { queue } = context;
  for (const { entry: sentEntry, httpStatus, issues } of results) {
    const entry = queue.getEntry(sentEntry.resource, sentEntry.id);
    if (!entry) continue;
    const isAccepted = httpStatus < 300;
    if (isAccepted && isParentResource(entry.resource)) unblockChildren(queue, entry.id);
    if (entry.editedAt !== sentEntry.editedAt) {
      // The record was edited while the request was in flight; that version has no answer yet.
      if (isAccepted) queue.setEntry({ ...entry, serverRecord: sentEntry.record });
    } else if (isAccepted) {
      queue.removeEntry(entry);
    } else if (entry.record === null) {
      // A refused deletion has no record to mark, so the record returns.
      await discardEntry(context, entry);
    } else if (httpStatus === 404) {
      // Either the next pull brings the parent's deletion, or the parent is sent later.
      queue.setEntry({ ...entry, state: { status: 'blocked' } });
    } else {
      queue.setEntry({ ...entry, state: { status: 'rejected', httpStatus, issues } });
    }
  }
}
