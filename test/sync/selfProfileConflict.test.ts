import { createSelfProfile } from '../../src/lib/session/profileWrites';
import { createMeal, createVital, PROFILE_ID } from '../factories/records';
import {
  backend,
  listServerRecords,
  setUpTwoDevices,
  signInAgain,
  syncDevices,
  syncUntilSignedOut,
} from './deviceSetup';

/** The backup lacks the account, and a new device has created a self profile in its successor. */
async function createConflict() {
  const devices = await setUpTwoDevices();
  const { email, store } = devices[0].session;
  const meal = await store.saveRecord('meals', createMeal(), null);
  const draft = createVital({ source: 'healthStore', externalId: 'sample' });
  const vital = await store.saveRecord('vitals', draft, null);
  await syncDevices();
  await backend.restoreWithoutAccount(email);
  for (const device of devices) await syncUntilSignedOut(device);
  const newDevice = await backend.signInDevice(email);
  await newDevice.session.sync.syncNow();
  const newProfile = await createSelfProfile(newDevice.session, { name: 'New' }, new Date());
  await newDevice.session.sync.syncNow();
  await newDevice.manager.stop();
  return { devices, email, meal, vital, newProfile };
}

async function signInAndSync(device, email) {
  await signInAgain(device, email);
  await device.session.sync.syncNow();
}

describe('a self profile that the server refuses as a second one', () => {
  it('becomes a family profile', async () => {
    const { devices, email, newProfile } = await createConflict();
    await signInAndSync(devices[0], email);
    expect(await devices[0].session.store.listProfiles()).toMatchObject([
      { id: newProfile.id, isSelf: true },
      { id: PROFILE_ID, isSelf: false, relation: 'other' },
    ]);
  });

  it('reaches the server with its records', async () => {
    const { devices, email, meal } = await createConflict();
    await signInAndSync(devices[0], email);
    expect(await listServerRecords(devices[0])).toContainEqual(expect.objectContaining(meal));
  });

  it('sends its imported vitals as manual ones', async () => {
    const { devices, email, vital } = await createConflict();
    await signInAndSync(devices[0], email);
    expect(await listServerRecords(devices[0])).toContainEqual(
      expect.objectContaining({ ...vital, source: 'manual' }),
    );
  });

  it('leaves no unsent write on a second device that has it', async () => {
    const { devices, email } = await createConflict();
    for (const device of devices) await signInAndSync(device, email);
    expect(devices[1].session.sync.getStatus()).toMatchObject({
      pendingCount: 0,
      rejectedRecords: [],
    });
  });
});
