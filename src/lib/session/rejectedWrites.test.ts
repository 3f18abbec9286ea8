import { TEST_EMAIL } from '../../../test/api/inMemoryApi';
import {
  createFamilyProfile,
  createMeal,
  FAMILY_PROFILE_ID,
} from '../../../test/factories/records';
import { createSeededApi, startTestApp } from '../../../test/support/startTestApp';
import { discardRejectedRecord } from './rejectedWrites';

/** The device has a rejected profile of which it knows no server version, and an unsent meal. */
async function startWithRejectedProfile() {
  const api = createSeededApi();
  const app = await startTestApp(api);
  api.rejectRecord(FAMILY_PROFILE_ID, [{ field: 'name', code: 'invalid' }]);
  await app.store.saveRecord('profiles', createFamilyProfile(), null);
  await app.store.saveRecord('meals', createMeal({ profileId: FAMILY_PROFILE_ID }), null);
  await app.sync.syncNow();
  return { api, app, rejected: app.sync.getStatus().rejectedRecords[0] };
}

it('removes a profile that the server lacks', async () => {
  const { app, rejected } = await startWithRejectedProfile();

  await discardRejectedRecord(app, rejected);

  expect(await app.store.listProfiles()).toHaveLength(1);
});

it('keeps the unsent records of a profile that the server turns out to have', async () => {
  const { api, app, rejected } = await startWithRejectedProfile();
  api.seed(TEST_EMAIL, 'profiles', [createFamilyProfile()]);

  await discardRejectedRecord(app, rejected);

  await app.sync.syncNow();
  expect(api.listRecords(TEST_EMAIL, 'meals')).toHaveLength(1);
});

it('removes no profile while the server is unreachable', async () => {
  const { api, app, rejected } = await startWithRejectedProfile();
  api.isReachable = false;

  await expect(discardRejectedRecord(app, rejected)).rejects.toMatchObject({ kind: 'unreachable' });

  expect(await app.store.listProfiles()).toHaveLength(2);
});

it('removes no profile if the user confirmed only the loss of a change', async () => {
  const { app, rejected } = await startWithRejectedProfile();

  await discardRejectedRecord(app, { ...rejected, discardRemovesChildren: false });

  expect(await app.store.listProfiles()).toHaveLength(2);
});
