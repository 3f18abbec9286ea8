import { runner } from 'node-pg-migrate';
import { withDatabase } from './database.ts';
import { MIGRATION_DIRECTORY } from './migrationStatus.ts';

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  // The runner reports a connection failure as a stack trace; this reports its fix.
  await withDatabase(databaseUrl, (database) => database.query('SELECT 1'));
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
  return migrations.map(({ name }) => name);
}
