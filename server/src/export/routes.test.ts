import { get } from 'node:http';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { insertHeartRates, requestExport } from '../../test/exportFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';

const FROM_OTHER_TRANSACTIONS = `FROM pg_stat_activity
  WHERE datname = current_database() AND backend_type = 'client backend'
    AND xact_start IS NOT NULL AND pid <> pg_backend_pid()`;

const server = useTestServer();

/** Its FHIR export exceeds the socket buffers, so it stays open until the body is read. */
async function createLargeAccount() {
  const account = await server.createAccount();
  await insertHeartRates(server.database, account, 40_000);
  return account;
}

test.each([
  ['csv', 'application/zip'],
  ['fhir', 'application/fhir+json'],
])('sends %s as an attachment of type %s', async (format, mediaType) => {
  const response = await requestExport(
    server.url,
    await server.createAccount(),
    `format=${format}`,
  );
  expect(response.headers.get('content-type')).toContain(mediaType);
  expect(response.headers.get('content-disposition')).toMatch(/^attachment/);
});

test("responds with 404 for another account's profile", async () => {
  const { profileId } = await server.createAccount();
  const otherAccount = await server.createAccount();
  const response = await otherAccount.get(`/profiles/${profileId}/export`, { format: 'csv' });
  expect([response.status, response.type]).toEqual([404, 'application/problem+json']);
});

test('responds with 401 without an access token', async () => {
  const { profileId } = await server.createAccount();
  expect((await server.get(`/profiles/${profileId}/export`, { format: 'csv' })).status).toBe(401);
});

test('responds with 422 to an unknown format', async () => {
  const response = await requestExport(server.url, await server.createAccount(), 'format=xml');
  expect(response.status).toBe(422);
});

test('aborts the download when the database connection is lost', async () => {
  const response = await requestExport(server.url, await createLargeAccount(), 'format=fhir');
  await server.database.query(`SELECT pg_terminate_backend(pid) ${FROM_OTHER_TRANSACTIONS}`);
  await expect(response.arrayBuffer()).rejects.toThrow();
});

describe('with two running exports of one account', () => {
  let account;
  let runningExports;

  // After a cancellation fetch opens an unused connection, which would delay the server's shutdown.
  function startExport() {
    const url = `${server.url}/profiles/${account.profileId}/export?format=fhir`;
    const headers = { Authorization: `Bearer ${account.accessToken}` };
    return new Promise((resolve) => get(url, { headers }, resolve));
  }

  async function getNextStatus() {
    return (await startExport()).destroy().statusCode;
  }

  async function countOpenTransactions() {
    const rows = await server.database.query(`SELECT ${FROM_OTHER_TRANSACTIONS}`);
    return rows.length;
  }

  beforeEach(async () => {
    account = await createLargeAccount();
    runningExports = [await startExport(), await startExport()];
  });

  afterEach(async () => {
    for (const response of runningExports) response.destroy();
    await vi.waitUntil(async () => (await countOpenTransactions()) === 0, { timeout: 10_000 });
  });

  test('responds with 429 to a third', async () => {
    expect(await getNextStatus()).toBe(429);
  });

  test('accepts a third after one is cancelled', async () => {
    runningExports[0].destroy();

    await expect.poll(getNextStatus, { timeout: 10_000 }).toBe(200);
  });
});
