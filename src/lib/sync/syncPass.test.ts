import { TEST_EMAIL } from '../../../test/api/inMemoryApi';
import {
  createDoseLog,
  createFamilyProfile,
  createMeal,
  createMedication,
  createVital,
  FAMILY_PROFILE_ID,
  PROFILE_ID,
} from '../../../test/factories/records';
import { createTestServices } from '../../../test/support/createTestServices';
import { signIn } from '../../../test/support/signIn';
import {
  createSeededApi,
  launchApp,
  relaunchApp,
  startTestApp,
} from '../../../test/support/startTestApp';

const TODAY = { from: '2026-06-15', to: '2026-06-15' };
const JUNE = { from: '2026-06-01', to: '2026-06-30' };
const TOO_LONG = [{ field: 'description', code: 'tooLong', max: 300 }] as const;

async function startOfflineApp(api) {
  const app = await startTestApp(api);
  app.services.network.setConnected(false);
  api.requests.length = 0;
  return app;
}

async function reconnectApp(app) {
  app.services.network.setConnected(true);
  await app.sync.syncNow();
}

const listRoutes = (api) => api.requests.map(({ method, path }) => `${method} ${path}`);
const listIds = (records) => records.map(({ id }) => id).sort();

describe('push', () => {
  it('sends consecutive writes of a resource as one batch, in order, and then pulls', async () => {
    const api = createSeededApi();
    const app = await startOfflineApp(api);
    await app.store.saveRecords('meals', [createMeal(), createMeal()]);
    await app.store.saveRecord('vitals', createVital(), null);
    await app.store.saveRecord('meals', createMeal(), null);
    await reconnectApp(app);
    expect(listRoutes(api)).toEqual(['PUT /meals', 'PUT /vitals', 'PUT /meals', 'GET /changes']);
  });

  it('sends at most 500 records in a batch', async () => {
    const api = createSeededApi();
    const app = await startOfflineApp(api);
    await app.store.saveRecords(
      'meals',
      Array.from({ length: 501 }, () => createMeal()),
    );
    await reconnectApp(app);
    expect(api.requests.map(({ body }) => body?.items.length)).toEqual([500, 1, undefined]);
  });

  it('keeps a batch of long Japanese notes under 1 MB', async () => {
    const api = createSeededApi();
    const app = await startOfflineApp(api);
    const note = '𠮷'.repeat(500);
    await app.store.saveRecords(
      'vitals',
      Array.from({ length: 500 }, () => createVital({ note })),
    );
    await reconnectApp(app);
    const sizes = api.requests.map(({ body }) => Buffer.byteLength(JSON.stringify(body ?? '')));
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
    expect(api.listRecords(TEST_EMAIL, 'vitals')).toHaveLength(500);
  });

  it('sends a parent before its child, although the parent was edited later', async () => {
    const api = createSeededApi();
    const app = await startOfflineApp(api);
    const profile = await app.store.saveRecord('profiles', createFamilyProfile(), null);
    await app.store.saveRecord('meals', createMeal({ profileId: profile.id }), null);
    await app.store.saveRecord('profiles', { ...profile, name: 'Hanako' }, profile);
    await reconnectApp(app);
    expect(listRoutes(api)).toEqual(['PUT /profiles', 'PUT /meals', 'GET /changes']);
  });

  it('stores a write once when the app is killed before its response', async () => {
    const api = createSeededApi();
    const app = await startOfflineApp(api);
    const [committed, unsent] = [createVital(), createMeal()];
    await app.store.saveRecord('vitals', committed, null);
    await app.store.saveRecord('meals', unsent, null);
    api.dropNextResponse();
    await reconnectApp(app);
    await relaunchApp(app);
    expect(listIds(api.listRecords(TEST_EMAIL, 'vitals'))).toEqual([committed.id]);
    expect(listIds(api.listRecords(TEST_EMAIL, 'meals'))).toEqual([unsent.id]);
  });

  it('sends the writes behind a rejected record', async () => {
    const api = createSeededApi();
    const app = await startOfflineApp(api);
    const [rejected, accepted] = [createMeal(), createMeal()];
    await app.store.saveRecords('meals', [rejected, accepted]);
    api.rejectRecord(rejected.id, TOO_LONG);
    await reconnectApp(app);
    expect(listIds(api.listRecords(TEST_EMAIL, 'meals'))).toEqual([accepted.id]);
  });

  it('keeps a rejected record and its issues across a relaunch', async () => {
    const api = createSeededApi();
    const app = await startOfflineApp(api);
    const rejected = await app.store.saveRecord('meals', createMeal(), null);
    api.rejectRecord(rejected.id, TOO_LONG);
    await reconnectApp(app);
    const { store } = await relaunchApp(app);
    expect(await store.listMeals(PROFILE_ID, TODAY)).toEqual([rejected]);
    expect(store.getRecordSyncState('meals', rejected.id)).toMatchObject({ issues: TOO_LONG });
  });

  it('marks only the cause when the server refuses a whole batch', async () => {
    const api = createSeededApi();
    const app = await startOfflineApp(api);
    const [refused, accepted] = [createMeal(), createMeal()];
    await app.store.saveRecords('meals', [refused, accepted]);
    api.failNext({ status: 400 });
    api.failNext({ status: 400 });
    await reconnectApp(app);
    expect(app.sync.getStatus().rejectedRecords).toMatchObject([{ record: { id: refused.id } }]);
    expect(listIds(api.listRecords(TEST_EMAIL, 'meals'))).toEqual([accepted.id]);
  });

  it.each([404, 429, 500, 503])('keeps a batch pending after a %i', async (status) => {
    const api = createSeededApi();
    const app = await startOfflineApp(api);
    await app.store.saveRecord('meals', createMeal(), null);
    api.failNext({ status });
    await reconnectApp(app);
    expect(app.sync.getStatus()).toMatchObject({ pendingCount: 1, rejectedRecords: [] });
  });

  it('sends the children of a rejected profile once the profile is accepted', async () => {
    const api = createSeededApi();
    const app = await startOfflineApp(api);
    const profile = await app.store.saveRecord('profiles', createFamilyProfile({ name: '' }), null);
    await app.store.saveRecord('meals', createMeal({ profileId: profile.id }), null);
    await reconnectApp(app);
    await app.store.saveRecord('profiles', { ...profile, name: 'Hana' }, profile);
    await app.sync.syncNow();
    expect(api.listRecords(TEST_EMAIL, 'meals')).toHaveLength(1);
  });
});

