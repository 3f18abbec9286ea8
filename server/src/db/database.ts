import { userInfo } from 'node:os';
import pg from 'pg';
import { DatabaseUnavailableError, rethrowQueryError } from './errors.ts';

export interface Queryable {
  /**
   * Runs one statement and returns its rows. Each distinct `sql` is prepared once per connection,
   * so it must be a constant, with every value in `values`.
   */
  query<Row extends object>(sql: string, values?: unknown[]): Promise<Row[]>;
}

export interface Database extends Queryable {
  /**
   * Commits if `work` resolves and rolls back if it rejects. Statements that `work` issues without
   * awaiting the previous one run in order and share one round trip.
   */
  transaction<T>(work: (transaction: Queryable) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

const CONNECTION_TIMEOUT_MS = 5_000;
const TEXT_ARRAY_TYPE_ID = 1009;
const DATE_ARRAY_TYPE_ID = 1182;

// Like psql, use the operating system's user when the URL names none. pg reads only $USER.
pg.defaults.user ??= userInfo().username;

// By default pg turns a date into midnight in the process's zone, and a bigint into a string.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(DATE_ARRAY_TYPE_ID, pg.types.getTypeParser(TEXT_ARRAY_TYPE_ID as number));
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statementNames = new Map<string, string>();

function getStatementName(sql: string): string {
  const name = statementNames.get(sql) ?? `statement_${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

function createQueryable(client: pg.PoolClient): Queryable {
  return {
    query: (sql, values) =>
      client
        .query({ name: getStatementName(sql), text: sql, values })
        .then((result) => result.rows, rethrowQueryError),
  };
}

async function withConnection<T>(
  pool: pg.Pool,
  work: (connection: Queryable) => Promise<T>,
): Promise<T> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(error);
  });
  let isBroken = false;
  try {
    return await work(createQueryable(client));
  } catch (error) {
    isBroken = error instanceof DatabaseUnavailableError;
    throw error;
  } finally {
    client.release(isBroken);
  }
}

async function runTransaction<T>(
  connection: Queryable,
  work: (transaction: Queryable) => Promise<T>,
): Promise<T> {
  try {
    const [, result] = await Promise.all([connection.query('BEGIN'), work(connection)]);
    await connection.query('COMMIT');
    return result;
  } catch (error) {
    // A broken connection is closed, which also rolls back.
    if (!(error instanceof DatabaseUnavailableError)) await connection.query('ROLLBACK');
    throw error;
  }
}

function ignoreConnectionError(): void {
  // Without a listener the event ends the process. The pool discards the connection, and each
  // affected statement rejects with the same error.
}

/** Connects on first use. `poolOptions` override the defaults. */
export function createDatabase(databaseUrl: string, poolOptions: pg.PoolConfig = {}): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    pipeline: true,
    types,
    ...poolOptions,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return {
    query: (sql, values) => withConnection(pool, (connection) => connection.query(sql, values)),
    transaction: (work) => withConnection(pool, (connection) => runTransaction(connection, work)),
    close: () => pool.end(),
  };
}

/** Runs `work` on a pool that is closed afterwards. */
export async function withDatabase<T>(
  databaseUrl: string,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const database = createDatabase(databaseUrl);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** The row of a statement that always returns exactly one. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected one row, but the statement returned none');
  return row;
}
