import { randomUUID } from 'node:crypto';
import { startSession, type TokenPair } from '../src/auth/sessions.ts';
import type { Queryable } from '../src/db/database.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { createApiClient, type ApiClient } from './apiClient.ts';

export interface TestAccount extends ApiClient, TokenPair {
  accountId: string;
  email: string;
  /** The id of the self profile. */
  profileId: string;
}

/** Inserts a signed-in account with a self profile, without the mail round trip. */
export async function createTestAccount(
  url: string,
  { database, keys }: Pick<Dependencies, 'database' | 'keys'>,
): Promise<TestAccount> {
  const accountId = randomUUID();
  const profileId = randomUUID();
  const email = `${accountId}@example.com`;
  const tokens = await database.transaction(async (transaction) => {
    await transaction.query(
      'INSERT INTO accounts (id, email, change_sequence) VALUES ($1, $2, 1)',
      [accountId, email],
    );
    await transaction.query(
      `INSERT INTO profiles (account_id, id, is_self, name, sex, relation, health_store_linked,
                             created_at, updated_at, change_sequence)
       VALUES ($1, $2, true, 'Taro', 'unset', 'self', false, $3, $3, 1)`,
      [accountId, profileId, '2020-01-01T00:00:00Z'],
    );
    return startSession(transaction, keys, accountId);
  });
  return { accountId, email, profileId, ...tokens, ...createApiClient(url, tokens.accessToken) };
}

export async function hasAccount(database: Queryable, email: string): Promise<boolean> {
  const rows = await database.query('SELECT FROM accounts WHERE email = $1', [email]);
  return rows.length > 0;
}
