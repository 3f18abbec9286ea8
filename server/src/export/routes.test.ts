import { get } from 'node:http';
import { expect, test } from 'vitest';
import { insertHeartRates, requestExport } from '../../test/exportFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';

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
  await server.database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend'
       AND xact_start IS NOT NULL AND pid <> pg_backend_pid()`,
  );
  await expect(response.arrayBuffer()).rejects.toThrow();
});

test('refuses a third export of one account until a running one is cancelled', async () => {
  const { profileId, accessToken } = await createLargeAccount();
  // After a cancellation fetch opens an unused connection, which would delay the server's shutdown.
  const startExport = () =>
    new Promise((resolve) => {
      const headers = { Authorization: `Bearer ${accessToken}` };
      get(`${server.url}/profiles/${profileId}/export?format=fhir`, { headers }, resolve);
    });
  const getNextStatus = async () => (await startExport()).destroy().statusCode;
  const runningExports = [await startExport(), await startExport()];
  expect(await getNextStatus()).toBe(429);
  for (const response of runningExports) response.destroy();
  await expect.poll(getNextStatus, { timeout: 10_000 }).toBe(200);
});
