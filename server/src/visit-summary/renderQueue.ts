import { createConcurrencyLimit, type ConcurrencyLimit } from '../http/concurrencyLimit.ts';

/** Runs one render at a time, which bounds memory. An account's second pending render is a 429. */
export function createRenderQueue(): ConcurrencyLimit {
  const withLimit = createConcurrencyLimit({ maxPerAccount: 1, retryDelayMs: 5_000 });
  let lastRender: Promise<unknown> = Promise.resolve();

  return (accountId, render) =>
    withLimit(accountId, () => {
      const result = lastRender.then(render);
      // Resolves to undefined, so that the queue keeps no reference to the last document.
      lastRender = Promise.allSettled([result]).then(() => undefined);
      return result;
    });
}
