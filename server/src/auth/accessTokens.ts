import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { Keys } from './keys.ts';

export interface Session {
  accountId: string;
  sessionId: string;
}

const ALGORITHM = 'HS256';
const LIFETIME = '15 minutes';

const claimsSchema = z.object({ sub: z.guid(), sid: z.guid(), exp: z.number() });

export function signAccessToken(keys: Keys, { accountId, sessionId }: Session): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(accountId)
    .setIssuedAt()
    .setExpirationTime(LIFETIME)
    .sign(keys.accessTokenKey);
}

/** Resolves the session that `token` names, or `null` if it is malformed, forged or expired. */
export async function verifyAccessToken(keys: Keys, token: string): Promise<Session | null> {
  try {
    const { payload } = await jwtVerify(token, keys.accessTokenKey, { algorithms: [ALGORITHM] });
    const claims = claimsSchema.safeParse(payload).data;
    return claims ? { accountId: claims.sub, sessionId: claims.sid } : null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
