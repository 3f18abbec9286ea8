import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { OperatorError } from '../operatorError.ts';
import type { Queryable } from './database.ts';

export const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

async function listAppliedMigrations(database: Queryable): Promise<string[]> {
  const tables = await database.query("SELECT WHERE to_regclass('migrations') IS NOT NULL");
  if (tables.length === 0) return [];
  const rows = await database.query<{ name: string }>('SELECT name FROM migrations');
  return rows.map(({ name }) => name);
}

export async function assertMigrated(database: Queryable): Promise<void> {
  const applied = await listAppliedMigrations(database);
  const pending = (await readdir(MIGRATION_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => basename(fileName, '.sql'))
    .filter((name) => !applied.includes(name));
  if (pending.length > 0) {
    throw new OperatorError(`Pending migrations: ${pending.join(', ')}. Run: npm run migrate`);
  }
}
