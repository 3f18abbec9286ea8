import { createStorageStandIn } from '../../../dev/standIns/storage';
import { SIGN_IN_CODE, TEST_EMAIL } from '../../../test/api/inMemoryApi';
import { createMeal, PROFILE_ID } from '../../../test/factories/records';
import { createTestServices } from '../../../test/support/createTestServices';
import {
  createSeededApi,
  getSession,
  relaunchApp,
  startManager,
  startTestApp,
} from '../../../test/support/startTestApp';

const OTHER_EMAIL = 'hana@example.com';
const TODAY = { from: '2026-06-15', to: '2026-06-15' };

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function startAppWithUnsentMeal() {
  const api = createSeededApi();
  const app = await startTestApp(api);
  app.services.network.setConnected(false);
  await app.store.saveRecord('meals', createMeal(), null);
  return { api, app };
}

async function startExpiredApp() {
  const { api, app } = await startAppWithUnsentMeal();
  api.revokeSessions();
  app.services.network.setConnected(true);
  await flushPromises();
  return { api, app };
}

async function signInAs({ manager, services }, email) {
  services.network.setConnected(true);
  await manager.verifyCode({ email, code: SIGN_IN_CODE });
  const session = getSession(manager);
  await session.sync.syncNow();
  return session;
}

describe('launch', () => {
  it('restores the session and its records while offline', async () => {
    const { app } = await startAppWithUnsentMeal();
    const { store } = await relaunchApp(app);
    expect(await store.listMeals(PROFILE_ID, TODAY)).toHaveLength(1);
  });

  it('resets a keychain item that has outlived an uninstallation', async () => {
    const { services } = await startTestApp(createSeededApi());
    const manager = await startManager({ ...services, storage: createStorageStandIn() });
    expect(manager.getState().status).toBe('signedOut');
    expect(await services.keychain.readSecret()).toBeNull();
  });

  it('stays signed in while the keychain is unreadable, and syncs afterwards', async () => {
    const { api, app } = await startAppWithUnsentMeal();
    await app.manager.stop();
    app.services.keychain.setLocked(true);
    app.services.network.setConnected(true);
    const { sync, services } = await relaunchApp(app);
    services.keychain.setLocked(false);
    await sync.syncNow();
    expect(api.listRecords(TEST_EMAIL, 'meals')).toHaveLength(1);
  });

  it('erases nothing when the storage is unreadable', async () => {
    const { manager, services } = await startTestApp(createSeededApi());
    await manager.stop();
    jest.spyOn(services.storage, 'getMany').mockRejectedValueOnce(new Error('Disk I/O error'));
    await expect(startManager(services)).rejects.toThrow('Disk I/O error');
    expect((await startManager(services)).getState().status).toBe('signedIn');
  });
});

describe('sign-in', () => {
  it('keeps the queue of a device whose session key is corrupt', async () => {
    const { api, app } = await startAppWithUnsentMeal();
    await app.manager.stop();
    await app.services.storage.setMany({ session: '{"accountId":' });
    await signInAs({ ...app, manager: await startManager(app.services) }, TEST_EMAIL);
    expect(api.listRecords(TEST_EMAIL, 'meals')).toHaveLength(1);
  });

  it('rejects a wrong code with its field issue', async () => {
    const manager = await startManager(
      createTestServices({ httpAdapter: createSeededApi().adapter }),
    );
    await expect(manager.verifyCode({ email: TEST_EMAIL, code: '999999' })).rejects.toMatchObject({
      issues: [{ field: 'code', code: 'invalidCode' }],
    });
  });
});

describe('sign-out', () => {
  it('erases the storage and the keychain while offline, but not the preferences', async () => {
    const { app } = await startAppWithUnsentMeal();
    await app.services.storage.setMany({ preferences: '{}' });
    await app.manager.signOut();
    expect(await app.services.storage.getAllKeys()).toEqual(['preferences']);
    expect(await app.services.keychain.readSecret()).toBeNull();
  });

  it('cancels the notifications', async () => {
    const { manager, services } = await startTestApp(createSeededApi());
    const cancelAll = jest.spyOn(services.notifications, 'cancelAll');
    await manager.signOut();
    expect(cancelAll).toHaveBeenCalled();
  });

  it('deletes the downloads', async () => {
    const { manager, services } = await startTestApp(createSeededApi());
    const deleteDownloads = jest.spyOn(services.fileSharing, 'deleteDownloads');
    await manager.signOut();
    expect(deleteDownloads).toHaveBeenCalled();
  });

  it('ends the session on the server', async () => {
    const api = createSeededApi();
    await (await startTestApp(api)).manager.signOut();
    await flushPromises();
    expect(api.requests.at(-1)).toMatchObject({ path: '/auth/sign-out' });
  });

  it('stores nothing from a pull that was in flight', async () => {
    const api = createSeededApi();
    const { manager, sync, services } = await startTestApp(api);
    api.seed(TEST_EMAIL, 'meals', [createMeal()]);
    api.delayMs = Infinity;
    const runningSync = sync.syncNow();
    await flushPromises();
    api.delayMs = 0;
    await manager.signOut();
    await runningSync;
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it('refuses a later write to the old store', async () => {
    const { manager, store } = await startTestApp(createSeededApi());
    await manager.signOut();
    await expect(store.saveRecord('meals', createMeal(), null)).rejects.toMatchObject({
      code: 'closed',
    });
  });

  it('finishes an interrupted erasure at the next launch', async () => {
    const { manager, services } = await startTestApp(createSeededApi());
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Killed'));
    await manager.signOut();
    await startManager(services);
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it('shows and sends nothing of the account to the next one', async () => {
    const { api, app } = await startAppWithUnsentMeal();
    await app.manager.signOut();
    const { store } = await signInAs(app, OTHER_EMAIL);
    expect(await store.listProfiles()).toEqual([]);
    expect(api.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
  });
});

describe('an expired session', () => {
  it('returns to sign-in with the email address, also after a relaunch', async () => {
    const { app } = await startExpiredApp();
    const expectedState = { status: 'signedOut', email: TEST_EMAIL, reason: 'expired' };
    expect(app.manager.getState()).toEqual(expectedState);
    expect((await startManager(app.services)).getState()).toEqual(expectedState);
  });

  it('sends its queue after a sign-in with the same address', async () => {
    const { api, app } = await startExpiredApp();
    await signInAs(app, TEST_EMAIL);
    expect(api.listRecords(TEST_EMAIL, 'meals')).toHaveLength(1);
  });

  it('is erased by a sign-in with another address', async () => {
    const { app } = await startExpiredApp();
    await signInAs(app, OTHER_EMAIL);
    const keys = await app.services.storage.getAllKeys();
    expect(keys.filter((key) => key.includes(app.accountId))).toEqual([]);
  });
});
