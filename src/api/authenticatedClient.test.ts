import { createInMemoryApi, SIGN_IN_CODE, TEST_EMAIL } from '../../test/api/inMemoryApi';
import { createTestClock } from '../../test/support/createTestServices';
import { verifyCode } from './auth';
import { createAuthenticatedClient } from './authenticatedClient';
import { createClient } from './client';

async function createSignedInClient() {
  const clock = createTestClock();
  const api = createInMemoryApi(clock);
  const transport = { apiBaseUrl: 'http://localhost', httpAdapter: api.adapter };
  const tokens = await verifyCode(createClient(transport), {
    email: TEST_EMAIL,
    code: SIGN_IN_CODE,
  });
  api.requests.length = 0;
  const options = {
    ...transport,
    clock,
    tokenStorage: { readTokens: jest.fn(async () => tokens), writeTokens: jest.fn(async () => {}) },
    onSessionExpired: jest.fn(),
    onReachability: jest.fn(),
  };
  const { client } = createAuthenticatedClient(options);
  const listPaths = () => api.requests.map(({ path }) => path);
  return { ...options, api, listPaths, sendRequest: () => client.get('/profiles') };
}

it('refreshes ahead of the expiry', async () => {
  const { clock, sendRequest, listPaths } = await createSignedInClient();
  clock.advanceTime(14.5 * 60_000);
  await sendRequest();
  expect(listPaths()).toEqual(['/auth/refresh', '/profiles']);
});

it('refreshes once and retries each of five requests that get 401 together', async () => {
  const { api, sendRequest, listPaths } = await createSignedInClient();
  api.expireAccessTokens();
  await Promise.all(Array.from({ length: 5 }, sendRequest));
  const fiveRequests = Array(5).fill('/profiles');
  expect(listPaths()).toEqual([...fiveRequests, '/auth/refresh', ...fiveRequests]);
});

it('expires the session when the refresh is refused', async () => {
  const { api, sendRequest, onSessionExpired } = await createSignedInClient();
  api.revokeSessions();
  await expect(sendRequest()).rejects.toMatchObject({ status: 401 });
  expect(onSessionExpired).toHaveBeenCalled();
});

it('expires the session when the retry gets a second 401', async () => {
  const { api, sendRequest, onSessionExpired } = await createSignedInClient();
  [1, 2].forEach(() => api.failNext({ path: '/profiles', status: 401 }));
  await expect(sendRequest()).rejects.toMatchObject({ status: 401 });
  expect(onSessionExpired).toHaveBeenCalled();
});

describe.each([
  ['is dropped', (api) => api.dropNextResponse({ path: '/auth/refresh' })],
  ['is 503', (api) => api.failNext({ path: '/auth/refresh', status: 503 })],
])('when the refresh response %s', (_name, injectFault) => {
  async function failRefresh() {
    const context = await createSignedInClient();
    context.api.expireAccessTokens();
    injectFault(context.api);
    await context.sendRequest().catch(() => undefined);
    return context;
  }

  it('reports the server unreachable and keeps the session', async () => {
    const { onReachability, onSessionExpired } = await failRefresh();
    expect(onReachability).toHaveBeenLastCalledWith(false);
    expect(onSessionExpired).not.toHaveBeenCalled();
  });

  it('succeeds on the next request', async () => {
    const { sendRequest } = await failRefresh();
    await expect(sendRequest()).resolves.toMatchObject({ status: 200 });
  });
});

it('repeats a failed keychain write with the next request', async () => {
  const { api, sendRequest, tokenStorage } = await createSignedInClient();
  api.expireAccessTokens();
  tokenStorage.writeTokens.mockRejectedValueOnce(new Error('The keychain is locked'));
  await sendRequest();
  await sendRequest();
  expect(tokenStorage.writeTokens).toHaveBeenCalledTimes(2);
});

it('reads an unknown field error code as invalid', async () => {
  const { api, sendRequest } = await createSignedInClient();
  api.failNext({ status: 422, errors: [{ field: 'name', code: 'fromNewerServer' }] });
  await expect(sendRequest()).rejects.toMatchObject({
    issues: [{ field: 'name', code: 'invalid' }],
  });
});
