import { z } from 'zod';

import type { WriteContext } from '../database/database';
import type { Partition } from '../database/transaction';
import { PROFILES } from '../records/partitions';
import { storeVersion } from '../records/storeVersion';
import type { RepairKind } from '../types';
import { updatePullState } from './pullState';

export const REPAIR_REQUESTS: Partition<RepairKind> = {
  key: 'repair-requests',
  itemSchema: z.enum(['pull', 'resend']),
  repairKind: 'resend',
};

/**
 * Drops the invalid items of the transaction's corrupt partitions, restores the queued records, and
 * requests the recovery of the others.
 */
export async function requestRepair({ transaction, queue }: WriteContext): Promise<void> {
  const { corruptPartitions } = transaction;
  await updatePullState(transaction, { isRepairPending: true });
  // The server cannot return an unsent record, but its queue entry is a second copy.
  for (const entry of queue.listEntries()) await storeVersion(transaction, entry, entry, null);
  if (corruptPartitions.includes(PROFILES)) {
    // The app would otherwise ask for a new self profile instead of waiting for the pull.
    await updatePullState(transaction, { isFirstPullComplete: false, pulledCount: 0 });
  }
  const kinds = new Set(await transaction.read(REPAIR_REQUESTS));
  for (const partition of corruptPartitions) {
    kinds.add(partition.repairKind === 'resend' ? 'resend' : 'pull');
    await transaction.update(partition, (validItems) => validItems);
  }
  await transaction.update(REPAIR_REQUESTS, () => [...kinds]);
}
