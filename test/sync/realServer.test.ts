import { checkSession, signOutOthers } from '../../src/api/auth';
import { createTokenStorage } from '../../src/lib/session/credentials';
import { createSelfProfile } from '../../src/lib/session/profileWrites';
import { createFamilyProfile, createMeal } from '../factories/records';
import {
  backend,
  listServerRecords,
  setUpTwoDevices,
  signInAgain,
  signInTwoDevices,
  syncUntilSignedOut,
} from './deviceSetup';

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
    await expect(checkSession(first.session.client)).resolves.toBeUndefined();
    expect(await syncUntilSignedOut(second)).toMatchObject({ reason: 'expired' });
  });

  it('erases the other device when the account is deleted', async () => {
    const [first, second] = await setUpTwoDevices();
    await first.manager.deleteAccount(first.session);
    await syncUntilSignedOut(second);
    await second.manager.stop();
    expect(await second.services.storage.getAllKeys()).toEqual([]);
  });

  it('does not bring the records of a deleted account into a new one of its address', async () => {
    const [first, second] = await setUpTwoDevices();
    const { email } = second.session;
    await second.session.store.saveRecord('profiles', createFamilyProfile(), null);
    await first.manager.deleteAccount(first.session);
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
    await device.session.sync.syncNow();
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
