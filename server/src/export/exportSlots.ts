import { createRateLimitError } from '../http/httpError.ts';

// An export holds a pooled connection for as long as its client takes. The pool has ten.
const MAX_EXPORTS_PER_PROCESS = 4;
const MAX_EXPORTS_PER_ACCOUNT = 2;
const RETRY_DELAY_MS = 30_000;

/** The account of each running export of this process. */
const runningAccountIds: string[] = [];

/** Runs `work`, or throws a 429 if too many exports are running. */
export async function withExportSlot(accountId: string, work: () => Promise<void>): Promise<void> {
  const accountCount = runningAccountIds.filter((id) => id === accountId).length;
  if (
    runningAccountIds.length >= MAX_EXPORTS_PER_PROCESS ||
    accountCount >= MAX_EXPORTS_PER_ACCOUNT
  ) {
    throw createRateLimitError(new Date(Date.now() + RETRY_DELAY_MS));
  }
  runningAccountIds.push(accountId);
  try {
    await work();
  } finally {
    runningAccountIds.splice(runningAccountIds.indexOf(accountId), 1);
  }
}
