import { getOnlyRow, type Queryable } from '../db/database.ts';
import type { Session } from './accessTokens.ts';

export async function insertSession(
  database: Queryable,
  accountId: string,
  expiresAt: Date,
): Promise<Session> {
  const rows = await database.query<Session>(
    `INSERT INTO sessions (account_id, expires_at) VALUES ($1, $2)
     RETURNING account_id AS "accountId", id AS "sessionId"`,
    [accountId, expiresAt],
  );
  return getOnlyRow(rows);
}

/** Extends and locks the unexpired session that a refresh token belongs to. */
export async function extendSession(
  transaction: Queryable,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<Session | undefined> {
  const [session] = await transaction.query<Session>(
    `UPDATE sessions SET expires_at = $2
     WHERE (account_id, id) = (SELECT account_id, session_id FROM refresh_tokens WHERE token_hash = $1)
       AND expires_at > $3
     RETURNING account_id AS "accountId", id AS "sessionId"`,
    [tokenHash, expiresAt, new Date()],
  );
  return session;
}

export async function hasRefreshToken(database: Queryable, tokenHash: Buffer): Promise<boolean> {
  const rows = await database.query('SELECT FROM refresh_tokens WHERE token_hash = $1', [
    tokenHash,
  ]);
  return rows.length > 0;
}

export async function insertRefreshToken(
  transaction: Queryable,
  { accountId, sessionId }: Session,
  tokenHash: Buffer,
  predecessorHash: Buffer | null,
): Promise<void> {
  await transaction.query(
    `INSERT INTO refresh_tokens (account_id, session_id, token_hash, predecessor_hash)
     VALUES ($1, $2, $3, $4)`,
    [accountId, sessionId, tokenHash, predecessorHash],
  );
}

/** Deletes every refresh token of the session except `tokenHash` and its successors. */
export async function deleteSupersededRefreshTokens(
  transaction: Queryable,
  { accountId, sessionId }: Session,
  tokenHash: Buffer,
): Promise<void> {
  await transaction.query(
    `DELETE FROM refresh_tokens
     WHERE account_id = $1 AND session_id = $2
       AND token_hash <> $3 AND predecessor_hash IS DISTINCT FROM $3`,
    [accountId, sessionId, tokenHash],
  );
}

export async function deleteSession(database: Queryable, session: Session): Promise<void> {
  await database.query('DELETE FROM sessions WHERE account_id = $1 AND id = $2', [
    session.accountId,
    session.sessionId,
  ]);
}

export async function deleteOtherSessions(database: Queryable, session: Session): Promise<void> {
  await database.query('DELETE FROM sessions WHERE account_id = $1 AND id <> $2', [
    session.accountId,
    session.sessionId,
  ]);
}
