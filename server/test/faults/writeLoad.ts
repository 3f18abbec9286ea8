import { setTimeout } from 'node:timers/promises';
import { addDays } from '../../src/domain/dates.ts';
import { createApiClient } from '../apiClient.ts';
import { createTimestamp, createVital, DATE } from '../factories.ts';
import { putRecord } from '../records.ts';
import type { TestAccount } from '../testAccount.ts';

const WRITER_COUNT_PER_URL = 4;

interface WriteLoad {
  acknowledgedIds: string[];
  /** The HTTP statuses received, and 0 for a connection error. */
  statuses: Set<number>;
  /** Resolves once `count` further writes have been acknowledged. */
  waitForWrites(count: number): Promise<void>;
  stop(): Promise<void>;
}

/** Writes blood pressures, each on its own day so that each earns one point event, until stopped. */
export function startWriteLoad(urls: string[], account: TestAccount): WriteLoad {
  const acknowledgedIds: string[] = [];
  const statuses = new Set<number>();
  let writeCount = 0;
  let isRunning = true;

  async function writeUntilStopped(url: string): Promise<void> {
    const client = createApiClient(url, account.accessToken);
    while (isRunning) {
      writeCount += 1;
      const measuredAt = createTimestamp('07:10', addDays(DATE, -writeCount));
      const vital = createVital(account.profileId, { measuredAt });
      const { status } = await putRecord(client, 'vitals', vital).catch(() => ({ status: 0 }));
      statuses.add(status);
      if (status === 200) acknowledgedIds.push(vital.id);
      else await setTimeout(50);
    }
  }

  const writers = urls.flatMap((url) =>
    Array.from({ length: WRITER_COUNT_PER_URL }, () => writeUntilStopped(url)),
  );
  return {
    acknowledgedIds,
    statuses,
    async waitForWrites(count) {
      const targetCount = acknowledgedIds.length + count;
      while (acknowledgedIds.length < targetCount) await setTimeout(10);
    },
    async stop() {
      isRunning = false;
      await Promise.all(writers);
    },
  };
}
