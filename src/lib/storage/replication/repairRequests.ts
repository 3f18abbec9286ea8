import { z } from 'zod';

import type { Partition, Transaction } from '../database/transaction';
import { PROFILES } from '../records/partitions';
import type { RepairKind } from '../types';
import { updatePullState } from './pullState';

export const REPAIR_REQUESTS: Partition<RepairKind> = {
  key: 'repair-requests',
  itemSchema: z.enum(['pull', 'resend']),
  change: { topic: 'repairs', profileId: null },
  repairKind: 'resend',
};

/** Drops the invalid items of the transaction's corrupt partitions, and requests their recovery. */
export async function requestRepair(transaction: Transaction): Promise<void> {
  const { corruptPartitions } = transaction;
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
