import type { AxiosInstance } from 'axios';

import { ApiError, parseFieldErrors } from '../../api/errors';
import { deleteRecord, putRecords } from '../../api/records';
import type { QueueEntry } from '../storage/database/writeQueue';
import { getSendableWrite, type PushResult } from '../storage/replication/pushResults';
import type { SyncStore } from '../storage/syncStore';
import type { RequestSizer } from './requestSizer';

// The server accepts 1 MB, and a UTF-16 code unit takes at most 3 bytes.
const MAX_BATCH_JSON_LENGTH = 300_000;
/** Statuses of a whole request that repeating it cannot change. */
const REFUSAL_STATUSES = [400, 409, 413, 422];

/** The leading writes of one resource that fit into one request. A deletion is sent alone. */
function selectBatch(entries: QueueEntry[], maxCount: number): QueueEntry[] {
  const [first] = entries;
  if (!first?.record) return entries.slice(0, 1);
  const batch: QueueEntry[] = [];
  let jsonLength = 0;
  for (const entry of entries.slice(0, maxCount)) {
    jsonLength += JSON.stringify(entry.record).length;
    const isBatchable =
      entry.resource === first.resource && entry.record && jsonLength <= MAX_BATCH_JSON_LENGTH;
    if (entry !== first && !isBatchable) break;
    batch.push(entry);
  }
  return batch;
}

async function sendRequest(
  client: AxiosInstance,
  first: QueueEntry,
  batch: QueueEntry[],
): Promise<PushResult[]> {
  if (first.record === null) {
    await deleteRecord(client, first.resource, first.id, first.editedAt);
    return [{ entry: first, httpStatus: 204, issues: [] }];
  }
  const records = batch.flatMap(({ record }) => record ?? []);
  const results = await putRecords(client, first.resource, records);
  return batch.map((entry, index) => {
    const result = results[index];
    if (!result || result.status >= 500) throw new ApiError('http', { status: result?.status });
    return { entry, httpStatus: result.status, issues: parseFieldErrors(result.errors) };
  });
}

/** If the server refuses the whole request, sends each entry alone to isolate the cause. */
async function sendBatch(client: AxiosInstance, batch: QueueEntry[]): Promise<PushResult[]> {
  const [first] = batch;
  if (!first) return [];
  try {
    return await sendRequest(client, first, batch);
  } catch (error) {
    if (!(error instanceof ApiError && error.status && REFUSAL_STATUSES.includes(error.status))) {
      throw error;
    }
    if (batch.length === 1)
      return [{ entry: first, httpStatus: error.status, issues: error.issues }];
    const results: PushResult[] = [];
    for (const entry of batch) results.push(...(await sendBatch(client, [entry])));
    return results;
  }
}

/** Sends queued writes in order until the server has answered for all of them. */
export async function pushQueue(
  client: AxiosInstance,
  store: SyncStore,
  sizer: RequestSizer,
): Promise<void> {
  for (;;) {
    const entries = (await store.loadQueue())
      .map(getSendableWrite)
      .filter((write) => write !== null);
    const batch = selectBatch(entries, sizer.getMaxRecordCount());
    if (batch.length === 0) return;
    await store.applyPushResults(await sizer.observeRequest(() => sendBatch(client, batch)));
  }
}
