import { z } from 'zod';

import { checkSession, deleteAccount } from '../../api/auth';
import type { Clock } from '../../platform/services';
import type { DocumentKey } from '../storage/types';
import type { Session } from './session';

/** The time of a request to delete the account, while its outcome is unknown. */
const REQUESTED_AT_KEY: DocumentKey<number> = {
  name: 'deletion-requested-at-ms',
  profileId: null,
  schema: z.number(),
};

// The server can still be deleting after the client's timeout.
const MAX_DELETION_DURATION_MS = 10 * 60_000;

/** Remembers the request, because after a lost response a deletion looks like an expiry. */
export async function requestDeletion({ client, store }: Session, clock: Clock): Promise<void> {
  // A session that had already ended must expire, and not look like a completed deletion.
  await checkSession(client);
  // A full disk must not prevent the deletion.
  await store.writeDocument(REQUESTED_AT_KEY, clock.getTime().getTime()).catch(() => undefined);
  await deleteAccount(client);
}

export async function isDeletionRequested({ store }: Session): Promise<boolean> {
  return (await store.readDocument(REQUESTED_AT_KEY)) !== null;
}

/** Forgets the request once a later sync shows that the account still exists. */
export function watchDeletionRequest({ store, sync }: Session): void {
  let checkedSyncTime: Date | null = null;

  async function forgetIfFailed(syncTime: Date): Promise<void> {
    const requestedAtMs = await store.readDocument(REQUESTED_AT_KEY);
    if (requestedAtMs !== null && syncTime.getTime() - requestedAtMs > MAX_DELETION_DURATION_MS) {
      await store.deleteDocument(REQUESTED_AT_KEY);
    }
  }

  sync.subscribe(() => {
    const { lastSyncedAt } = sync.getStatus();
    if (lastSyncedAt === null || lastSyncedAt === checkedSyncTime) return;
    checkedSyncTime = lastSyncedAt;
    // The next sync repeats a failed write.
    forgetIfFailed(lastSyncedAt).catch(() => undefined);
  });
}
