import { z } from 'zod';

import { TEST_EMAIL } from '../../../test/api/inMemoryApi';
import {
  createCheck,
  createDoseLog,
  createMeal,
  createMedication,
  createVital,
  MEDICATION_ID,
  PROFILE_ID,
} from '../../../test/factories/records';
import { relaunchCorrupted, TRUNCATED_VALUE } from '../../../test/support/relaunchCorrupted';
import { createSeededApi, launchApp, startTestApp } from '../../../test/support/startTestApp';

const JUNE = { from: '2026-06-01', to: '2026-06-30' };
const MEAL_DAY = 'meals/2026-06-15';
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startAppWithRecords() {
  const api = createSeededApi();
  const meal = createMeal();
  api.seed(TEST_EMAIL, 'meals', [meal]);
  api.seed(TEST_EMAIL, 'vitals', [createVital()]);
  api.seed(TEST_EMAIL, 'checks', [createCheck()]);
  api.seed(TEST_EMAIL, 'medications', [createMedication({ times: ['08:00'] })]);
  api.seed(TEST_EMAIL, 'dose-logs', [createDoseLog()]);
  return { api, meal, app: await startTestApp(api) };
}

async function readEverything({ store }) {
  return Promise.all([
    store.listProfiles(),
    store.getMealPage(PROFILE_ID, null),
    store.getLatestVital(PROFILE_ID, 'bpSys_bpDia'),
    store.listVitalSummaries(PROFILE_ID, 'bpSys_bpDia', JUNE),
    store.listChecks(PROFILE_ID),
    store.listMedications(PROFILE_ID),
    store.getLastTakenLog(PROFILE_ID, MEDICATION_ID),
    store.listAwards(PROFILE_ID, JUNE),
    store.getPointsOverview(PROFILE_ID),
  ]);
}

/** Reads as the screens would, and requests no sync. */
async function connectAndRead(app) {
  app.services.network.setConnected(true);
  await flushPromises();
  await readEverything(app);
  await flushPromises();
}

const countFullPulls = (api) => api.requests.filter(({ path }) => path === '/changes/start').length;

it.each([
  MEAL_DAY,
  'meals/dates',
  'bpSys_bpDia/2026-06-15',
  'bpSys_bpDia/summaries/2026-06',
  `dose-logs/dates/${MEDICATION_ID}`,
  'medications/all',
  'checks/all',
  'points/2026-06',
  'points/totals',
  'profiles',
  'pull-state',
])('recovers from a corrupt %s', async (keySuffix) => {
  const { app } = await startAppWithRecords();
  const expected = await readEverything(app);
  const relaunched = await relaunchCorrupted(app, keySuffix);
  await connectAndRead(relaunched);
  expect(await readEverything(relaunched)).toEqual(expected);
});

it('recovers from the corruption of every key with one full pull', async () => {
  const { api, app } = await startAppWithRecords();
  const expected = await readEverything(app);
  const relaunched = await relaunchCorrupted(app, '');
  await connectAndRead(relaunched);
  expect(await readEverything(relaunched)).toEqual(expected);
  expect(countFullPulls(api)).toBe(1);
});

it('recovers an invalid item of a valid list', async () => {
  const { app, meal } = await startAppWithRecords();
  const value = JSON.stringify({ version: 1, items: [{ ...meal, eatenAt: 7 }] });
  const relaunched = await relaunchCorrupted(app, MEAL_DAY, value);
  await connectAndRead(relaunched);
  expect(await relaunched.store.listMeals(PROFILE_ID, JUNE)).toEqual([meal]);
});

it('recovers after a relaunch if an offline save has overwritten the corrupt value', async () => {
  const { app } = await startAppWithRecords();
  const { store, manager, services } = await relaunchCorrupted(app, MEAL_DAY);
  await store.saveRecord('meals', createMeal(), null);
  await manager.stop();
  const relaunched = await launchApp(services);
  await connectAndRead(relaunched);
  expect(await relaunched.store.listMeals(PROFILE_ID, JUNE)).toHaveLength(2);
});

