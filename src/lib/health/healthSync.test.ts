import { createProfile, PROFILE_ID } from '../../../test/factories/records';
import { createTestServices } from '../../../test/support/createTestServices';
import { createTestStore } from '../../../test/support/createTestStore';
import { HealthSync, MIN_SYNC_INTERVAL_MS } from './healthSync';
import { getHealthCondition, isPartialAccessDismissed } from './status';

let dependencies;
let abortController;
let healthSync;

const getCondition = () => getHealthCondition(healthSync.getStatus());
const getLatestVital = (type) => dependencies.store.getLatestVital(PROFILE_ID, type);
const getLinkedFlag = async () => (await dependencies.store.listProfiles())[0].healthStoreLinked;

async function connectAndImport(state = {}) {
  dependencies.healthStore.updateState({ kind: 'healthConnect', ...state });
  await healthSync.connect();
  await healthSync.syncFully();
}

beforeEach(async () => {
  const { store, clock, storage } = createTestStore();
  const { healthStore } = createTestServices({ clock });
  abortController = new AbortController();
  dependencies = { store, storage, clock, healthStore, signal: abortController.signal };
  await store.saveRecord('profiles', createProfile({ id: PROFILE_ID, isSelf: true }), null);
  healthSync = new HealthSync(dependencies);
  await healthSync.syncIfDue();
});

test('imports nothing before the user connects', async () => {
  await healthSync.syncFully();

  expect(await getLatestVital('steps')).toBeNull();
});

test('connecting marks the self profile as linked', async () => {
  await connectAndImport();

  expect(await getLinkedFlag()).toBe(true);
});

test('a denial leaves the self profile unlinked', async () => {
  await connectAndImport({ permission: 'denied' });

  expect(await getLinkedFlag()).toBe(false);
});

test.each([
  ['connected', { hasHistory: true }],
  ['partial', { permission: 'partial' }],
  ['denied', { permission: 'denied' }],
  ['noData', { permission: 'denied', kind: 'appleHealth' }],
  ['updateRequired', { availability: 'updateRequired' }],
  ['unsupported', { availability: 'unsupported' }],
  ['failed', { readBehavior: 'rejected' }],
])('is %s with the store state %j', async (expected, state) => {
  await connectAndImport(state);

  expect(getCondition()).toBe(expected);
});

test('is failed when the status of the store is unreadable', async () => {
  jest.spyOn(dependencies.healthStore, 'getStatus').mockRejectedValue(new Error('Unavailable'));

  await connectAndImport();

  expect(getCondition()).toBe('failed');
});

test('one failing type does not stop the others', async () => {
  await connectAndImport();
  dependencies.healthStore.updateState({ hasHistory: true });
  jest.spyOn(dependencies.healthStore, 'readSamplesSince').mockRejectedValueOnce(new Error('Busy'));

  await healthSync.syncFully();

  expect(healthSync.getStatus().outcomes).toMatchObject({ steps: 'failed', weight: 'imported' });
});

test('a second import with nothing new writes nothing', async () => {
  await connectAndImport({ hasHistory: true });
  const setMany = jest.spyOn(dependencies.storage, 'setMany');

  await healthSync.syncFully();

  expect(setMany).not.toHaveBeenCalled();
});

test('reports the earned points once', async () => {
  const listener = jest.fn();
  healthSync.subscribeToPoints(listener);

  await connectAndImport({ todaySteps: 9_000 });

  expect(listener.mock.calls).toEqual([[20]]);
});

test('reports rising progress during an import', async () => {
  await connectAndImport();
  const values = new Set();
  healthSync.subscribe(() => values.add(healthSync.getStatus().progress));

  await healthSync.syncFully();

  expect([...values]).toEqual([...Array.from({ length: 9 }, (_, index) => index / 9), null]);
});

test('stays connected across launches', async () => {
  await connectAndImport();
  dependencies.healthStore.updateState({ todaySteps: 9_500 });

  await new HealthSync(dependencies).syncIfDue();

  expect((await getLatestVital('steps')).value1).toBe(9_500);
});

test.each([
  [MIN_SYNC_INTERVAL_MS - 1, 9_000],
  [MIN_SYNC_INTERVAL_MS, 9_500],
])('a resume after %i ms leaves %i steps', async (elapsedMs, expected) => {
  await connectAndImport();
  dependencies.healthStore.updateState({ todaySteps: 9_500 });
  dependencies.clock.advanceTime(elapsedMs);

  await healthSync.syncIfDue();

  expect((await getLatestVital('steps')).value1).toBe(expected);
});

test('a resume right after granting access in the system settings imports at once', async () => {
  await connectAndImport({ permission: 'denied' });
  dependencies.healthStore.updateState({ permission: 'granted' });

  await healthSync.syncIfDue();

  expect(getCondition()).toBe('connected');
});

test('dismissed partial access stays dismissed across launches', async () => {
  await connectAndImport({ permission: 'partial' });
  await healthSync.dismissPartialAccess();
  const relaunched = new HealthSync(dependencies);

  await relaunched.syncIfDue();

  expect(isPartialAccessDismissed(relaunched.getStatus())).toBe(true);
});

test('disconnecting keeps the records and stops the import', async () => {
  await connectAndImport();
  await healthSync.disconnect();
  dependencies.healthStore.updateState({ todaySteps: 9_500 });

  await new HealthSync(dependencies).syncFully();

  expect((await getLatestVital('steps')).value1).toBe(9_000);
});

test('disconnecting marks the self profile as unlinked', async () => {
  await connectAndImport();
  await healthSync.disconnect();
  expect(await getLinkedFlag()).toBe(false);
});

test('signing out stops a running import', async () => {
  jest.spyOn(dependencies.healthStore, 'readSamplesSince').mockImplementation(async () => {
    abortController.abort();
    return [];
  });

  await connectAndImport();

  expect(dependencies.healthStore.readSamplesSince).toHaveBeenCalledTimes(1);
});
