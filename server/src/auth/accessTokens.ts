import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Keys } from './keys.ts';

export interface Session {
  accountId: string;
  sessionId: string;
}

const ALGORITHM = 'HS256';
const LIFETIME = '15 minutes';
const MAX_CACHED_TOKEN_COUNT = 10_000;

const claimsSchema = z.object({ sub: z.guid(), sid: z.guid(), exp: z.number() });

type Claims = z.output<typeof claimsSchema>;

export function signAccessToken(keys: Keys, { accountId, sessionId }: Session): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(accountId)
    .setIssuedAt()
    .setExpirationTime(LIFETIME)
    .sign(keys.accessTokenKey);
}

async function verifyClaims(keys: Keys, token: string): Promise<Claims | undefined> {
  try {
    const { payload } = await jwtVerify(token, keys.accessTokenKey, { algorithms: [ALGORITHM] });
    return claimsSchema.safeParse(payload).data;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

/** Resolves the session that `token` names, or `null` if it is malformed, forged or expired. */
type AccessTokenVerifier = (token: string) => Promise<Session | null>;

/**
 * A device sends one token with every request of a sync, so its signature is verified once. The
 * cache says nothing about the session, which each request checks in the database.
 */
export function createAccessTokenVerifier(keys: Keys): AccessTokenVerifier {
  const verifiedClaims = new LRUCache<string, Claims>({ max: MAX_CACHED_TOKEN_COUNT });
  return async (token) => {
    const claims = verifiedClaims.get(token) ?? (await verifyClaims(keys, token));
    if (!claims || claims.exp * 1000 <= Date.now()) return null;
    verifiedClaims.set(token, claims);
    return { accountId: claims.sub, sessionId: claims.sid };
  };
}
