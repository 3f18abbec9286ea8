import type { AxiosInstance } from 'axios';

import { getChanges } from '../../api/changes';
import { hasStatus } from '../../api/errors';
import type { Clock } from '../../platform/services';
import type { ResendSource } from '../storage/replication/resend';
import type { PullState, SyncStore } from '../storage/syncStore';
import { pushQueue } from './push';
import { createRequestSizer } from './requestSizer';

/**
 * Returns a function that pushes and pulls until the device and the server agree. It pushes before
 * each page, so that a long pull does not delay a save. Calls must not overlap.
 */
export function createSyncPass(
  client: AxiosInstance,
  store: SyncStore,
  serverClock: Clock,
  onPullProgress: (state: PullState) => void,
): () => Promise<void> {
  const sizer = createRequestSizer();
  // Not stored: the old cursor stays until all are queued, so a restart receives 410 again.
  let resendSources: ResendSource[] = [];

  /** Returns whether more work remains. */
  async function pullPage(): Promise<boolean> {
    const { cursor } = await store.readPullState();
    try {
      const page = await sizer.observeRequest(() =>
        getChanges(client, cursor, sizer.getMaxRecordCount()),
      );
      onPullProgress(await store.applyPage(page));
      return page.hasMore;
    } catch (error) {
      if (!hasStatus(error, 410) || cursor === null) throw error;
      // The server was restored from a backup, and may lack what it acknowledged.
      resendSources = await store.listResendSources();
      return true;
    }
  }

  return async () => {
    await store.retryPrematureWrites(serverClock.getTime().getTime());
    for (let hasMoreWork = true; hasMoreWork;) {
      await pushQueue(client, store, sizer);
      if (resendSources.length > 0) resendSources = await store.queueSources(resendSources);
      else hasMoreWork = await pullPage();
    }
  };
}
