import { createHash, randomBytes } from 'node:crypto';
import type { Queryable } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { signAccessToken, type Session } from './accessTokens.ts';
import { createSessionEndedError } from './authenticate.ts';
import type { Keys } from './keys.ts';
import {
  deleteSupersededRefreshTokens,
  extendSession,
  hasRefreshToken,
  insertRefreshToken,
  insertSession,
} from './sessionRepository.ts';

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

const SESSION_LIFETIME_MS = 180 * 86_400_000;

function getSessionExpiry(): Date {
  return new Date(Date.now() + SESSION_LIFETIME_MS);
}

/** Unkeyed, because the token is 256 random bits; so changing JWT_SECRET signs nobody out. */
function hashRefreshToken(refreshToken: string): Buffer {
  return createHash('sha256').update(refreshToken).digest();
}

async function issueTokens(
  transaction: Queryable,
  keys: Keys,
  session: Session,
  predecessorHash: Buffer | null,
): Promise<TokenPair> {
  const refreshToken = randomBytes(32).toString('base64url');
  await insertRefreshToken(transaction, session, hashRefreshToken(refreshToken), predecessorHash);
  return { accessToken: await signAccessToken(keys, session), refreshToken };
}

export async function startSession(
  transaction: Queryable,
  keys: Keys,
  accountId: string,
): Promise<TokenPair> {
  const session = await insertSession(transaction, accountId, getSessionExpiry());
  return issueTokens(transaction, keys, session, null);
}

/**
 * `refreshToken` and all its successors stay valid until one successor is used, so a lost or
 * repeated response signs nobody out.
 */
export function refreshSession(
  { database, keys }: Dependencies,
  refreshToken: string,
): Promise<TokenPair> {
  const tokenHash = hashRefreshToken(refreshToken);
  return database.transaction(async (transaction) => {
    const session = await extendSession(transaction, tokenHash, getSessionExpiry());
    // A concurrent refresh may have superseded the token while this one waited for the lock.
    if (!session || !(await hasRefreshToken(transaction, tokenHash))) {
      throw createSessionEndedError();
    }
    await deleteSupersededRefreshTokens(transaction, session, tokenHash);
    return issueTokens(transaction, keys, session, tokenHash);
  });
}
