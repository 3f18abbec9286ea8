import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { advanceClock } from '../../test/clock.ts';
import {
  createCheck,
  createDoseLog,
  createMeal,
  createMedication,
  createProfile,
  createVital,
} from '../../test/factories.ts';
import { listItems, putRecord, saveRecord } from '../../test/records.ts';
import { signIn } from '../../test/signIn.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
const account = useTestAccount(server);

async function listTablesContaining(text) {
  const tables = await server.database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const names = [];
  for (const { tablename } of tables) {
    const rows = await server.database.query(
      `SELECT FROM ${tablename} AS row WHERE strpos(row::text, $1) > 0`,
      [text],
    );
    if (rows.length > 0) names.push(tablename);
  }
  return names;
}

test('deleting the account leaves no row that names it', async () => {
  const medication = await saveRecord(account, 'medications', createMedication(account.profileId));
  await saveRecord(account, 'dose-logs', createDoseLog(medication.id));
  await saveRecord(account, 'vitals', createVital(account.profileId));
  await saveRecord(account, 'meals', createMeal(account.profileId));
  await saveRecord(account, 'checks', createCheck(account.profileId));
  await account.delete(`/meals/${randomUUID()}`).expect(204);
  await putRecord(account, 'profiles', createProfile({ clinicalLinkCode: 'unknown' })).expect(422);

  await account.delete('/account').expect(204);

  expect(await listTablesContaining(account.accountId)).toEqual([]);
});

test("deleting the account ends its other devices' sessions", async () => {
  const otherDevice = await signIn(server, account.email);

  await account.delete('/account').expect(204);

  expect((await otherDevice.get('/profiles')).status).toBe(401);
});

test('signing in after a deletion starts an empty account', async () => {
  await account.delete('/account').expect(204);

  const device = await signIn(server, account.email);

  expect((await device.get('/profiles')).body.items).toEqual([]);
});

test('deleting the account leaves other accounts intact', async () => {
  const otherAccount = await server.createAccount();

  await account.delete('/account').expect(204);

  expect(await listItems(otherAccount, 'profiles')).toHaveLength(1);
});

test('writes that race with the deletion either succeed or are a 401', async () => {
  const writeVital = () => putRecord(account, 'vitals', createVital(account.profileId));

  const responses = await Promise.all([
    writeVital(),
    account.delete('/account'),
    writeVital(),
    writeVital(),
  ]);

  expect([200, 204, 401]).toEqual(expect.arrayContaining(responses.map(({ status }) => status)));
});

test('deleting the account leaves no row with its address', async () => {
  await account.delete('/account').expect(204);

  expect(await listTablesContaining(account.email)).toEqual([]);
});

describe('the account status', () => {
  async function isDeleted(accountId) {
    return (await server.post('/auth/account-status', { accountId }).expect(200)).body.isDeleted;
  }

  test('is deleted after a deletion', async () => {
    await account.delete('/account').expect(204);

    expect(await isDeleted(account.accountId)).toBe(true);
  });

  test('is not deleted after a sign-out', async () => {
    await account.post('/auth/sign-out').expect(204);

    expect(await isDeleted(account.accountId)).toBe(false);
  });

  test('is not deleted for an id that the database lacks', async () => {
    expect(await isDeleted(randomUUID())).toBe(false);
  });

  test('forgets a deletion after two years', async () => {
    await account.delete('/account').expect(204);

    advanceClock({ days: 730 });

    expect(await isDeleted(account.accountId)).toBe(false);
  });
});
