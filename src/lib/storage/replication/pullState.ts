import { z } from 'zod';

import type { Partition, Transaction } from '../database/transaction';
import { PROFILES } from '../records/partitions';

const pullStateSchema = z.object({
  cursor: z.string().nullable(),
  isFirstPullComplete: z.boolean(),
  /** The number of changes that the first pull has stored. */
  pulledCount: z.number(),
  /** From the detection of a corrupt value to the end of the pull that recovers it. */
  isRepairPending: z.boolean(),
});

export type PullState = z.infer<typeof pullStateSchema>;

const PULL_STATE: Partition<PullState> = {
  key: 'pull-state',
  itemSchema: pullStateSchema,
  // Without the cursor, a restore of the server would go unnoticed.
  repairKind: 'resend',
};

export async function readPullState(transaction: Transaction): Promise<PullState> {
  const [state] = await transaction.read(PULL_STATE);
  if (state) return state;
  // Pulled profiles are stored with the state, so only its corruption leaves one without it.
  const isFirstPullComplete = (await transaction.read(PROFILES)).some(({ isSelf }) => isSelf);
  return { cursor: null, isFirstPullComplete, pulledCount: 0, isRepairPending: false };
}

export async function updatePullState(
  transaction: Transaction,
  fields: Partial<PullState>,
): Promise<void> {
  const state = { ...(await readPullState(transaction)), ...fields };
  await transaction.update(PULL_STATE, () => [state]);
}
