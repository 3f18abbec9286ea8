import { z } from 'zod';

import type { Tokens } from '../../api/auth';
import { getAccountId, type TokenStorage } from '../../api/tokenManager';
import type { Keychain, KeyValueStorage, Services } from '../../platform/services';
import { parseJson } from '../parseJson';
import { findStoreId, getStoreKeyPrefix } from '../storage/database/database';
import { StoreError } from '../storage/errors';

const ACCOUNT_RECORD_KEY = 'session';

const accountRecordSchema = z.object({
  accountId: z.string(),
  /** Names the account's keys. It differs from `accountId` if the server has lost an account. */
  storeId: z.string(),
  /** Empty after the stored record and its copy were both corrupt. */
  email: z.string(),
  /** The server has ended the session. The account's data waits for the next sign-in. */
  isExpired: z.boolean(),
});

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

/**
 * Names the account whose data is on the device. It is outside the keychain, so that a launch does
 * not depend on a keychain read, and so that its absence reveals a reinstallation on iOS.
 */
export type AccountRecord = z.infer<typeof accountRecordSchema>;

/** The copy is among the store's keys, so it is erased with them. */
function getRecordCopyKey(storeId: string): string {
  return getStoreKeyPrefix(storeId) + ACCOUNT_RECORD_KEY;
}

async function readText(storage: KeyValueStorage, key: string): Promise<string | null> {
  return (await storage.getMany([key]))[key] ?? null;
}

/** A corrupt record reads as an expired session, so that a sign-in finds the unsent writes. */
export async function readAccountRecord(storage: KeyValueStorage): Promise<AccountRecord | null> {
  const text = await readText(storage, ACCOUNT_RECORD_KEY);
  const record = parseJson(text, accountRecordSchema);
  if (record || text === null) return record;
  const storeId = await findStoreId(storage);
  if (storeId === null) return null;
  const copy = parseJson(await readText(storage, getRecordCopyKey(storeId)), accountRecordSchema);
  return {
    accountId: copy?.accountId ?? storeId,
    storeId,
    email: copy?.email ?? '',
    isExpired: true,
  };
}

export async function writeAccountRecord(
  storage: KeyValueStorage,
  record: AccountRecord,
): Promise<void> {
  const text = JSON.stringify(record);
  try {
    await storage.setMany({ [ACCOUNT_RECORD_KEY]: text, [getRecordCopyKey(record.storeId)]: text });
  } catch (error) {
    throw new StoreError('writeFailed', `Storage refused the key ${ACCOUNT_RECORD_KEY}`, error);
  }
}

export function removeAccountRecord(storage: KeyValueStorage): Promise<void> {
  return storage.removeMany([ACCOUNT_RECORD_KEY]);
}

export function createTokenStorage(keychain: Keychain): TokenStorage {
  return {
    readTokens: async () => parseJson(await keychain.readSecret(), tokensSchema),
    writeTokens: (tokens) => keychain.writeSecret(JSON.stringify(tokens)),
  };
}

/** Makes the next launch start signed in. */
export async function storeSignIn(
  { storage, keychain }: Pick<Services, 'storage' | 'keychain'>,
  email: string,
  tokens: Tokens,
  storeId = getAccountId(tokens.accessToken),
): Promise<AccountRecord> {
  const record = { accountId: getAccountId(tokens.accessToken), storeId, email, isExpired: false };
  await createTokenStorage(keychain).writeTokens(tokens);
  await writeAccountRecord(storage, record);
  return record;
}
