import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../test/apiClient.ts';
import { advanceClock } from '../../test/clock.ts';
import { startTestServer, useTestAccount, useTestServer } from '../../test/testServer.ts';
import { verifyAccessToken } from './accessTokens.ts';
import { countRequests } from './requestCountRepository.ts';

const ENVIRONMENT = { RATE_LIMIT_PER_MINUTE: '2' };

const server = useTestServer(ENVIRONMENT);
const account = useTestAccount(server);

async function exhaustLimit() {
  await account.get('/profiles').expect(200);
  await account.get('/profiles').expect(200);
}

async function connectToSecondServer() {
  const secondServer = await startTestServer(server.databaseUrl, ENVIRONMENT);
  onTestFinished(secondServer.close);
  return createApiClient(secondServer.url, account.accessToken);
}

test('a request above the limit is a 429 with Retry-After', async () => {
  await exhaustLimit();

  const response = await account.get('/profiles').expect(429);

  expect(Number(response.headers['retry-after'])).toBeLessThanOrEqual(60);
});

test('the limit resets after a minute', async () => {
  await exhaustLimit();

  advanceClock({ minutes: 1 });

  expect((await account.get('/profiles')).status).toBe(200);
});

test('the limit does not affect another account', async () => {
  await exhaustLimit();

  expect((await (await server.createAccount()).get('/profiles')).status).toBe(200);
});

test('the limit holds across servers', async () => {
  const client = await connectToSecondServer();

  await exhaustLimit();

  expect((await client.get('/profiles')).status).toBe(429);
});

test('a sign-out takes effect at once on another server', async () => {
  const client = await connectToSecondServer();
  await client.get('/profiles').expect(200);

  await account.post('/auth/sign-out').expect(204);

  expect((await client.get('/profiles')).status).toBe(401);
});

test('an account deletion takes effect at once on another server', async () => {
  const client = await connectToSecondServer();
  await client.get('/profiles').expect(200);

  await account.delete('/account').expect(204);

  expect((await client.get('/profiles')).status).toBe(401);
});

test('concurrent requests to two servers cannot exceed the limit', async () => {
  const clients = [account, await connectToSecondServer()];

  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => clients[index % 2].get('/profiles')),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, ...Array(18).fill(429)]);
});

test('requests that share one statement each get their own result', async () => {
  const session = await verifyAccessToken(server.dependencies.keys, account.accessToken);
  const endedSession = { ...session, sessionId: randomUUID() };
  const sessions = [session, endedSession, session, session];

  const admissions = await countRequests(server.database, sessions, 2);

  expect(admissions.toSorted((left, right) => left.index - right.index)).toEqual([
    { index: 0, retryAt: null },
    { index: 2, retryAt: null },
    { index: 3, retryAt: expect.any(Date) },
  ]);
});

test('concurrent requests of a live and an ended session each get their own status', async () => {
  const signedOutAccount = await server.createAccount();
  await signedOutAccount.post('/auth/sign-out').expect(204);

  const responses = await Promise.all(
    [account, signedOutAccount, account].map((client) => client.get('/profiles')),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 401, 200]);
});
