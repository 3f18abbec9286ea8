import { SIGN_IN_CODE, TEST_EMAIL } from '../../../test/api/inMemoryApi';
import {
  createSeededApi,
  getSession,
  relaunchApp,
  startManager,
  startTestApp,
} from '../../../test/support/startTestApp';
import { signOutOthers } from '../../api/auth';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function listKeys({ services }) {
  await flushPromises();
  return services.storage.getAllKeys();
}

async function getStateAfterSync({ manager, sync }) {
  await sync.syncNow();
  await flushPromises();
  return manager.getState();
}

describe('the device that deletes the account', () => {
  it('is erased', async () => {
    const app = await startTestApp(createSeededApi());
    await app.manager.deleteAccount(app);
    expect(await listKeys(app)).toEqual([]);
  });

  it('is erased at the next launch after a lost response', async () => {
    const api = createSeededApi();
    const app = await startTestApp(api);
    api.dropNextResponse({ path: '/account' });
    await app.manager.deleteAccount(app).catch(() => undefined);
    expect(await listKeys(await relaunchApp(app))).toEqual([]);
  });

  it('keeps its data at an expiry after a request that failed', async () => {
    const api = createSeededApi();
    const app = await startTestApp(api);
    api.failNext({ path: '/account', status: 503 });
    await app.manager.deleteAccount(app).catch(() => undefined);
    api.revokeSessions();
    expect(await getStateAfterSync(app)).toMatchObject({ reason: 'expired' });
  });

  it('reports an expiry if the session had ended before the request', async () => {
    const api = createSeededApi();
    const app = await startTestApp(api);
    api.revokeSessions();
    await app.manager.deleteAccount(app).catch(() => undefined);
    expect(await getStateAfterSync(app)).toMatchObject({ reason: 'expired' });
  });

  it('keeps the session when the server is unreachable', async () => {
    const app = await startTestApp(createSeededApi());
    app.services.network.setConnected(false);
    await expect(app.manager.deleteAccount(app)).rejects.toMatchObject({ kind: 'unreachable' });
    expect(app.manager.getState().status).toBe('signedIn');
  });
});

describe('another device of the account', () => {
  async function startTwoApps() {
    const api = createSeededApi();
    return { api, first: await startTestApp(api), second: await startTestApp(api) };
  }

  /** The session of `second` has ended before `first` deletes the account. */
  async function deleteAccountAfterExpiry() {
    const { api, first, second } = await startTwoApps();
    await signOutOthers(first.client);
    await getStateAfterSync(second);
    await first.manager.deleteAccount(first);
    return { api, second };
  }

  it('is erased by its next sync', async () => {
    const { first, second } = await startTwoApps();
    await first.manager.deleteAccount(first);
    await second.sync.syncNow();
    expect(await listKeys(second)).toEqual([]);
  });

  it('keeps its data when it is only signed out by the first', async () => {
    const { first, second } = await startTwoApps();
    const keys = await listKeys(second);
    await signOutOthers(first.client);
    await second.sync.syncNow();
    expect(await listKeys(second)).toEqual(keys);
  });

  it('keeps its data while the account status is unavailable', async () => {
    const { api, second } = await deleteAccountAfterExpiry();
    api.failNext({ path: '/auth/account-status', status: 404 });
    second.services.lifecycle.enterForeground();
    expect(await listKeys(second)).toContain('session');
  });

  it('is erased on foreground if its session had already ended', async () => {
    const { second } = await deleteAccountAfterExpiry();
    second.services.lifecycle.enterForeground();
    expect(await listKeys(second)).toEqual([]);
  });

  it('is erased on reconnect after an offline launch', async () => {
    const { second } = await deleteAccountAfterExpiry();
    await second.manager.stop();
    second.services.network.setConnected(false);
    await startManager(second.services);
    second.services.network.setConnected(true);
    expect(await listKeys(second)).toEqual([]);
  });

  it('keeps a new sign-in when the status of the deleted account arrives late', async () => {
    const { api, second } = await deleteAccountAfterExpiry();
    api.delayMs = 1_000;
    second.services.lifecycle.enterForeground();
    await flushPromises();
    api.delayMs = 0;
    await second.manager.verifyCode({ email: TEST_EMAIL, code: SIGN_IN_CODE });
    await jest.advanceTimersByTimeAsync(1_000);
    expect(getSession(second.manager).email).toBe(TEST_EMAIL);
  });
});
