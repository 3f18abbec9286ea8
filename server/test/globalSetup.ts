import { runCommand } from '../src/operatorError.ts';
import { assertCanCreateDatabases } from './temporaryDatabase.ts';

/** Ends the run with one message, instead of one connection error per test file. */
export async function setup(): Promise<void> {
  await runCommand(assertCanCreateDatabases);
  if (process.exitCode) process.exit();
}
