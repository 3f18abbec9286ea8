import { z } from 'zod';

import {
  createDoseLog,
  createFamilyProfile,
  createMeal,
  createMedication,
  createProfile,
  createVital,
  FAMILY_PROFILE_ID,
  PROFILE_ID,
} from '../../../test/factories/records';
import { createTestStore } from '../../../test/support/createTestStore';

const JUNE = { from: '2026-06-01', to: '2026-06-30' };
const FAMILY_NOTE = { name: 'note', profileId: FAMILY_PROFILE_ID, schema: z.string() };

describe('saving', () => {
  it('keeps a record and its pending state across a relaunch', async () => {
    const { store, storage } = createTestStore();
    const meal = await store.saveRecord('meals', createMeal(), null);
    const relaunched = createTestStore(storage);
    await relaunched.syncStore.loadQueue();
    expect(await relaunched.store.listMeals(PROFILE_ID, JUNE)).toEqual([meal]);
    expect(relaunched.store.getRecordSyncState('meals', meal.id)).toEqual({ status: 'pending' });
  });

  it('writes a record, its queue entry and its points in one storage call', async () => {
    const { store, storage } = createTestStore();
    const setMany = jest.spyOn(storage, 'setMany');
    await store.saveRecord('vitals', createVital(), null);
    expect(setMany).toHaveBeenCalledTimes(1);
  });

  it('keeps all of several concurrent saves to one day', async () => {
    const { store } = createTestStore();
    await Promise.all([1, 2, 3].map(() => store.saveRecord('meals', createMeal(), null)));
    expect(await store.listMeals(PROFILE_ID, JUNE)).toHaveLength(3);
  });

  it('stores one record when the same draft is saved twice', async () => {
    const { store } = createTestStore();
    const draft = createMeal();
    await Promise.all([1, 2].map(() => store.saveRecord('meals', draft, null)));
    expect(await store.listMeals(PROFILE_ID, JUNE)).toHaveLength(1);
  });

  it('moves a record whose date is edited', async () => {
    const { store } = createTestStore();
    const meal = await store.saveRecord('meals', createMeal(), null);
    const draft = { ...meal, eatenAt: '2026-06-01T08:00:00+09:00' };
    const movedMeal = await store.saveRecord('meals', draft, meal);
    expect(await store.listMeals(PROFILE_ID, JUNE)).toEqual([movedMeal]);
  });

  it('dates an edit 1 ms after the previous version when the clock has gone back', async () => {
    const { store, clock } = createTestStore();
    const meal = await store.saveRecord('meals', createMeal(), null);
    clock.advanceTime(-60_000);
    const edited = await store.saveRecord('meals', { ...meal, waterMl: 100 }, meal);
    expect(Date.parse(edited.updatedAt)).toBe(Date.parse(meal.updatedAt) + 1);
  });

  it('does not write records that are unchanged', async () => {
    const { store, storage, clock } = createTestStore();
    const drafts = [createVital(), createVital()];
    await store.saveRecords('vitals', drafts);
    clock.advanceTime(60_000);
    const setMany = jest.spyOn(storage, 'setMany');
    expect(await store.saveRecords('vitals', drafts)).toBe(0);
    expect(setMany).not.toHaveBeenCalled();
  });

  it('lets a single save finish before a large import does', async () => {
    const { store } = createTestStore();
    const onImported = jest.fn();
    const drafts = Array.from({ length: 600 }, () => createVital());
    const runningImport = store.saveRecords('vitals', drafts).then(onImported);
    await store.saveRecord('meals', createMeal(), null);
    expect(onImported).not.toHaveBeenCalled();
    await runningImport;
  });

  it('tells subscribers the topics and the profile of a save', async () => {
    const { store, syncStore } = createTestStore();
    await syncStore.loadQueue();
    const listener = jest.fn();
    store.subscribe(listener);
    await store.saveRecord('meals', createMeal(), null);
    expect(listener).toHaveBeenCalledWith([
      { topic: 'meals', profileId: PROFILE_ID },
      { topic: 'points', profileId: PROFILE_ID },
      { topic: 'queue', profileId: null },
    ]);
  });
});

