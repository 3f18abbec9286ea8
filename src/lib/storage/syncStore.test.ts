import {
  createDoseLog,
  createFamilyProfile,
  createMeal,
  createMedication,
  createVital,
  FAMILY_PROFILE_ID,
  PROFILE_ID,
} from '../../../test/factories/records';
import { createTestStore } from '../../../test/support/createTestStore';

const JUNE = { from: '2026-06-01', to: '2026-06-30' };
const DELETED_AT = '2026-06-15T00:00:00.000Z';

function pullChanges(syncStore, ...changes) {
  return syncStore.applyPage({ changes, cursor: 'cursor', hasMore: false });
}

function createChange(resource, record, dates = ['2026-06-15']) {
  const { id, profileId = id } = record;
  return { resource, id, record, profileId, dates, deletedAt: null };
}

function createDeletion(resource, record) {
  return { ...createChange(resource, record), record: null, deletedAt: DELETED_AT };
}

async function answerQueue(syncStore, httpStatus) {
  const entries = await syncStore.loadQueue();
  await syncStore.applyPushResults(entries.map((entry) => ({ entry, httpStatus, issues: [] })));
}

describe('a pull', () => {
  it('does not overwrite a record that has a queued write', async () => {
    const { store, syncStore } = createTestStore();
    const meal = await store.saveRecord('meals', createMeal(), null);
    await pullChanges(syncStore, createChange('meals', { ...meal, description: 'Pulled' }));
    expect(await store.listMeals(PROFILE_ID, JUNE)).toEqual([meal]);
  });

  it('removes the copy on another date of a record that has a queued write', async () => {
    const { store, syncStore } = createTestStore();
    const oldMeal = createMeal({ eatenAt: '2026-06-01T08:00:00+09:00' });
    await pullChanges(syncStore, createChange('meals', oldMeal, ['2026-06-01']));
    const queuedMeal = await store.saveRecord('meals', createMeal({ id: oldMeal.id }), null);
    await pullChanges(syncStore, createChange('meals', oldMeal, ['2026-06-01']));
    expect(await store.listMeals(PROFILE_ID, JUNE)).toEqual([queuedMeal]);
  });

  it('does not restore a meal that was deleted while the pull was in flight', async () => {
    const { store, syncStore } = createTestStore();
    const meal = createMeal();
    await pullChanges(syncStore, createChange('meals', meal));
    await store.deleteRecord('meals', meal);
    await pullChanges(syncStore, createChange('meals', meal));
    expect(await store.listMeals(PROFILE_ID, JUNE)).toEqual([]);
  });

  it('ignores the records of a profile that this device has deleted', async () => {
    const { store, syncStore } = createTestStore();
    await store.deleteRecord('profiles', createFamilyProfile());
    await pullChanges(
      syncStore,
      createChange('meals', createMeal({ profileId: FAMILY_PROFILE_ID })),
    );
    expect(await store.listMeals(FAMILY_PROFILE_ID, JUNE)).toEqual([]);
  });

  it('removes the copy on an earlier date of the record', async () => {
    const { store, syncStore } = createTestStore();
    const meal = createMeal();
    const movedMeal = { ...meal, eatenAt: '2026-06-01T08:00:00+09:00' };
    await pullChanges(syncStore, createChange('meals', meal));
    await pullChanges(syncStore, createChange('meals', movedMeal, ['2026-06-15', '2026-06-01']));
    expect(await store.listMeals(PROFILE_ID, JUNE)).toEqual([movedMeal]);
  });

  it('removes a deleted vital and its points, although the change names no type', async () => {
    const { store, syncStore } = createTestStore();
    const vital = createVital();
    await pullChanges(syncStore, createChange('vitals', vital));
    await pullChanges(syncStore, createDeletion('vitals', vital));
    expect(await store.listVitals(PROFILE_ID, vital.type, JUNE)).toEqual([]);
    expect(await store.listAwards(PROFILE_ID, JUNE)).toEqual([]);
  });

  it('awards dose logs that arrive before their medication', async () => {
    const { store, syncStore } = createTestStore();
    await pullChanges(syncStore, createChange('dose-logs', createDoseLog()));
    await pullChanges(
      syncStore,
      createChange('medications', createMedication({ times: ['08:00'] })),
    );
    expect(await store.listAwards(PROFILE_ID, JUNE)).toMatchObject([{ reason: 'medAllTaken' }]);
  });

  it('deletes a medication in spite of a later queued edit and log', async () => {
    const { store, syncStore } = createTestStore();
    await store.saveRecord('medications', createMedication(), null);
    await store.saveRecord('dose-logs', createDoseLog(), null);
    await pullChanges(syncStore, createDeletion('medications', createMedication()));
    expect(await store.listMedications(PROFILE_ID)).toEqual([]);
    expect(await syncStore.loadQueue()).toEqual([]);
  });

  it('keeps the cursor when a change is malformed', async () => {
    const { syncStore } = createTestStore();
    const change = createChange('meals', { ...createMeal(), eatenAt: 7 });
    await expect(pullChanges(syncStore, change)).rejects.toThrow();
    expect(await syncStore.readPullState()).toMatchObject({ cursor: null });
  });
});

