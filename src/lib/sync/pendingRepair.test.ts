import { TEST_EMAIL } from '../../../test/api/inMemoryApi';
import { createDoseLog, createMedication, PROFILE_ID } from '../../../test/factories/records';
import { relaunchCorrupted, TRUNCATED_VALUE } from '../../../test/support/relaunchCorrupted';
import { createSeededApi, relaunchApp, startTestApp } from '../../../test/support/startTestApp';

const TODAY = { from: '2026-06-15', to: '2026-06-15' };
const RESPONSE_DELAY_MS = 200;
const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startAppWithMedication() {
  const api = createSeededApi();
  api.seed(TEST_EMAIL, 'medications', [createMedication({ times: ['08:00'] })]);
  return { api, app: await startTestApp(api) };
}

it('restores an unsent dose log for the first read while offline', async () => {
  const { app } = await startAppWithMedication();
  app.services.network.setConnected(false);
  await app.store.saveRecord('dose-logs', createDoseLog(), null);
  const { store } = await relaunchCorrupted(app, 'dose-logs/2026-06-15');
  expect(await store.listDoses(PROFILE_ID, TODAY)).toMatchObject([{ status: 'taken' }]);
});

describe('isRepairPending', () => {
  async function readCorruptMedications() {
    const { api, app } = await startAppWithMedication();
    const relaunched = await relaunchCorrupted(app, 'medications/all');
    await relaunched.store.listMedications(PROFILE_ID);
    await flushPromises();
    return { api, app: relaunched };
  }

  it('is true after a read of a corrupt value', async () => {
    const { app } = await readCorruptMedications();
    expect(app.sync.getStatus().isRepairPending).toBe(true);
  });

  it('stays true after a relaunch', async () => {
    const { app } = await readCorruptMedications();
    expect((await relaunchApp(app)).sync.getStatus().isRepairPending).toBe(true);
  });

  it('stays true while the recovering pull is in flight', async () => {
    const { api, app } = await readCorruptMedications();
    api.delayMs = RESPONSE_DELAY_MS;
    app.services.network.setConnected(true);
    // The start cursor and the check for a restore precede the pull.
    await jest.advanceTimersByTimeAsync(2.5 * RESPONSE_DELAY_MS);
    expect(app.sync.getStatus().isRepairPending).toBe(true);
  });

  it('is false after the recovering pull', async () => {
    const { app } = await readCorruptMedications();
    app.services.network.setConnected(true);
    await flushPromises();
    expect(app.sync.getStatus().isRepairPending).toBe(false);
  });
});

describe('corrupt profiles', () => {
  it('leave the first pull incomplete if they are found during a request', async () => {
    const { api, app } = await startAppWithMedication();
    const { services, store, sync } = await relaunchCorrupted(app, 'profiles');
    api.delayMs = RESPONSE_DELAY_MS;
    services.network.setConnected(true);
    await flushPromises();
    await store.listProfiles();
    await jest.advanceTimersByTimeAsync(1.5 * RESPONSE_DELAY_MS);
    expect(sync.getStatus().isFirstPullComplete).toBe(false);
  });

  it('leave the first pull incomplete if another repair is already requested', async () => {
    const { app } = await startAppWithMedication();
    await app.services.storage.setMany({ [`account/${app.accountId}/profiles`]: TRUNCATED_VALUE });
    const { store, sync } = await relaunchCorrupted(app, 'medications/all');
    await store.listMedications(PROFILE_ID);
    await store.listProfiles();
    await flushPromises();
    expect(sync.getStatus().isFirstPullComplete).toBe(false);
  });

  it('leave the first pull incomplete if a page finds them', async () => {
    const { api, app } = await startAppWithMedication();
    const { services, sync } = await relaunchCorrupted(app, 'profiles');
    api.failNext({ path: '/changes/start', status: 500 });
    services.network.setConnected(true);
    await flushPromises();
    expect(sync.getStatus().isFirstPullComplete).toBe(false);
  });
});

it('keeps the first pull complete while offline with a corrupt pull-state', async () => {
  const { app } = await startAppWithMedication();
  const { sync } = await relaunchCorrupted(app, 'pull-state');
  await flushPromises();
  expect(sync.getStatus()).toMatchObject({ isFirstPullComplete: true, isRepairPending: true });
});

it('counts the unsent writes while offline with a corrupt pull-state', async () => {
  const { app } = await startAppWithMedication();
  app.services.network.setConnected(false);
  await app.store.saveRecord('dose-logs', createDoseLog(), null);
  const { sync } = await relaunchCorrupted(app, 'pull-state');
  await flushPromises();
  expect(sync.getStatus().pendingCount).toBe(1);
});

it('repeats a repair after a minute while the first pull is incomplete', async () => {
  const { api, app } = await startAppWithMedication();
  const { services, store, sync, accountId } = await relaunchCorrupted(app, 'profiles');
  await store.listProfiles();
  api.delayMs = RESPONSE_DELAY_MS;
  services.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(2.5 * RESPONSE_DELAY_MS);
  const key = `account/${accountId}/profile/${PROFILE_ID}/meals/2020-01-01`;
  await services.storage.setMany({ [key]: TRUNCATED_VALUE });
  await store.listMeals(PROFILE_ID, { from: '2020-01-01', to: '2020-01-01' });
  await jest.advanceTimersByTimeAsync(MINUTE_MS + 5 * RESPONSE_DELAY_MS);
  expect(sync.getStatus().isFirstPullComplete).toBe(true);
});
