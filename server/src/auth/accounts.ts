import type { Queryable } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { deleteCounters } from '../rateLimits.ts';
import {
  deleteAccountRow,
  findAccountEmail,
  insertDeletionMarker,
  upsertAccount,
} from './accountRepository.ts';
import { deleteCode } from './codeRepository.ts';
import type { Keys } from './keys.ts';
import { deleteRequestCount } from './requestCountRepository.ts';
import { startSession, type TokenPair } from './sessions.ts';
import { consumeCode } from './signInCodes.ts';

// The privacy policy states this period.
const DELETION_MARKER_LIFETIME_MS = 730 * 86_400_000;

export function signIn(
  dependencies: Dependencies,
  { email, code, consentVersion }: { email: string; code: string; consentVersion: string | null },
): Promise<TokenPair> {
  return consumeCode(dependencies, { email, code, purpose: 'signIn' }, async (transaction) => {
    const accountId = await upsertAccount(transaction, email, consentVersion);
    return startSession(transaction, dependencies.keys, accountId);
  });
}

/** Erases every row of the account with the normalized address `email`. False if none exists. */
export async function deleteAccountByEmail(
  transaction: Queryable,
  keys: Keys,
  email: string,
): Promise<boolean> {
  const emailHash = keys.hashValue(email);
  // The code is locked before the account, as in a sign-in, so that the two cannot deadlock.
  await deleteCode(transaction, emailHash);
  const accountId = await deleteAccountRow(transaction, email);
  if (accountId === undefined) return false;
  await insertDeletionMarker(
    transaction,
    accountId,
    new Date(Date.now() + DELETION_MARKER_LIFETIME_MS),
  );
  await deleteCounters(transaction, [accountId, emailHash]);
  // Last, because other accounts' requests can wait behind this row's lock.
  await deleteRequestCount(transaction, accountId);
  return true;
}

export function deleteAccount({ database, keys }: Dependencies, accountId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const email = await findAccountEmail(transaction, accountId);
    if (email !== undefined) await deleteAccountByEmail(transaction, keys, email);
  });
}
