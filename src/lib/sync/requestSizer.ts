import { isUnreachable } from '../../api/errors';
import { MAX_BATCH_SIZE } from '../../api/records';

const MIN_RECORD_COUNT = 25;
// A request of twice the size still ends well within the timeout.
const FAST_REQUEST_MS = 3_000;

/** Adapts the records per request, since a slow link never completes a full one in time. */
export interface RequestSizer {
  getMaxRecordCount(): number;
  /** Shrinks the size if `sendRequest` gets no response, and doubles it after a fast one. */
  observeRequest<T>(sendRequest: () => Promise<T>): Promise<T>;
}

export function createRequestSizer(): RequestSizer {
  let maxRecordCount = MAX_BATCH_SIZE;
  return {
    getMaxRecordCount: () => maxRecordCount,

    async observeRequest(sendRequest) {
      const startMs = Date.now();
      try {
        const result = await sendRequest();
        if (Date.now() - startMs < FAST_REQUEST_MS) {
          maxRecordCount = Math.min(MAX_BATCH_SIZE, maxRecordCount * 2);
        }
        return result;
      } catch (error) {
        if (isUnreachable(error)) maxRecordCount = MIN_RECORD_COUNT;
        throw error;
      }
    },
  };
}
