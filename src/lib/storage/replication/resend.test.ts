import {
  createFamilyProfile,
  createMeal,
  createProfile,
  createVital,
  FAMILY_PROFILE_ID,
  PROFILE_ID,
} from '../../../../test/factories/records';
import { createTestStore } from '../../../../test/support/createTestStore';
import { getSendableWrite } from './pushResults';

const JUNE = { from: '2026-06-01', to: '2026-06-30' };

async function listSendableWrites(syncStore) {
  return (await syncStore.loadQueue()).flatMap((entry) => getSendableWrite(entry) ?? []);
}

async function answerWrites(syncStore, httpStatus) {
  const writes = await listSendableWrites(syncStore);
  await syncStore.applyPushResults(writes.map((entry) => ({ entry, httpStatus, issues: [] })));
}

async function queueResend(syncStore) {
  await syncStore.queueSources(await syncStore.listResendSources());
}

describe('a resent record that is edited before it is sent', () => {
  async function rejectEditOfResentMeal() {
    const { store, syncStore } = createTestStore();
    const meal = await store.saveRecord('meals', createMeal(), null);
    await answerWrites(syncStore, 200);
    await queueResend(syncStore);
    await store.saveRecord('meals', { ...meal, description: '' }, meal);
    await answerWrites(syncStore, 422);
    return { store, syncStore, meal };
  }

  it('is sent in its acknowledged version once the edit is rejected', async () => {
    const { syncStore, meal } = await rejectEditOfResentMeal();
    expect(await listSendableWrites(syncStore)).toMatchObject([{ record: meal }]);
  });

  it.each([200, 404, 422])('is not sent again after a %i for that version', async (httpStatus) => {
    const { syncStore } = await rejectEditOfResentMeal();
    await answerWrites(syncStore, httpStatus);
    expect(await listSendableWrites(syncStore)).toEqual([]);
  });

  it('keeps its acknowledged version when an older one is pulled', async () => {
    const { store, syncStore, meal } = await rejectEditOfResentMeal();
    const record = { ...meal, updatedAt: '2026-01-01T00:00:00.000Z' };
    const location = { profileId: PROFILE_ID, dates: ['2026-06-15'] };
    const changes = [{ resource: 'meals', id: meal.id, record, deletedAt: null, ...location }];
    await syncStore.applyPage({ changes, cursor: 'cursor', hasMore: false });
    await store.discardRejected('meals', meal.id);
    expect(await store.listMeals(PROFILE_ID, JUNE)).toEqual([meal]);
  });
});

describe('a resent profile whose link code the restored server refuses', () => {
  async function rejectLinkedProfile() {
    const { store, syncStore } = createTestStore();
    const draft = createFamilyProfile({ clinicalLinkCode: 'ABCD-EFGH-JKMN' });
    const profile = await store.saveRecord('profiles', draft, null);
    await answerWrites(syncStore, 200);
    await queueResend(syncStore);
    await answerWrites(syncStore, 422);
    return { store, syncStore, unlinkedProfile: { ...profile, clinicalLinkCode: null } };
  }

  it('is sent without the code', async () => {
    const { syncStore, unlinkedProfile } = await rejectLinkedProfile();
    expect(await listSendableWrites(syncStore)).toMatchObject([{ record: unlinkedProfile }]);
  });

  it('loses only the code by a discard', async () => {
    const { store, unlinkedProfile } = await rejectLinkedProfile();
    await store.discardRejected('profiles', FAMILY_PROFILE_ID);
    expect(await store.listProfiles()).toEqual([unlinkedProfile]);
  });
});

it('keeps a self profile that is refused with 409 when a discard is requested', async () => {
  const { store, syncStore } = createTestStore();
  const profile = await store.saveRecord('profiles', createProfile(), null);
  await answerWrites(syncStore, 200);
  await queueResend(syncStore);
  await answerWrites(syncStore, 409);
  await store.discardRejected('profiles', PROFILE_ID);
  expect(await store.listProfiles()).toEqual([profile]);
});

it.each(['2026-06-01', '2026-06-30'])(
  'keeps only the later of two imported copies, which is dated %s',
  async (date) => {
    const { store, syncStore, clock } = createTestStore();
    const vital = await store.saveRecord('vitals', createVital(), null);
    await answerWrites(syncStore, 200);
    clock.advanceTime(1_000);
    const draft = { ...vital, measuredAt: `${date}T08:00:00+09:00` };
    const laterCopy = await store.saveRecord('vitals', draft, null);
    await answerWrites(syncStore, 200);
    await queueResend(syncStore);
    expect(await listSendableWrites(syncStore)).toMatchObject([{ record: laterCopy }]);
    expect(await store.listVitals(PROFILE_ID, vital.type, JUNE)).toEqual([laterCopy]);
  },
);
