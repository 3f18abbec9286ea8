import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

import { getErrorCode, SetupError } from './setupError';

const URL_PATTERN = /^(postgres(?:ql)?:\/\/[^/?]*)[^?]*/;
const URL_EXAMPLE = 'DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432';
const MAINTENANCE_DATABASE = 'postgres';
const CONNECTION_TIMEOUT_MS = 5_000;

function getDefaultServerUrl(): string {
  const socketDirectory = existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp';
  const user = encodeURIComponent(userInfo().username);
  return `postgresql://${user}@localhost?host=${socketDirectory}`;
}

/** The address of the database `name` on the server of `DATABASE_URL`, or on the local socket. */
export function getDatabaseUrl(name: string): string {
  const serverUrl = process.env.DATABASE_URL || getDefaultServerUrl();
  if (!URL_PATTERN.test(serverUrl)) {
    throw new SetupError('DATABASE_URL is not a PostgreSQL address.', `Example: ${URL_EXAMPLE}`);
  }
  return serverUrl.replace(URL_PATTERN, `$1/${name}`);
}

function explainConnectionError(error: unknown, client: Client): SetupError {
  const reason = (error instanceof Error && error.message) || String(getErrorCode(error));
  const problem = `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}).`;
  if (getErrorCode(error) === '28000') {
    return new SetupError(
      problem,
      `Create the role: sudo -u postgres createuser --createdb ${client.user}\n` +
        `  Or name an existing role: ${URL_EXAMPLE}`,
    );
  }
  return new SetupError(
    problem,
    'Start PostgreSQL 15 or later: sudo service postgresql start (Linux), brew services start postgresql (macOS)\n' +
      `  Or give its address and password: ${URL_EXAMPLE}`,
  );
}

/** Runs one statement on its own connection to the database `name`. */
export async function queryDatabase<Row extends QueryResultRow>(
  name: string,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({
    connectionString: getDatabaseUrl(name),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw explainConnectionError(error, client);
  });
  try {
    return (await client.query<Row>(sql, values)).rows;
  } catch (error) {
    if (getErrorCode(error) !== '42501') throw error;
    throw new SetupError(
      `The PostgreSQL role "${client.user}" may not run: ${sql}`,
      `Let it create databases: sudo -u postgres psql -c 'ALTER ROLE "${client.user}" CREATEDB'`,
    );
  } finally {
    await client.end();
  }
}

export async function checkDatabaseServer(): Promise<void> {
  await queryDatabase(MAINTENANCE_DATABASE, 'SELECT 1');
}

export async function createDatabaseIfAbsent(name: string): Promise<void> {
  const sql = 'SELECT 1 FROM pg_database WHERE datname = $1';
  if ((await queryDatabase(MAINTENANCE_DATABASE, sql, [name])).length > 0) return;
  await queryDatabase(
    MAINTENANCE_DATABASE,
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Not `WITH (FORCE)`, which fails on an autovacuum worker unless the role is a superuser. */
export async function dropDatabase(name: string): Promise<void> {
  await queryDatabase(
    MAINTENANCE_DATABASE,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
  await queryDatabase(MAINTENANCE_DATABASE, `DROP DATABASE IF EXISTS ${escapeIdentifier(name)}`);
}
