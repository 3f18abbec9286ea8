import { z } from 'zod';

import type { Partition, Transaction } from '../database/transaction';

const pullStateSchema = z.object({
  cursor: z.string().nullable(),
  isFirstPullComplete: z.boolean(),
  /** The number of changes that the first pull has stored. */
  pulledCount: z.number(),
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
  return state ?? { cursor: null, isFirstPullComplete: false, pulledCount: 0 };
}

export async function updatePullState(
  transaction: Transaction,
  fields: Partial<PullState>,
): Promise<PullState> {
  const state = { ...(await readPullState(transaction)), ...fields };
  await transaction.update(PULL_STATE, () => [state]);
  return state;
}