describe('a record that a pull moved to another date while its form was open', () => {
  async function moveMeal() {
    const { store, syncStore } = createTestStore();
    const meal = createMeal();
    const movedMeal = { ...meal, eatenAt: '2026-06-01T08:00:00+09:00' };
    await pullChanges(syncStore, createChange('meals', movedMeal, ['2026-06-15', '2026-06-01']));
    return { store, meal };
  }

  it('has one copy after the form is saved', async () => {
    const { store, meal } = await moveMeal();
    const savedMeal = await store.saveRecord('meals', { ...meal, description: 'Edited' }, meal);
    expect(await store.listMeals(PROFILE_ID, JUNE)).toEqual([savedMeal]);
  });

  it('is gone after the form deletes it', async () => {
    const { store, meal } = await moveMeal();
    await store.deleteRecord('meals', meal);
    expect(await store.listMeals(PROFILE_ID, JUNE)).toEqual([]);
  });
});

describe('an answer to a push', () => {
  it('leaves a version queued that was saved while the request was in flight', async () => {
    const { store, syncStore } = createTestStore();
    const meal = await store.saveRecord('meals', createMeal(), null);
    const [entry] = await syncStore.loadQueue();
    const edited = await store.saveRecord('meals', { ...meal, waterMl: 100 }, meal);
    await syncStore.applyPushResults([{ entry, httpStatus: 200, issues: [] }]);
    expect(await syncStore.loadQueue()).toMatchObject([{ record: edited }]);
  });

  it('restores the record whose deletion is refused', async () => {
    const { store, syncStore } = createTestStore();
    const meal = createMeal();
    await pullChanges(syncStore, createChange('meals', meal));
    await store.deleteRecord('meals', meal);
    await answerQueue(syncStore, 409);
    expect(await store.listMeals(PROFILE_ID, JUNE)).toEqual([meal]);
  });

  it('keeps the order of a queue that wraps around its partitions across a relaunch', async () => {
    const { store, storage } = createTestStore();
    const meals = Array.from({ length: 3_300 }, (_, index) =>
      createMeal({ eatenAt: `${1990 + (index % 30)}-01-01T08:00:00+09:00` }),
    );
    await store.saveRecords('meals', meals);
    const entries = await createTestStore(storage).syncStore.loadQueue();
    expect(entries.map(({ id }) => id)).toEqual(meals.map(({ id }) => id));
  });
});

describe('a rejected record', () => {
  it('is discarded to the server version after imports on two dates', async () => {
    const { store, syncStore } = createTestStore();
    const vital = createVital();
    await pullChanges(syncStore, createChange('vitals', vital));
    await store.saveRecords('vitals', [{ ...vital, measuredAt: '2026-06-01T08:00:00+09:00' }]);
    await store.saveRecords('vitals', [{ ...vital, value1: 999 }]);
    await answerQueue(syncStore, 422);
    await store.discardRejected('vitals', vital.id);
    expect(await store.listVitals(PROFILE_ID, vital.type, JUNE)).toEqual([vital]);
  });

  async function createStoreWithRejectedEdit(meal) {
    const testStore = createTestStore();
    await pullChanges(testStore.syncStore, createChange('meals', meal));
    const draft = { ...meal, eatenAt: '2026-06-30T08:00:00+09:00' };
    const rejected = await testStore.store.saveRecord('meals', draft, meal);
    await answerQueue(testStore.syncStore, 422);
    return { ...testStore, rejected };
  }

  it("is replaced with the server's version by a discard", async () => {
    const meal = createMeal();
    const { store } = await createStoreWithRejectedEdit(meal);
    await store.discardRejected('meals', meal.id);
    expect(await store.listMeals(PROFILE_ID, JUNE)).toEqual([meal]);
  });

  it('is replaced with a version that was pulled after the rejection', async () => {
    const meal = createMeal();
    const { store, syncStore } = await createStoreWithRejectedEdit(meal);
    const newerMeal = { ...meal, description: 'From another device' };
    await pullChanges(syncStore, createChange('meals', newerMeal));
    await store.discardRejected('meals', meal.id);
    expect(await store.listMeals(PROFILE_ID, JUNE)).toEqual([newerMeal]);
  });

  it('is removed by a discard if the server never had it', async () => {
    const { store, syncStore } = createTestStore();
    const meal = await store.saveRecord('meals', createMeal(), null);
    await answerQueue(syncStore, 422);
    await store.discardRejected('meals', meal.id);
    expect(await store.listMeals(PROFILE_ID, JUNE)).toEqual([]);
  });

  it('removes its unsent children when it is discarded', async () => {
    const { store, syncStore } = createTestStore();
    await store.saveRecord('profiles', createFamilyProfile(), null);
    await answerQueue(syncStore, 422);
    await store.saveRecord('meals', createMeal({ profileId: FAMILY_PROFILE_ID }), null);
    await store.discardRejected('profiles', FAMILY_PROFILE_ID);
    expect(await store.listMeals(FAMILY_PROFILE_ID, JUNE)).toEqual([]);
    expect(await syncStore.loadQueue()).toEqual([]);
  });

  it('becomes pending when it is saved again unchanged', async () => {
    const { store, rejected } = await createStoreWithRejectedEdit(createMeal());
    await store.saveRecord('meals', rejected, rejected);
    expect(store.getRecordSyncState('meals', rejected.id)).toEqual({ status: 'pending' });
  });
});