describe('a full disk', () => {
  it('rejects a save with writeFailed', async () => {
    const { store, storage } = createTestStore();
    storage.setDiskFull(true);
    await expect(store.saveRecord('meals', createMeal(), null)).rejects.toMatchObject({
      code: 'writeFailed',
    });
  });

  it('leaves no part of the failed save in the records or the queue', async () => {
    const { store, syncStore, storage } = createTestStore();
    storage.setDiskFull(true);
    await store.saveRecord('meals', createMeal(), null).catch(() => undefined);
    storage.setDiskFull(false);
    const meal = await store.saveRecord('meals', createMeal(), null);
    expect(await store.listMeals(PROFILE_ID, JUNE)).toEqual([meal]);
    expect(await syncStore.loadQueue()).toMatchObject([{ id: meal.id }]);
  });
});

describe('deleting', () => {
  async function createStoreWithFamily() {
    const testStore = createTestStore();
    const { store } = testStore;
    await store.saveRecord('profiles', createFamilyProfile(), null);
    await store.saveRecord('meals', createMeal({ profileId: FAMILY_PROFILE_ID }), null);
    await store.writeDocument(FAMILY_NOTE, 'private');
    return testStore;
  }

  const listFamilyKeys = async (storage) =>
    (await storage.getAllKeys()).filter((key) => key.includes(FAMILY_PROFILE_ID));

  it('restores a deleted record by Undo', async () => {
    const { store } = createTestStore();
    const meal = await store.saveRecord('meals', createMeal(), null);
    await store.restoreRecord(await store.deleteRecord('meals', meal));
    expect(await store.listMeals(PROFILE_ID, JUNE)).toMatchObject([{ id: meal.id }]);
  });

  it('erases every key of a deleted profile', async () => {
    const { store, storage } = await createStoreWithFamily();
    await store.deleteRecord('profiles', createFamilyProfile());
    expect(await listFamilyKeys(storage)).toEqual([]);
  });

  it('finishes an interrupted erasure at the next launch', async () => {
    const { store, storage } = await createStoreWithFamily();
    const removeMany = jest.spyOn(storage, 'removeMany').mockRejectedValue(new Error('Killed'));
    await store.deleteRecord('profiles', createFamilyProfile());
    removeMany.mockRestore();
    await createTestStore(storage).syncStore.loadQueue();
    expect(await listFamilyKeys(storage)).toEqual([]);
  });

  it('queues only the deletion of a profile, not its unsent records', async () => {
    const { store, syncStore } = await createStoreWithFamily();
    await store.deleteRecord('profiles', createFamilyProfile());
    expect(await syncStore.loadQueue()).toMatchObject([{ resource: 'profiles', record: null }]);
  });

  it('refuses a record for a deleted profile', async () => {
    const { store } = await createStoreWithFamily();
    await store.deleteRecord('profiles', createFamilyProfile());
    await expect(
      store.saveRecord('meals', createMeal({ profileId: FAMILY_PROFILE_ID }), null),
    ).rejects.toMatchObject({ code: 'parentDeleted' });
  });

  it('refuses a document for a deleted profile', async () => {
    const { store } = await createStoreWithFamily();
    await store.deleteRecord('profiles', createFamilyProfile());
    await expect(store.writeDocument(FAMILY_NOTE, 'late')).rejects.toMatchObject({
      code: 'parentDeleted',
    });
  });

  it('refuses to delete the self profile', async () => {
    const { store } = createTestStore();
    await expect(store.deleteRecord('profiles', createProfile())).rejects.toThrow('self profile');
  });

  it('removes the logs of a deleted medication and keeps those of another', async () => {
    const { store } = createTestStore();
    const otherLog = createDoseLog({ medicationId: '00000000-0000-4000-8000-000000000004' });
    await store.saveRecord('medications', createMedication(), null);
    await store.saveRecords('dose-logs', [createDoseLog(), otherLog]);
    await store.deleteRecord('medications', createMedication());
    expect(await store.listDoseLogs(PROFILE_ID, JUNE)).toMatchObject([{ id: otherLog.id }]);
  });
});

describe('documents', () => {
  it('reads a document that no longer matches its schema as absent', async () => {
    const { store } = createTestStore();
    await store.writeDocument(FAMILY_NOTE, 'text');
    expect(await store.readDocument({ ...FAMILY_NOTE, schema: z.number() })).toBeNull();
  });

  it('leaves no key after a document is deleted', async () => {
    const { store, storage } = createTestStore();
    await store.writeDocument(FAMILY_NOTE, 'text');
    await store.deleteDocument(FAMILY_NOTE);
    expect(await storage.getAllKeys()).toEqual([]);
  });
});
