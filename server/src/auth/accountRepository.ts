import { getOnlyRow, type Queryable } from '../db/database.ts';

/** Returns the id of the account, which the first sign-in creates. */
export async function upsertAccount(
  transaction: Queryable,
  email: string,
  consentVersion: string | null,
): Promise<string> {
  const rows = await transaction.query<{ id: string }>(
    `INSERT INTO accounts AS account (email, consent_version, consented_at)
     VALUES ($1, $2, CASE WHEN $2::text IS NOT NULL THEN now() END)
     ON CONFLICT (email) DO UPDATE SET
       consent_version = coalesce(excluded.consent_version, account.consent_version),
       consented_at = coalesce(excluded.consented_at, account.consented_at)
     RETURNING id`,
    [email, consentVersion],
  );
  return getOnlyRow(rows).id;
}

export async function findAccountEmail(
  database: Queryable,
  accountId: string,
): Promise<string | undefined> {
  const [account] = await database.query<{ email: string }>(
    'SELECT email FROM accounts WHERE id = $1',
    [accountId],
  );
  return account?.email;
}

/** Returns the id of the deleted account. The foreign keys delete its sessions and records. */
export async function deleteAccountRow(
  transaction: Queryable,
  email: string,
): Promise<string | undefined> {
  const [account] = await transaction.query<{ id: string }>(
    'DELETE FROM accounts WHERE email = $1 RETURNING id',
    [email],
  );
  return account?.id;
}

export async function insertDeletionMarker(
  transaction: Queryable,
  accountId: string,
  expiresAt: Date,
): Promise<void> {
  await transaction.query(
    'INSERT INTO deleted_accounts (id_hash, expires_at) VALUES (sha256(uuid_send($1)), $2)',
    [accountId, expiresAt],
  );
}

export async function hasDeletionMarker(database: Queryable, accountId: string): Promise<boolean> {
  const rows = await database.query(
    'SELECT FROM deleted_accounts WHERE id_hash = sha256(uuid_send($1)) AND expires_at > $2',
    [accountId, new Date()],
  );
  return rows.length > 0;
}
