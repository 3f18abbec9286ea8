import { createRateLimitError } from './httpError.ts';

interface ConcurrencyOptions {
  maxPerAccount: number;
  maxTotal?: number;
  /** The delay that the `Retry-After` header of the 429 states. */
  retryDelayMs: number;
}

/** Runs `work`, or rejects with a 429 if too many earlier calls are still pending. */
export type ConcurrencyLimit = <T>(accountId: string, work: () => Promise<T>) => Promise<T>;

/** Counts within one process, because it protects that process's connections and memory. */
export function createConcurrencyLimit({
  maxPerAccount,
  maxTotal = Infinity,
  retryDelayMs,
}: ConcurrencyOptions): ConcurrencyLimit {
  const pendingAccountIds: string[] = [];
  return async (accountId, work) => {
    const ownCount = pendingAccountIds.filter((id) => id === accountId).length;
    if (ownCount >= maxPerAccount || pendingAccountIds.length >= maxTotal) {
      throw createRateLimitError(new Date(Date.now() + retryDelayMs));
    }
    pendingAccountIds.push(accountId);
    try {
      return await work();
    } finally {
      pendingAccountIds.splice(pendingAccountIds.indexOf(accountId), 1);
    }
  };
}
