import type { Queryable } from '../db/database.ts';

/** Replaces the address's earlier code. */
export async function upsertCode(
  database: Queryable,
  emailHash: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, attempt_count, expires_at)
     VALUES ($1, $2, 0, $3)
     ON CONFLICT (email_hash) DO UPDATE SET
       code_hash = excluded.code_hash, attempt_count = 0, expires_at = excluded.expires_at`,
    [emailHash, codeHash, expiresAt],
  );
}

/**
 * Counts an attempt, and returns whether `codeHash` matches a usable code. The row lock serializes
 * concurrent guesses until commit.
 */
export async function attemptCode(
  transaction: Queryable,
  emailHash: string,
  codeHash: string,
  maxAttemptCount: number,
): Promise<boolean> {
  const [attempt] = await transaction.query<{ isMatch: boolean }>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND attempt_count < $3 AND expires_at > $4
     RETURNING code_hash = $2 AS "isMatch"`,
    [emailHash, codeHash, maxAttemptCount, new Date()],
  );
  return attempt?.isMatch ?? false;
}

export async function deleteCode(database: Queryable, emailHash: string): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [emailHash]);
}
