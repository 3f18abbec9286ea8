import type { Queryable } from '../db/database.ts';

/** `email` is normalized. */
export async function hasAccount(database: Queryable, email: string): Promise<boolean> {
  const rows = await database.query('SELECT FROM accounts WHERE email = $1', [email]);
  return rows.length > 0;
}
