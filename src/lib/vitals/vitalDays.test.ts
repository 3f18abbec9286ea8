import { createMeal, createVital, PROFILE_ID } from '../../../test/factories/records';
import { createTestStore } from '../../../test/support/createTestStore';
import { listVitalDays, readVitalOverview } from './vitalDays';

const RANGE = { from: '2026-06-09', to: '2026-06-15' };

async function createFilledStore(vitals, meals = []) {
  const { store } = createTestStore();
  await store.saveRecords('vitals', vitals.map(createVital));
  await store.saveRecords('meals', meals.map(createMeal));
  return store;
}

describe('listVitalDays', () => {
  it('adds the water of meals to water records', async () => {
    const store = await createFilledStore(
      [{ type: 'water', value1: 500 }],
      [{ waterMl: 200 }, { waterMl: 150 }],
    );
    expect(await listVitalDays(store, PROFILE_ID, 'water', RANGE)).toMatchObject([{ value1: 850 }]);
  });

  it('lists a day whose only water is from a meal, in order of date', async () => {
    const meal = { waterMl: 200, eatenAt: '2026-06-14T12:00:00+09:00' };
    const store = await createFilledStore([{ type: 'water', value1: 500 }], [meal]);
    expect(await listVitalDays(store, PROFILE_ID, 'water', RANGE)).toMatchObject([
      { value1: 200 },
      { value1: 500 },
    ]);
  });

  it('lists no day for a meal without water', async () => {
    const store = await createFilledStore([], [{ waterMl: null }]);
    expect(await listVitalDays(store, PROFILE_ID, 'water', RANGE)).toEqual([]);
  });
});

describe('readVitalOverview', () => {
  it('finds the total of the latest day before the range', async () => {
    const water = { type: 'water', value1: 300, measuredAt: '2025-01-01T08:00:00+09:00' };
    const store = await createFilledStore([water, water]);
    expect(await readVitalOverview(store, PROFILE_ID, 'water', RANGE)).toMatchObject({
      days: [],
      latestDay: { date: '2025-01-01', value1: 600 },
    });
  });
});
