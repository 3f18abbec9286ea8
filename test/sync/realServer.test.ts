import { randomUUID } from 'node:crypto';

import { signOutOthers } from '../../src/api/auth';
import { createTokenStorage } from '../../src/lib/session/credentials';
import { createSelfProfile } from '../../src/lib/session/profileWrites';
import { createFamilyProfile, createMeal, createProfile, PROFILE_ID } from '../factories/records';
import type { SimulatedDevice } from './simulatedDevice';
import { readServerChanges } from './snapshots';
import { startSyncBackend, type SyncBackend } from './syncBackend';

const TODAY = { from: '2026-06-15', to: '2026-06-15' };

let backend: SyncBackend;
let devices: SimulatedDevice[] = [];

beforeAll(async () => {
  backend = await startSyncBackend();
}, 300_000);

afterEach(() => Promise.all(devices.map(({ manager }) => manager.stop())));

afterAll(() => backend?.stop());

async function signInTwoDevices() {
  const email = `${randomUUID()}@example.com`;
  devices = [await backend.signInDevice(email), await backend.signInDevice(email)];
  return devices;
}

async function syncDevices() {
  for (const { session } of devices) await session.sync.syncNow();
}

async function setUpTwoDevices() {
  const [first] = await signInTwoDevices();
  await first.session.store.saveRecord('profiles', createProfile(), null);
  await syncDevices();
  return devices;
}

/** Syncs, and returns the state after any expiry that the sync has caused. */
async function getStateAfterSync({ manager, session }: SimulatedDevice) {
  await session.sync.syncNow();
  await new Promise((resolve) => setImmediate(resolve));
  return manager.getState();
}

async function signInAgain({ manager }: SimulatedDevice, email: string) {
  await manager.requestCode({ email });
  const code = backend.mailbox.getLatestCode(email);
  await manager.verifyCode({ email, code, consentVersion: null });
}

async function listServerRecords({ session }: SimulatedDevice) {
  return (await readServerChanges(session.client)).flatMap(({ record }) => record ?? []);
}

describe('sessions', () => {
  it('revokes the tokens at sign-out', async () => {
    const [device] = await setUpTwoDevices();
    const tokens = await createTokenStorage(device.services.keychain).readTokens();
    await new Promise<void>((resolve) => {
      device.faults = [{ whileInFlight: async () => resolve() }];
      void device.manager.signOut();
    });
    const headers = { Authorization: `Bearer ${tokens?.accessToken}` };
    expect((await fetch(`${backend.api.url}/profiles`, { headers })).status).toBe(401);
  });

  it('signs out the other device only', async () => {
    const [first, second] = await setUpTwoDevices();
    await signOutOthers(first.session.client);
    expect(await getStateAfterSync(first)).toMatchObject({ status: 'signedIn' });
    expect(await getStateAfterSync(second)).toMatchObject({ reason: 'expired' });
  });

  it("ends the other device's session when the account is deleted", async () => {
    const [first, second] = await setUpTwoDevices();
    await first.manager.deleteAccount(first.session);
    expect(await getStateAfterSync(second)).toMatchObject({ reason: 'expired' });
  });

  it('does not bring the records of a deleted account into a new one of its address', async () => {
    const [first, second] = await setUpTwoDevices();
    const { email } = second.session;
    await second.session.store.saveRecord('profiles', createFamilyProfile(), null);
    await first.manager.deleteAccount(first.session);
    await getStateAfterSync(second);
    await signInAgain(second, email);
    await second.session.sync.syncNow();
    expect(await listServerRecords(second)).toEqual([]);
    expect(await second.session.store.listProfiles()).toEqual([]);
  });

  it('stays signed in after a lost refresh response', async () => {
    const [device] = await setUpTwoDevices();
    device.clockOffsetMs.setValue(3_600_000);
    device.faults = [{ dropsResponse: true }];
    await device.session.sync.syncNow();
    await device.relaunch();
    await getStateAfterSync(device);
    expect(device.session.sync.getStatus().lastSyncedAt).not.toBeNull();
  });

  it('gives two new devices one self profile', async () => {
    const [first, second] = await signInTwoDevices();
    const { id } = await createSelfProfile(first.session, { name: 'Taro' }, new Date());
    expect(await createSelfProfile(second.session, { name: 'Jiro' }, new Date())).toMatchObject({
      id,
    });
  });
});

it("marks a rejected record with the server's field issue", async () => {
  const [{ session }] = await setUpTwoDevices();
  const { id } = await session.store.saveRecord('meals', createMeal({ waterMl: 5_001 }), null);
  await session.sync.syncNow();
  expect(session.store.getRecordSyncState('meals', id)).toEqual({
    status: 'rejected',
    httpStatus: 422,
    issues: [{ field: 'waterMl', code: 'outOfRange', min: 0, max: 5_000 }],
  });
});

describe('after a restore from a backup', () => {
  it('sends back a profile and 1,200 meals that the backup lacks', async () => {
    const [first] = await setUpTwoDevices();
    await backend.createBackup();
    const { store } = first.session;
    const { id: profileId } = await store.saveRecord('profiles', createFamilyProfile(), null);
    const meals = Array.from({ length: 1_200 }, (_, index) =>
      createMeal({ profileId, eatenAt: `${2000 + (index % 24)}-01-01T08:00:00+09:00` }),
    );
    await store.saveRecords('meals', meals);
    await first.session.sync.syncNow();
    await backend.restoreBackup();
    await syncDevices();
    const range = { from: '2000-01-01', to: '2023-01-01' };
    expect(await devices[1].session.store.listMeals(profileId, range)).toHaveLength(1_200);
  });

  async function loseAccount() {
    const [device] = await setUpTwoDevices();
    const { email, store, sync } = device.session;
    const meal = await store.saveRecord('meals', createMeal(), null);
    await sync.syncNow();
    await backend.restoreWithoutAccount(email);
    await getStateAfterSync(device);
    return { device, email, meal };
  }

  it('sends back an account that the backup lacks, also after a relaunch', async () => {
    const { device, email, meal } = await loseAccount();
    await signInAgain(device, email);
    await device.relaunch();
    await device.session.sync.syncNow();
    expect(await listServerRecords(device)).toMatchObject([{ id: PROFILE_ID }, meal]);
  });

  it('erases nothing if the sign-in cannot learn why the account is new', async () => {
    const { device, email, meal } = await loseAccount();
    device.faults = [{}, {}, { dropsResponse: true }];
    await expect(signInAgain(device, email)).rejects.toMatchObject({ kind: 'unreachable' });
    await signInAgain(device, email);
    expect(await device.session.store.listMeals(PROFILE_ID, TODAY)).toEqual([meal]);
  });

  it('repeats a deletion that the backup lacks', async () => {
    const [first] = await setUpTwoDevices();
    const meal = await first.session.store.saveRecord('meals', createMeal(), null);
    await syncDevices();
    await backend.createBackup();
    await first.session.store.deleteRecord('meals', meal);
    await first.session.sync.syncNow();
    await backend.restoreBackup();
    await syncDevices();
    expect(await devices[1].session.store.listMeals(PROFILE_ID, TODAY)).toEqual([]);
  });
});