describe('conflicts', () => {
  async function startTwoApps(meal) {
    const api = createSeededApi();
    api.seed(TEST_EMAIL, 'meals', [meal]);
    return { api, offlineApp: await startOfflineApp(api), onlineApp: await startTestApp(api) };
  }

  it('keeps the later edit when the earlier one arrives last', async () => {
    const meal = createMeal();
    const { offlineApp, onlineApp } = await startTwoApps(meal);
    const movedMeal = { ...meal, eatenAt: '2026-06-01T08:00:00+09:00' };
    await offlineApp.store.saveRecord('meals', movedMeal, meal);
    onlineApp.services.clock.advanceTime(1_000);
    const winner = await onlineApp.store.saveRecord('meals', { ...meal, waterMl: 200 }, meal);
    await onlineApp.sync.syncNow();
    await reconnectApp(offlineApp);
    expect(await offlineApp.store.listMeals(PROFILE_ID, JUNE)).toEqual([winner]);
  });

  it('does not restore a deleted record with an older queued edit', async () => {
    const meal = createMeal();
    const { offlineApp, onlineApp } = await startTwoApps(meal);
    await offlineApp.store.saveRecord('meals', { ...meal, waterMl: 200 }, meal);
    onlineApp.services.clock.advanceTime(1_000);
    await onlineApp.store.deleteRecord('meals', meal);
    await onlineApp.sync.syncNow();
    await reconnectApp(offlineApp);
    expect(await offlineApp.store.listMeals(PROFILE_ID, TODAY)).toEqual([]);
  });

  it('restores a synced deletion by Undo within the same millisecond', async () => {
    const meal = createMeal();
    const { api, onlineApp } = await startTwoApps(meal);
    const deleted = await onlineApp.store.deleteRecord('meals', meal);
    await onlineApp.sync.syncNow();
    await onlineApp.store.restoreRecord(deleted);
    await onlineApp.sync.syncNow();
    expect(listIds(api.listRecords(TEST_EMAIL, 'meals'))).toEqual([meal.id]);
  });

  it('drops a queued meal of a profile that another device deleted, and sends the rest', async () => {
    const api = createSeededApi();
    api.seed(TEST_EMAIL, 'profiles', [createFamilyProfile()]);
    const [offlineApp, onlineApp] = [await startOfflineApp(api), await startTestApp(api)];
    const ownMeal = createMeal();
    await offlineApp.store.saveRecords('meals', [
      createMeal({ profileId: FAMILY_PROFILE_ID }),
      ownMeal,
    ]);
    await onlineApp.store.deleteRecord('profiles', createFamilyProfile());
    await onlineApp.sync.syncNow();
    await reconnectApp(offlineApp);
    expect(listIds(api.listRecords(TEST_EMAIL, 'meals'))).toEqual([ownMeal.id]);
    expect(await offlineApp.store.listMeals(FAMILY_PROFILE_ID, TODAY)).toEqual([]);
    expect(offlineApp.sync.getStatus()).toMatchObject({ pendingCount: 0, rejectedRecords: [] });
  });

  it('stamps an offline edit with the server time after a relaunch with a slow clock', async () => {
    const app = await startTestApp(createSeededApi());
    app.services.clock.advanceTime(-3_600_000);
    await app.sync.syncNow();
    app.services.network.setConnected(false);
    const { store } = await relaunchApp(app);
    const meal = await store.saveRecord('meals', createMeal(), null);
    expect(meal.updatedAt).toBe('2026-06-15T03:30:00.500Z');
  });
});

