import { createFamilyProfile, createMeal, PROFILE_ID } from '../factories/records';
import {
  backend,
  listServerRecords,
  setUpTwoDevices,
  signInAgain,
  syncDevices,
  syncUntilSignedOut,
} from './deviceSetup';

const TODAY = { from: '2026-06-15', to: '2026-06-15' };

describe('after a restore', () => {
  it('sends back a profile and 1,200 meals that the backup lacks', async () => {
    const [first, second] = await setUpTwoDevices();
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
    expect(await second.session.store.listMeals(profileId, range)).toHaveLength(1_200);
  });

  async function loseAccount() {
    const [device] = await setUpTwoDevices();
    const { email, store, sync } = device.session;
    const meal = await store.saveRecord('meals', createMeal(), null);
    await sync.syncNow();
    await backend.restoreWithoutAccount(email);
    await syncUntilSignedOut(device);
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
    device.faults = [{ url: '/changes', dropsResponse: true }];
    await expect(signInAgain(device, email)).rejects.toMatchObject({ kind: 'unreachable' });
    await signInAgain(device, email);
    expect(await device.session.store.listMeals(PROFILE_ID, TODAY)).toEqual([meal]);
  });

  it('keeps the unsent writes of an adopted store whose session key is corrupt', async () => {
    const { device, email } = await loseAccount();
    await signInAgain(device, email);
    await device.session.sync.syncNow();
    const meal = await device.session.store.saveRecord('meals', createMeal(), null);
    await device.stop();
    await device.services.storage.setMany({ session: '{"accountId":' });
    await device.relaunch();
    await signInAgain(device, email);
    await device.session.sync.syncNow();
    expect(await listServerRecords(device)).toContainEqual(expect.objectContaining(meal));
  });

  it('sends back an account that the backup lacks if the pull state is corrupt', async () => {
    const { device, email, meal } = await loseAccount();
    const { storage } = device.services;
    const key = (await storage.getAllKeys()).find((item) => item.endsWith('/pull-state'));
    await storage.setMany({ [key]: '{"version":' });
    await signInAgain(device, email);
    await device.session.sync.syncNow();
    expect(await listServerRecords(device)).toMatchObject([{ id: PROFILE_ID }, meal]);
  });

  it('repeats a deletion that the backup lacks', async () => {
    const [first, second] = await setUpTwoDevices();
    const meal = await first.session.store.saveRecord('meals', createMeal(), null);
    await syncDevices();
    await backend.createBackup();
    await first.session.store.deleteRecord('meals', meal);
    await first.session.sync.syncNow();
    await backend.restoreBackup();
    await syncDevices();
    expect(await second.session.store.listMeals(PROFILE_ID, TODAY)).toEqual([]);
  });
});

describe('a record whose latest edit is rejected', () => {
  /** The backup lacks `meal`, and the server has rejected the edit that followed it. */
  async function rejectEditAfterBackup() {
    const [device] = await setUpTwoDevices();
    const { store, sync } = device.session;
    await backend.createBackup();
    const meal = await store.saveRecord('meals', createMeal(), null);
    await sync.syncNow();
    await store.saveRecord('meals', { ...meal, description: '' }, meal);
    await sync.syncNow();
    await backend.restoreBackup();
    return { device, store, sync, meal };
  }

  it('returns to the server in its acknowledged version', async () => {
    const { device, sync, meal } = await rejectEditAfterBackup();
    await sync.syncNow();
    expect(await listServerRecords(device)).toContainEqual(expect.objectContaining(meal));
  });

  it('stays rejected', async () => {
    const { store, sync, meal } = await rejectEditAfterBackup();
    await sync.syncNow();
    expect(store.getRecordSyncState('meals', meal.id)).toMatchObject({ status: 'rejected' });
  });

  it('is discarded to its acknowledged version', async () => {
    const { store, sync, meal } = await rejectEditAfterBackup();
    await sync.syncNow();
    await store.discardRejected('meals', meal.id);
    expect(await store.listMeals(PROFILE_ID, TODAY)).toEqual([meal]);
  });

  it('returns to the server if it is discarded during the resend', async () => {
    const { device, store, sync, meal } = await rejectEditAfterBackup();
    device.faults = [{ url: '/meals', dropsRequest: true }];
    await sync.syncNow();
    await store.discardRejected('meals', meal.id);
    await sync.syncNow();
    expect(await listServerRecords(device)).toContainEqual(expect.objectContaining(meal));
  });

  it('is deleted again if its acknowledged version is a deletion', async () => {
    const [device] = await setUpTwoDevices();
    const { store, sync } = device.session;
    const meal = await store.saveRecord('meals', createMeal(), null);
    await sync.syncNow();
    await backend.createBackup();
    await store.deleteRecord('meals', meal);
    await sync.syncNow();
    await store.saveRecord('meals', { ...meal, description: '' }, meal);
    await backend.restoreBackup();
    await sync.syncNow();
    expect(await listServerRecords(device)).toMatchObject([{ id: PROFILE_ID }]);
  });
});

it('resends again after a second restore during the resend', async () => {
  const [device] = await setUpTwoDevices();
  const { store, sync } = device.session;
  await backend.createBackup();
  const meal = await store.saveRecord('meals', createMeal(), null);
  await sync.syncNow();
  await backend.restoreBackup();
  device.faults = [{ url: '/meals', whileInFlight: backend.restoreBackup }];
  await sync.syncNow();
  expect(await listServerRecords(device)).toContainEqual(expect.objectContaining(meal));
});
