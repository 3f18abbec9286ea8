import type { AxiosInstance } from 'axios';

import { getChanges, getStartCursor } from '../../api/changes';
import { hasStatus } from '../../api/errors';
import type { Clock } from '../../platform/services';
import type { PullState } from '../storage/replication/pullState';
import type { ResendSource } from '../storage/replication/resend';
import type { ChangePage, SyncStore } from '../storage/syncStore';
import type { RepairKind } from '../storage/types';
import { pushQueue } from './push';
import { createRequestSizer } from './requestSizer';

// Storage that corrupts a value again and again must not cause one full pull after another.
const MIN_REPAIR_INTERVAL_MS = 3_600_000;
// No screen is usable until the first pull is complete, so its repair cannot wait that long.
const MIN_FIRST_PULL_REPAIR_INTERVAL_MS = 60_000;

/**
 * The work that precedes a pull from the start, after a restore or a corruption. It is not stored:
 * the old cursor and the repair request stay until it ends, so a relaunch starts it again.
 */
interface Repair {
  kind: RepairKind;
  /** Obtained before the resend, so that a restore during the resend invalidates it. */
  startCursor: string;
  resendSources: ResendSource[];
}

interface PassResult {
  /** The time until a requested repair may start, or `null` if none is requested. */
  repairDelayMs: number | null;
}

/**
 * Returns a function that pushes and pulls until the device and the server agree. It pushes before
 * each page, so that a long pull does not delay a save. Calls must not overlap.
 */
export function createSyncPass(
  client: AxiosInstance,
  store: SyncStore,
  serverClock: Clock,
  onPullProgress: (state: PullState) => void,
): () => Promise<PassResult> {
  const sizer = createRequestSizer();
  let repair: Repair | null = null;
  let lastRepairMs = -Infinity;

  /** `null` if the server was restored from a backup, and may lack what it acknowledged. */
  async function fetchPage(limit: number): Promise<ChangePage | null> {
    const { cursor } = await store.readPullState();
    try {
      return await sizer.observeRequest(() => getChanges(client, cursor, limit));
    } catch (error) {
      if (hasStatus(error, 410) && cursor !== null) return null;
      throw error;
    }
  }

  async function startRepair(needsResend: boolean): Promise<void> {
    const startCursor = await getStartCursor(client);
    // `startCursor` would hide a restore that only the old cursor shows.
    const kind = needsResend || (await fetchPage(1)) === null ? 'resend' : 'pull';
    await store.rebuild();
    const resendSources = kind === 'resend' ? await store.listResendSources() : [];
    repair = { kind, startCursor, resendSources };
    lastRepairMs = Date.now();
  }

  async function continueRepair({ kind, startCursor, resendSources }: Repair): Promise<void> {
    if (resendSources.length > 0) {
      repair = { kind, startCursor, resendSources: await store.queueSources(resendSources) };
    } else {
      await store.restartPull(startCursor, kind);
      repair = null;
    }
  }

  async function getRepairDelayMs(): Promise<number | null> {
    if ((await store.listRepairRequests()).length === 0) return null;
    const { isFirstPullComplete } = await store.readPullState();
    const intervalMs = isFirstPullComplete
      ? MIN_REPAIR_INTERVAL_MS
      : MIN_FIRST_PULL_REPAIR_INTERVAL_MS;
    return Math.max(0, lastRepairMs + intervalMs - Date.now());
  }

  /** Starts a repair or stores a page. Returns whether more work remains. */
  async function pullPage(): Promise<boolean> {
    if ((await getRepairDelayMs()) === 0) {
      await startRepair((await store.listRepairRequests()).includes('resend'));
      return true;
    }
    const page = await fetchPage(sizer.getMaxRecordCount());
    if (page) onPullProgress(await store.applyPage(page));
    else await startRepair(true);
    return page?.hasMore ?? true;
  }

  return async () => {
    await store.retryPrematureWrites(serverClock.getTime().getTime());
    for (let hasMoreWork = true; hasMoreWork;) {
      await pushQueue(client, store, sizer);
      if (repair) await continueRepair(repair);
      else hasMoreWork = await pullPage();
    }
    return { repairDelayMs: await getRepairDelayMs() };
  };
}
