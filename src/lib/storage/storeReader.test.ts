import { listDates } from '../../../server/src/domain/dates';
import {
  createDoseLog,
  createFamilyProfile,
  createMeal,
  createProfile,
  createVital,
  MEDICATION_ID,
  PROFILE_ID,
} from '../../../test/factories/records';
import { createTestStore } from '../../../test/support/createTestStore';

const TODAY = { from: '2026-06-15', to: '2026-06-15' };

async function createStoreWith(resource, records) {
  const testStore = createTestStore();
  await testStore.store.saveRecords(resource, records);
  return testStore;
}

const createDailyVitals = (from, to) =>
  listDates(from, to).map((date) => createVital({ measuredAt: `${date}T08:00:00+09:00` }));

async function countKeysRead(storage, read) {
  const getMany = jest.spyOn(storage, 'getMany');
  await read(createTestStore(storage).store);
  return getMany.mock.calls.flatMap(([keys]) => keys).length;
}

it('lists the self profile before an older family profile', async () => {
  const family = createFamilyProfile({ createdAt: '2020-01-01T09:00:00+09:00' });
  const { store } = await createStoreWith('profiles', [family, createProfile()]);
  expect((await store.listProfiles()).map(({ name }) => name)).toEqual(['Taro', 'Hana']);
});

describe('getLatestVital', () => {
  it('ignores a backdated record that was saved later', async () => {
    const backdated = createVital({ value1: 140, measuredAt: '2026-06-14T08:00:00+09:00' });
    const { store } = await createStoreWith('vitals', [createVital(), backdated]);
    expect(await store.getLatestVital(PROFILE_ID, 'bpSys_bpDia')).toMatchObject({ value1: 128 });
  });

  it('selects the later instant when it has the earlier local date', async () => {
    const inHawaii = createVital({ value1: 140, measuredAt: '2026-06-14T20:00:00-10:00' });
    const { store } = await createStoreWith('vitals', [createVital(), inHawaii]);
    expect(await store.getLatestVital(PROFILE_ID, 'bpSys_bpDia')).toMatchObject({ value1: 140 });
  });

  it('returns null after the only record is deleted', async () => {
    const vital = createVital();
    const { store } = await createStoreWith('vitals', [vital]);
    await store.deleteRecord('vitals', vital);
    expect(await store.getLatestVital(PROFILE_ID, 'bpSys_bpDia')).toBeNull();
  });

  it('reads three keys of a two-year history', async () => {
    const vitals = createDailyVitals('2024-06-16', '2026-06-15');
    const { storage } = await createStoreWith('vitals', vitals);
    const read = (store) => store.getLatestVital(PROFILE_ID, 'bpSys_bpDia');
    expect(await countKeysRead(storage, read)).toBe(3);
  });
});

describe('listVitalSummaries', () => {
  it('gives the means and extremes of a blood pressure', async () => {
    const vitals = [
      createVital({ value1: 120, value2: 70 }),
      createVital({ value1: 140, value2: 90 }),
    ];
    const { store } = await createStoreWith('vitals', vitals);
    expect(await store.listVitalSummaries(PROFILE_ID, 'bpSys_bpDia', TODAY)).toEqual([
      { date: '2026-06-15', count: 2, value1: 130, value2: 80, min: 120, max: 140 },
    ]);
  });

  it('gives the sum of water', async () => {
    const vitals = [200, 350].map((value1) => createVital({ type: 'water', value1 }));
    const { store } = await createStoreWith('vitals', vitals);
    const summaries = await store.listVitalSummaries(PROFILE_ID, 'water', TODAY);
    expect(summaries).toMatchObject([{ value1: 550 }]);
  });

  it('gives the larger of imported and manual steps', async () => {
    const { store } = await createStoreWith('vitals', [
      createVital({ type: 'steps', value1: 4_200, source: 'healthStore', externalId: 'steps' }),
      createVital({ type: 'steps', value1: 4_000 }),
    ]);
    const summaries = await store.listVitalSummaries(PROFILE_ID, 'steps', TODAY);
    expect(summaries).toMatchObject([{ value1: 4_200 }]);
  });

  it('reads one key per month', async () => {
    const vitals = createDailyVitals('2025-01-01', '2025-12-31');
    const { storage } = await createStoreWith('vitals', vitals);
    const year = { from: '2025-01-01', to: '2025-12-31' };
    const read = (store) => store.listVitalSummaries(PROFILE_ID, 'bpSys_bpDia', year);
    expect(await countKeysRead(storage, read)).toBe(12);
  });
});

describe('pages', () => {
  it('returns every record once, newest first', async () => {
    const vitals = createDailyVitals('2026-01-01', '2026-06-15');
    const { store } = await createStoreWith('vitals', vitals);
    const pages = [await store.getVitalPage(PROFILE_ID, 'bpSys_bpDia', null)];
    while (pages.at(-1).nextCursor) {
      pages.push(await store.getVitalPage(PROFILE_ID, 'bpSys_bpDia', pages.at(-1).nextCursor));
    }
    const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));
    expect(ids).toEqual(vitals.map(({ id }) => id).reverse());
    expect(pages).toHaveLength(3);
  });

  it('skips a gap of years in one page', async () => {
    const meals = [createMeal({ eatenAt: '2016-01-01T08:00:00+09:00' }), createMeal()];
    const { store } = await createStoreWith('meals', meals);
    const page = await store.getMealPage(PROFILE_ID, null);
    expect(page).toMatchObject({ items: [{}, {}], nextCursor: null });
  });
});

it('finds the last taken log behind a later one that was undone', async () => {
  const takenLog = createDoseLog({ scheduledAt: '2026-02-01T14:05:00+09:00' });
  const { store } = await createStoreWith('dose-logs', [
    takenLog,
    createDoseLog({ status: 'pending' }),
  ]);
  expect(await store.getLastTakenLog(PROFILE_ID, MEDICATION_ID)).toMatchObject({ id: takenLog.id });
});
