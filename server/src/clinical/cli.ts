import { userInfo } from 'node:os';
import pg from 'pg';
import { loadDatabaseUrl } from '../config.ts';
import { withDatabase } from '../db/database.ts';
import { OperatorError, runCommand } from '../operatorError.ts';
import { createProgram } from './program.ts';

const UNDEFINED_TABLE_STATE = '42P01';

function rethrowWithMigrationHint(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_STATE) {
    throw new OperatorError('The database lacks its tables. Run: npm --prefix server run migrate');
  }
  throw error;
}

const program = createProgram({
  // Under sudo, the audit row names the person and not the service account.
  actor: `operator:${process.env.SUDO_USER ?? userInfo().username}`,
  // npm runs a script in the package's directory, and passes the caller's as INIT_CWD.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  withDatabase: (work) => withDatabase(loadDatabaseUrl(process.env), work),
});

await runCommand(async () => {
  await program.parseAsync().catch(rethrowWithMigrationHint);
});
