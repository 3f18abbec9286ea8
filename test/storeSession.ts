import type { Tokens } from '../src/api/auth';
import { getAccountId } from '../src/api/tokenManager';
import { createTokenStorage, writeAccountRecord } from '../src/lib/session/credentials';
import type { Services } from '../src/platform/services';

/** Leaves on the device what a sign-in leaves, so that the next launch is signed in. */
export async function storeSession(
  { storage, keychain }: Pick<Services, 'storage' | 'keychain'>,
  email: string,
  tokens: Tokens,
): Promise<void> {
  await createTokenStorage(keychain).writeTokens(tokens);
  const accountId = getAccountId(tokens.accessToken);
  await writeAccountRecord(storage, { accountId, email, isExpired: false });
}
