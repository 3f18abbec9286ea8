import { EPOCH_CHANGED_PROBLEM } from '../../../server/src/domain/problemTypes';
import { isAccountDeleted, type Tokens } from '../../api/auth';
import { getChanges } from '../../api/changes';
import { createClient } from '../../api/client';
import { hasStatus } from '../../api/errors';
import { getAccountId } from '../../api/tokenManager';
import { Database } from '../storage/database/database';
import { readPullState } from '../storage/replication/pullState';
import type { AccountRecord } from './credentials';
import type { SessionServices } from './session';

/**
 * Whether a sign-in continues with the store of `previous`. A new account id for the same address
 * means that the user deleted the account, or that a restored backup lacks it; only a restore
 * changes the epoch, which also decides once the server has forgotten a deletion. Rejects if
 * the server does not answer.
 */
export async function canAdoptStore(
  { apiBaseUrl, httpAdapter, storage }: SessionServices,
  previous: AccountRecord,
  email: string,
  { accessToken }: Tokens,
): Promise<boolean> {
  if (previous.accountId === getAccountId(accessToken)) return true;
  if (previous.email !== email) return false;
  const client = createClient({ apiBaseUrl, httpAdapter });
  if (await isAccountDeleted(client, previous.accountId)) return false;
  const database = new Database(storage, previous.storeId);
  const { cursor, isRepairPending } = await database
    .read(readPullState)
    .finally(() => database.close());
  // A corrupt pull state has lost the cursor, and with it the epoch.
  if (cursor === null && isRepairPending) return true;
  client.defaults.headers.common.Authorization = `Bearer ${accessToken}`;
  try {
    await getChanges(client, cursor, 1);
    return false;
  } catch (error) {
    if (!hasStatus(error, 410)) throw error;
    return error.problemType === EPOCH_CHANGED_PROBLEM;
  }
}