describe('pull', () => {
  it('makes one request when nothing is new', async () => {
    const api = createSeededApi();
    const app = await startOfflineApp(api);
    await reconnectApp(app);
    expect(listRoutes(api)).toEqual(['GET /changes']);
  });

  it('writes nothing when nothing is new', async () => {
    const app = await startTestApp(createSeededApi());
    const setMany = jest.spyOn(app.services.storage, 'setMany');
    await app.sync.syncNow();
    expect(setMany).not.toHaveBeenCalled();
  });

  it('resumes an interrupted first pull at its last stored page', async () => {
    const api = createSeededApi();
    api.seed(
      TEST_EMAIL,
      'meals',
      Array.from({ length: 600 }, () => createMeal()),
    );
    let isInterrupting = true;
    const services = createTestServices({
      httpAdapter: (config) => {
        api.isReachable = !(isInterrupting && config.params?.cursor);
        return api.adapter(config);
      },
    });
    await signIn(services);
    isInterrupting = false;
    api.requests.length = 0;

    const app = await launchApp(services);

    expect(api.requests[0].query.cursor).toBe('1.500');
    expect(app.sync.getStatus()).toMatchObject({ isFirstPullComplete: true, pulledCount: 601 });
  });

  it('sends every record and deletion again after a 410', async () => {
    const api = createSeededApi();
    const app = await startTestApp(api);
    const deletedVital = await app.store.saveRecord('vitals', createVital(), null);
    await app.store.deleteRecord('vitals', deletedVital);
    await app.store.saveRecord('medications', createMedication(), null);
    await app.store.saveRecord('dose-logs', createDoseLog(), null);
    await app.sync.syncNow();
    api.resetEpoch();
    api.requests.length = 0;
    await app.sync.syncNow();
    expect(listRoutes(api)).toEqual([
      'GET /changes',
      'GET /changes/start',
      `DELETE /vitals/${deletedVital.id}`,
      'PUT /profiles',
      'PUT /medications',
      'PUT /dose-logs',
      'GET /changes',
    ]);
  });
});
