import { isInFuture } from '../../../../server/src/domain/dates';
import type { WriteContext } from '../database/database';
import type { QueueEntry, RecordVersion, WriteQueue } from '../database/writeQueue';
import { isParentResource } from '../records/tombstones';
import type { Rejection } from '../types';
import { discardEntry } from './discard';
import {
  convertToManualVital,
  isImportedFamilyVital,
  isSelfProfileConflict,
} from './selfProfileConflict';

/** The server's final answer for the version in `entry`. */
export interface PushResult extends Rejection {
  entry: QueueEntry;
}

/** The write to send for `entry`: its latest version, or the one that a restore may have lost. */
export function getSendableWrite(entry: QueueEntry): QueueEntry | null {
  const { state, serverVersion, needsResend } = entry;
  if (state.status === 'pending') return entry;
  const isResend = state.status === 'rejected' && needsResend && serverVersion;
  return isResend ? { ...entry, ...serverVersion } : null;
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

/** A restored server refuses a link code that is newer than its backup; the rest is still valid. */
function removeLinkCode({ record, editedAt }: RecordVersion): RecordVersion | null {
  if (!record || !('isSelf' in record) || record.clinicalLinkCode === null) return null;
  return { record: { ...record, clinicalLinkCode: null }, editedAt };
}

/** `entry` after the server has refused to take its `serverVersion` back. */
function replaceRefusedVersion(entry: QueueEntry): QueueEntry {
  const serverVersion = entry.serverVersion && removeLinkCode(entry.serverVersion);
  return { ...entry, serverVersion, needsResend: serverVersion !== null };
}

/** A later pull or push resolves these refusals, so the user has nothing to correct or discard. */
function isBlockingRefusal(entry: QueueEntry, httpStatus: number): boolean {
  // After a 404, either the next pull brings the parent's deletion, or the parent is sent later.
  return httpStatus === 404 || isSelfProfileConflict(entry, httpStatus);
}

/** `entry` after the answer for the `serverVersion` that was sent in place of a rejected edit. */
function resolveResend(entry: QueueEntry, httpStatus: number): QueueEntry {
  if (httpStatus < 300) return { ...entry, needsResend: false };
  return isBlockingRefusal(entry, httpStatus)
    ? { ...entry, state: { status: 'blocked' } }
    : replaceRefusedVersion(entry);
}

async function applyRefusal(
  context: WriteContext,
  entry: QueueEntry,
  { httpStatus, issues }: Rejection,
): Promise<void> {
  const isResent = entry.needsResend && entry.serverVersion?.editedAt === entry.editedAt;
  const refusedEntry = isResent ? replaceRefusedVersion(entry) : entry;
  if (entry.record === null) {
    // A refused deletion has no record to mark, so the record returns.
    await discardEntry(context, refusedEntry);
  } else if (isBlockingRefusal(entry, httpStatus)) {
    context.queue.setEntry({ ...entry, state: { status: 'blocked' } });
  } else if (await isImportedFamilyVital(context.transaction, entry)) {
    await convertToManualVital(context, entry);
  } else {
    context.queue.setEntry({ ...refusedEntry, state: { status: 'rejected', httpStatus, issues } });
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
    if (sentEntry.state.status === 'rejected') {
      // An edit or a discard during the request has made the entry pending, so it is sent again.
      if (entry.state.status === 'rejected') queue.setEntry(resolveResend(entry, httpStatus));
    } else if (entry.editedAt !== sentEntry.editedAt) {
      // The record was edited while the request was in flight; that version has no answer yet.
      const serverVersion = { record: sentEntry.record, editedAt: sentEntry.editedAt };
      if (isAccepted) queue.setEntry({ ...entry, serverVersion, needsResend: false });
    } else if (isAccepted) {
      queue.removeEntry(entry);
    } else {
      await applyRefusal(context, entry, { httpStatus, issues });
    }
  }
}
