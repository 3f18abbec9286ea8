import { expect, test } from 'vitest';
import { createMeal } from '../test/factories.ts';
import { saveRecord } from '../test/records.ts';
import { signIn } from '../test/signIn.ts';
import { useTestAccount, useTestServer } from '../test/testServer.ts';

const server = useTestServer();
const account = useTestAccount(server);

async function readLog() {
  // A request is logged when its response closes, which the next response follows.
  await server.get('/health');
  return server.logLines.join('');
}

test('a request is logged with its path template and status', async () => {
  await saveRecord(account, 'meals', createMeal(account.profileId));

  expect(await readLog()).toContain('"method":"put","path":"/meals/{id}","status":200');
});

test('a sign-in logs neither the address nor a token', async () => {
  const device = await signIn(server, account.email);
  await device.get('/profiles');

  expect(await readLog()).not.toMatch(
    new RegExp(`${account.email}|${device.accessToken}|${device.refreshToken}`),
  );
});

test('a link code in the URL is not logged', async () => {
  await account.get('/clinical/AB01-CD23-EF45/tests');

  expect(await readLog()).not.toContain('AB01');
});

test('a database error is logged with its code but without the value that it quotes', async () => {
  const error = await server.database
    .query('SELECT $1::integer', ['Hana\nTaro'])
    .catch((cause) => cause);

  server.dependencies.logger.error({ error }, 'Failed');

  expect(await readLog()).toContain('"code":"22P02"');
  expect(await readLog()).not.toMatch(/Hana|Taro/);
});
