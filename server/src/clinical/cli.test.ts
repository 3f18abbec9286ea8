import { execFile } from 'node:child_process';
import { basename, dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import {
  createGlucoseCsv,
  createTestPatient,
  withTemporaryFile,
} from '../../test/clinicalFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';
import { findValidLinkCodes } from './linkCodeRepository.ts';

const CLI_PATH = fileURLToPath(new URL('cli.ts', import.meta.url));
const server = useTestServer();

function runCli(cliArguments, environment = {}) {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl, ...environment };
  const nodeArguments = ['--import', 'tsx', CLI_PATH, ...cliArguments];
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArguments, { env }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('prints the help without a database', async () => {
  const result = await runCli(['--help'], { DATABASE_URL: '' });
  expect(result).toMatchObject({ status: 0, stdout: expect.stringContaining('remove-import') });
});

test('prints a valid code as the last line of issue-code', async () => {
  const { stdout } = await runCli(['issue-code', '--name', '山田 花']);
  const code = stdout.trimEnd().split('\n').at(-1);
  expect(await findValidLinkCodes(server.database, [code])).toEqual(new Set([code]));
});

test("imports a path relative to the caller's directory and reports the result", async () => {
  const { code } = await createTestPatient(server.database);
  const { stdout } = await withTemporaryFile(createGlucoseCsv('98'), (filePath) =>
    runCli(['import', basename(filePath), '--code', code], { INIT_CWD: dirname(filePath) }),
  );
  expect(stdout).toMatch(/^Import id: \d+\nPatient: 山田 花\nAdded: 1\nUpdated: 0\n/);
});

test('exits with status 1 and a single line for a faulty file', async () => {
  const { code } = await createTestPatient(server.database);
  const result = await withTemporaryFile(createGlucoseCsv(''), (filePath) =>
    runCli(['import', filePath, '--code', code]),
  );
  const stderr = 'row 2, column value (結果値): the cell is empty.\n';
  expect(result).toEqual({ status: 1, stdout: '', stderr });
});