it('removes the points of a lost record that another device has deleted', async () => {
  const { api, app, meal } = await startAppWithRecords();
  const relaunched = await relaunchCorrupted(app, MEAL_DAY);
  const otherApp = await startTestApp(api);
  await otherApp.store.deleteRecord('meals', meal);
  await otherApp.sync.syncNow();
  await connectAndRead(relaunched);
  expect(await readEverything(relaunched)).toEqual(await readEverything(otherApp));
});

it('removes the logs of a medication that was deleted while their index was corrupt', async () => {
  const { app } = await startAppWithRecords();
  const relaunched = await relaunchCorrupted(app, `dose-logs/dates/${MEDICATION_ID}`);
  await relaunched.store.deleteRecord('medications', createMedication());
  await connectAndRead(relaunched);
  expect(await relaunched.store.listDoseLogs(PROFILE_ID, JUNE)).toEqual([]);
});

it('recovers a rejected record from its queue entry', async () => {
  const { app } = await startAppWithRecords();
  const rejected = await app.store.saveRecord('meals', createMeal({ description: '' }), null);
  await app.sync.syncNow();
  const relaunched = await relaunchCorrupted(app, MEAL_DAY);
  await connectAndRead(relaunched);
  expect(await relaunched.store.listMeals(PROFILE_ID, JUNE)).toContainEqual(rejected);
});

it('sends an unsent edit whose queue entry is corrupt', async () => {
  const { api, app, meal } = await startAppWithRecords();
  app.services.network.setConnected(false);
  const edited = await app.store.saveRecord('meals', { ...meal, waterMl: 100 }, meal);
  await connectAndRead(await relaunchCorrupted(app, 'queue/0'));
  expect(api.listRecords(TEST_EMAIL, 'meals')).toEqual([edited]);
});

it('sends no record if the queue is intact', async () => {
  const { api, app } = await startAppWithRecords();
  await connectAndRead(await relaunchCorrupted(app, MEAL_DAY));
  expect(api.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
});

it('sends its records if the server was restored before the repair', async () => {
  const { api, app } = await startAppWithRecords();
  const relaunched = await relaunchCorrupted(app, MEAL_DAY);
  await readEverything(relaunched);
  api.resetEpoch();
  await connectAndRead(relaunched);
  expect(api.requests).toContainEqual(expect.objectContaining({ method: 'PUT', path: '/vitals' }));
});

it('reports an incomplete first pull until lost profiles are back', async () => {
  const { app } = await startAppWithRecords();
  const { store, sync } = await relaunchCorrupted(app, 'profiles');
  await store.listProfiles();
  await flushPromises();
  expect(sync.getStatus().isFirstPullComplete).toBe(false);
});

it('does not repair again after a relaunch', async () => {
  const { api, app } = await startAppWithRecords();
  const repaired = await relaunchCorrupted(app, MEAL_DAY);
  await connectAndRead(repaired);
  await repaired.manager.stop();
  await connectAndRead(await launchApp(app.services));
  expect(countFullPulls(api)).toBe(1);
});

it('does not repair for a document that fails its schema', async () => {
  const { api, app } = await startAppWithRecords();
  const key = { name: 'note', profileId: null, schema: z.string() };
  await app.store.writeDocument(key, 'text');
  await app.store.readDocument({ ...key, schema: z.number() });
  await app.sync.syncNow();
  expect(countFullPulls(api)).toBe(0);
});

describe('a second corruption in one process', () => {
  async function corruptAfterRepair() {
    const { api, app } = await startAppWithRecords();
    const repaired = await relaunchCorrupted(app, MEAL_DAY);
    await connectAndRead(repaired);
    // The month has no key, so the repair has not cached it.
    const key = `account/${app.accountId}/profile/${PROFILE_ID}/meals/2020-01-01`;
    await app.services.storage.setMany({ [key]: TRUNCATED_VALUE });
    await repaired.store.listMeals(PROFILE_ID, { from: '2020-01-01', to: '2020-01-01' });
    await repaired.sync.syncNow();
    return { api };
  }

  it('starts no full pull within an hour', async () => {
    const { api } = await corruptAfterRepair();
    expect(countFullPulls(api)).toBe(1);
  });

  it('is repaired after an hour without another trigger', async () => {
    const { api } = await corruptAfterRepair();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(countFullPulls(api)).toBe(2);
  });
});
