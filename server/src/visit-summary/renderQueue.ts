import { createRateLimitError } from '../http/httpError.ts';

const RETRY_DELAY_MS = 5_000;

export type RenderQueue = <T>(accountId: string, render: () => Promise<T>) => Promise<T>;

/** Runs one render at a time, which bounds memory. An account's second pending render is a 429. */
export function createRenderQueue(): RenderQueue {
  const pendingAccountIds = new Set<string>();
  let lastRender: Promise<unknown> = Promise.resolve();

  return async (accountId, render) => {
    if (pendingAccountIds.has(accountId)) {
      throw createRateLimitError(new Date(Date.now() + RETRY_DELAY_MS));
    }
    pendingAccountIds.add(accountId);
    const result = lastRender.then(render).finally(() => pendingAccountIds.delete(accountId));
    // Resolves to undefined, so that the queue keeps no reference to the last document.
    lastRender = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
