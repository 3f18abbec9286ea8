import { beforeEach, describe, expect, test } from 'vitest';
import { advanceClock } from '../test/clock.ts';
import { receiveCode } from '../test/signIn.ts';
import { useTestServer } from '../test/testServer.ts';
import { deleteExpiredRows } from './cleanup.ts';

const server = useTestServer();

async function countRows(table) {
  return (await server.database.query(`SELECT FROM ${table}`)).length;
}

describe.each([
  ['request_counts', { seconds: 30 }, { minutes: 1 }],
  ['sign_in_codes', { minutes: 9 }, { minutes: 10 }],
  ['rate_limits', { minutes: 59 }, { minutes: 60 }],
  ['sessions', { days: 179 }, { days: 180 }],
  ['refresh_tokens', { days: 179 }, { days: 180 }],
  ['deleted_accounts', { days: 729 }, { days: 730 }],
])('%s', (table, beforeExpiry, lifetime) => {
  beforeEach(async () => {
    const account = await server.createAccount();
    await account.get('/profiles').expect(200);
    await receiveCode(server, account.email);
    await (await server.createAccount()).delete('/account').expect(204);
  });

  test('keeps a row until it expires', async () => {
    advanceClock(beforeExpiry);

    await deleteExpiredRows(server.database);

    expect(await countRows(table)).toBeGreaterThan(0);
  });

  test('loses its expired rows', async () => {
    advanceClock(lifetime);

    await deleteExpiredRows(server.database);

    expect(await countRows(table)).toBe(0);
  });
});
