import type { Queryable } from './database.ts';
import { DatabaseUnavailableError } from './errors.ts';

/** Statements run in the order issued. Those issued without an await between share a round trip. */
export interface Transaction extends Queryable {
  /** Issues a statement without waiting for it. If it fails, the transaction rejects. */
  enqueue(sql: string, values?: unknown[]): void;
}

/** Commits if `work` and every enqueued statement succeed, and rolls back otherwise. */
export async function runTransaction<T>(
  connection: Queryable,
  work: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  let isOpen = true;
  const enqueuedErrors: unknown[] = [];
  const transaction: Transaction = {
    // A concurrent branch of `work` may outlive the failure of another; it must not write then.
    query: (sql, values) =>
      isOpen
        ? connection.query(sql, values)
        : Promise.reject(new Error('The transaction has ended')),
    enqueue(sql, values) {
      transaction.query(sql, values).catch((error: unknown) => enqueuedErrors.push(error));
    },
  };
  try {
    transaction.enqueue('BEGIN');
    const result = await work(transaction);
    isOpen = false;
    // After a failed statement PostgreSQL answers COMMIT with a rollback, not with an error.
    await connection.query('COMMIT');
    if (enqueuedErrors.length > 0) throw enqueuedErrors[0];
    return result;
  } catch (error) {
    isOpen = false;
    // Later statements report only that the transaction is aborted; the first one has the cause.
    const cause = enqueuedErrors[0] ?? error;
    // A broken connection is closed, which also rolls back.
    if (!(cause instanceof DatabaseUnavailableError)) await connection.query('ROLLBACK');
    throw cause;
  }
}
