import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { getOnlyRow, withDatabase, type Database } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { OperatorError } from '../src/operatorError.ts';

interface TemporaryDatabase {
  url: string;
  /** Keeps a slow disk from delaying the commits of later connections until requests time out. */
  disableSynchronousCommit(): Promise<void>;
  drop(): Promise<void>;
}

/** `DATABASE_URL`, or the local Unix socket as the current user. */
function getAdminDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const hasDebianSocket = existsSync('/var/run/postgresql/.s.PGSQL.5432');
  return `postgresql:///postgres?host=${hasDebianSocket ? '/var/run/postgresql' : '/tmp'}`;
}

/** The URL of the database `name` on the server of `getAdminDatabaseUrl`. */
function getDatabaseUrl(name: string): string {
  // `new URL` rejects a user without a host, which is valid for a Unix socket.
  return getAdminDatabaseUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Throws an `OperatorError` with the fix unless the role can connect and create databases. */
export async function assertCanCreateDatabases(): Promise<void> {
  const rows = await withDatabase(getAdminDatabaseUrl(), (database) =>
    database.query<{ role: string; isAllowed: boolean }>(
      `SELECT rolname AS role, rolcreatedb OR rolsuper AS "isAllowed"
       FROM pg_roles WHERE rolname = current_user`,
    ),
  );
  const { role, isAllowed } = getOnlyRow(rows);
  if (isAllowed) return;
  throw new OperatorError(
    `The role ${role} may not create databases. Run: sudo -u postgres psql -c 'ALTER ROLE "${role}" CREATEDB'`,
  );
}

async function runAdminStatement(sql: string): Promise<void> {
  await withDatabase(getAdminDatabaseUrl(), (database) => database.query(sql));
}

export async function createEmptyDatabase(): Promise<TemporaryDatabase> {
  const name = `ayumi_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    url: getDatabaseUrl(name),
    disableSynchronousCommit: () =>
      runAdminStatement(`ALTER DATABASE ${name} SET synchronous_commit = off`),
    async drop() {
      // Not WITH (FORCE): that fails on an autovacuum worker unless the role is a superuser.
      await runAdminStatement(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = '${name}' AND usename = current_user`,
      );
      await runAdminStatement(`DROP DATABASE ${name}`);
    },
  };
}

/** A new database with every migration applied. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const database = await createEmptyDatabase();
  try {
    await migrateDatabase(database.url);
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  }
}

/** Runs `work` on a migrated database that is dropped afterwards. */
export async function withTemporaryDatabase(
  work: (database: Database, url: string) => Promise<void>,
): Promise<void> {
  const { url, drop } = await createTemporaryDatabase();
  try {
    await withDatabase(url, (database) => work(database, url));
  } finally {
    await drop();
  }
}
