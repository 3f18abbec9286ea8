import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { createApiClient } from '../../test/apiClient.ts';
import { advanceClock } from '../../test/clock.ts';
import { signIn } from '../../test/signIn.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';
import { signAccessToken } from './accessTokens.ts';
import { createKeys } from './keys.ts';

const server = useTestServer();
const account = useTestAccount(server);

function postRefresh(refreshToken) {
  return server.post('/auth/refresh', { refreshToken });
}

async function rotateToken(refreshToken) {
  return (await postRefresh(refreshToken).expect(200)).body.refreshToken;
}

async function getStatus(accessToken) {
  return (await createApiClient(server.url, accessToken).get('/profiles')).status;
}

describe('an access token', () => {
  test('is required', async () => {
    const response = await server.get('/profiles').expect(401);

    expect(response.headers['www-authenticate']).toBe('Bearer');
  });

  test('expires after 15 minutes, although it was verified before', async () => {
    await account.get('/profiles').expect(200);

    advanceClock({ minutes: 15 });

    expect(await getStatus(account.accessToken)).toBe(401);
  });

  test('signed with another secret is refused', async () => {
    const { sub: accountId, sid: sessionId } = decodeJwt(account.accessToken);
    const token = await signAccessToken(await createKeys('x'.repeat(32)), { accountId, sessionId });

    expect(await getStatus(token)).toBe(401);
  });

  test('without a signature is refused', async () => {
    expect(await getStatus(new UnsecuredJWT(decodeJwt(account.accessToken)).encode())).toBe(401);
  });
});

describe('a refresh token', () => {
  test('yields a working access token', async () => {
    const { body } = await postRefresh(account.refreshToken);

    expect(await getStatus(body.accessToken)).toBe(200);
  });

  test('that was never issued is a 401', async () => {
    expect((await postRefresh('unknown')).status).toBe(401);
  });

  test('works again when its response was lost', async () => {
    await rotateToken(account.refreshToken);

    expect((await postRefresh(account.refreshToken)).status).toBe(200);
  });

  test('from the first of two responses still works', async () => {
    const firstSuccessor = await rotateToken(account.refreshToken);
    await rotateToken(account.refreshToken);

    expect((await postRefresh(firstSuccessor)).status).toBe(200);
  });

  test('stops working once a successor is used', async () => {
    await rotateToken(await rotateToken(account.refreshToken));

    expect((await postRefresh(account.refreshToken)).status).toBe(401);
  });

  test('of two concurrently used successors, only one works', async () => {
    const successors = [
      await rotateToken(account.refreshToken),
      await rotateToken(account.refreshToken),
    ];

    const responses = await Promise.all(successors.map(postRefresh));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test('expires after 180 days without use', async () => {
    advanceClock({ days: 180 });

    expect((await postRefresh(account.refreshToken)).status).toBe(401);
  });

  test('lasts another 180 days from each use', async () => {
    advanceClock({ days: 179 });
    const successor = await rotateToken(account.refreshToken);
    advanceClock({ days: 179 });

    expect((await postRefresh(successor)).status).toBe(200);
  });
});

describe('signing out', () => {
  test('ends both tokens at once', async () => {
    await account.post('/auth/sign-out').expect(204);

    expect(await getStatus(account.accessToken)).toBe(401);
    expect((await postRefresh(account.refreshToken)).status).toBe(401);
  });

  test('leaves other devices signed in', async () => {
    const otherDevice = await signIn(server, account.email);

    await account.post('/auth/sign-out').expect(204);

    expect(await getStatus(otherDevice.accessToken)).toBe(200);
  });

  test("of the other devices keeps only the caller's session", async () => {
    const otherDevice = await signIn(server, account.email);

    await account.post('/auth/sign-out-others').expect(204);

    expect(await getStatus(otherDevice.accessToken)).toBe(401);
    expect(await getStatus(account.accessToken)).toBe(200);
  });
});
