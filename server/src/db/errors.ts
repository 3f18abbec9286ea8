import { userInfo } from 'node:os';
import pg from 'pg';
import { OperatorError } from '../operatorError.ts';

// SQLSTATE classes: connection exception, deadlock, insufficient resources, operator intervention,
// system error; and a read-only transaction (a demoted primary) or an idle-in-transaction timeout.
const UNAVAILABLE_STATE_PATTERN = /^(08|40|53|57|58|25006|25P03)/;

function getFix(cause: unknown): string {
  switch (cause instanceof pg.DatabaseError ? cause.code : undefined) {
    case '28000':
      return `Create the role (sudo -u postgres createuser --createdb ${userInfo().username}), or name another in DATABASE_URL.`;
    case '28P01':
      return 'Correct the user and password in DATABASE_URL.';
    case '3D000':
      return 'Create the database with createdb, or name another in DATABASE_URL.';
    default:
      return 'Start PostgreSQL 15 or later, or set DATABASE_URL to the address of a running server.';
  }
}

function describeCause(cause: unknown): string {
  if (cause instanceof AggregateError) return describeCause(cause.errors[0]);
  return cause instanceof Error ? cause.message : String(cause);
}

/** No connection could be opened, or it was lost. The API responds with 503. */
export class DatabaseUnavailableError extends OperatorError {
  override readonly name = 'DatabaseUnavailableError';

  constructor(cause: unknown) {
    super(`PostgreSQL is unavailable: ${describeCause(cause)}\n${getFix(cause)}`, { cause });
  }
}

/** Rethrows the error of a statement as it is, and any other as `DatabaseUnavailableError`. */
export function rethrowQueryError(error: unknown): never {
  const isStatementError =
    error instanceof pg.DatabaseError && !UNAVAILABLE_STATE_PATTERN.test(error.code ?? '');
  throw isStatementError ? error : new DatabaseUnavailableError(error);
}
