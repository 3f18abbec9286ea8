import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createApiClient } from '../apiClient.ts';
import {
  createCheck,
  createDoseLog,
  createMeal,
  createMedication,
  createVital,
  DATE,
} from '../factories.ts';
import { listAwards, pullChanges, saveRecord } from '../records.ts';
import { createEmptyDatabase } from '../temporaryDatabase.ts';
import { startTestServer, useTestServer } from '../testServer.ts';

const runProgram = promisify(execFile);

const server = useTestServer();

let restoredDatabase;
let restoredServer;
let device;
let feedAtBackup;
let feedAfterRestore;
let lastFeed;

/** The backup and restore steps of docs/operations.md. */
async function restoreBackup(backup, databaseUrl) {
  const restore = runProgram('pg_restore', [
    '--single-transaction',
    '--no-owner',
    '--dbname',
    databaseUrl,
  ]);
  restore.child.stdin.end(backup);
  await restore;
  await runProgram('npm', ['run', 'reset-epoch'], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

function listRecords({ changes }) {
  return changes.map(({ record }) => record);
}

beforeAll(async () => {
  const account = await server.createAccount();
  const medication = await saveRecord(account, 'medications', createMedication(account.profileId));
  await saveRecord(account, 'dose-logs', createDoseLog(medication.id));
  await saveRecord(account, 'vitals', createVital(account.profileId, { note: '朝の血圧' }));
  await saveRecord(account, 'checks', createCheck(account.profileId));
  feedAtBackup = await pullChanges(account);
  const dump = await runProgram('pg_dump', ['--format=custom', server.databaseUrl], {
    encoding: 'buffer',
  });
  await saveRecord(account, 'meals', createMeal(account.profileId));
  lastFeed = await pullChanges(account);

  restoredDatabase = await createEmptyDatabase();
  await restoreBackup(dump.stdout, restoredDatabase.url);
  restoredServer = await startTestServer(restoredDatabase.url);
  device = { ...account, ...createApiClient(restoredServer.url, account.accessToken) };
  feedAfterRestore = await pullChanges(device);
}, 120_000);

afterAll(async () => {
  await restoredServer?.close();
  await restoredDatabase?.drop();
});

test('a cursor from before the restore is a 410', async () => {
  expect((await device.get('/changes', { cursor: feedAtBackup.cursor })).status).toBe(410);
});

test('the restored database has the records of the backup', () => {
  expect(feedAfterRestore.changes).toEqual(feedAtBackup.changes);
});

test('a device that sends its records again restores the later ones, with their points', async () => {
  for (const { resource, record } of lastFeed.changes) await saveRecord(device, resource, record);

  expect(listRecords(await pullChanges(device))).toEqual(listRecords(lastFeed));
  expect(await listAwards(device)).toContain(`${DATE} mealLogged 5`);
});
