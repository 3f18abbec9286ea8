import {
  createCheck,
  createDoseLog,
  createMeal,
  createMedication,
  createVital,
  MEDICATION_ID,
  PROFILE_ID,
} from '../../../../test/factories/records';
import { createTestStore } from '../../../../test/support/createTestStore';
import { createDoseLogDraft } from '../../medication/doseLogs';

async function listAwards(store) {
  const awards = await store.listAwards(PROFILE_ID, { from: '2026-01-01', to: '2026-12-31' });
  return awards.map(({ date, reason }) => `${date} ${reason}`);
}

const getTotal = (store) => store.getPointTotal(PROFILE_ID);

async function createStoreWithTakenDay() {
  const { store } = createTestStore();
  const medication = await store.saveRecord('medications', createMedication(), null);
  const eveningLog = createDoseLog({ scheduledAt: '2026-06-15T20:00:00+09:00' });
  await store.saveRecords('dose-logs', [createDoseLog(), eveningLog]);
  return { store, medication, eveningLog };
}

it('awards a blood pressure at 07:10 on its local date, not its UTC date', async () => {
  const { store } = createTestStore();
  await store.saveRecord('vitals', createVital({ measuredAt: '2026-03-11T07:10:00+09:00' }), null);
  expect(await listAwards(store)).toEqual(['2026-03-11 bpMeasured']);
});

it('awards a backdated blood pressure on its own day', async () => {
  const { store } = createTestStore();
  await store.saveRecord('vitals', createVital(), null);
  await store.saveRecord('vitals', createVital({ measuredAt: '2026-06-14T08:00:00+09:00' }), null);
  expect(await listAwards(store)).toEqual(['2026-06-14 bpMeasured', '2026-06-15 bpMeasured']);
});

it('keeps the step awards of a day when its blood pressure is deleted', async () => {
  const { store } = createTestStore();
  const bloodPressure = createVital();
  await store.saveRecords('vitals', [bloodPressure, createVital({ type: 'steps', value1: 5_000 })]);
  await store.deleteRecord('vitals', bloodPressure);
  expect(await listAwards(store)).toEqual(['2026-06-15 steps5000']);
});

it('moves an award with its record', async () => {
  const { store } = createTestStore();
  const meal = await store.saveRecord('meals', createMeal(), null);
  await store.saveRecord('meals', { ...meal, eatenAt: '2026-05-31T08:00:00+09:00' }, meal);
  expect(await store.getPointsOverview(PROFILE_ID)).toEqual({
    total: 5,
    awardDates: ['2026-05-31'],
  });
});

it('awards a 23:30 dose that is marked after midnight on its scheduled day', async () => {
  const { store } = createTestStore();
  await store.saveRecord('medications', createMedication({ times: ['23:30'] }), null);
  const dose = { medicationId: MEDICATION_ID, date: '2026-03-10', time: '23:30' };
  const markedAt = new Date('2026-03-11T00:10:00+09:00');
  await store.saveRecords('dose-logs', [createDoseLogDraft(PROFILE_ID, dose, 'taken', markedAt)]);
  const doses = await store.listDoses(PROFILE_ID, { from: '2026-03-10', to: '2026-03-11' });
  expect(doses.map(({ status }) => status)).toEqual(['taken', 'pending']);
  expect(await listAwards(store)).toEqual(['2026-03-10 medAllTaken']);
});

it('removes and restores the award when a dose is changed to skipped and back', async () => {
  const { store, eveningLog } = await createStoreWithTakenDay();
  const totals = [await getTotal(store)];
  for (const status of ['skipped', 'taken']) {
    await store.saveRecords('dose-logs', [{ ...eveningLog, status }]);
    totals.push(await getTotal(store));
  }
  expect(totals).toEqual([10, 0, 10]);
  expect(await listAwards(store)).toHaveLength(1);
});

it('removes the award of a day to which a schedule edit adds a dose', async () => {
  const { store, medication } = await createStoreWithTakenDay();
  const times = ['08:00', '12:00', '20:00'];
  await store.saveRecord('medications', { ...medication, times }, medication);
  expect(await getTotal(store)).toBe(0);
});

it('awards a day when its only untaken medication is deleted', async () => {
  const { store } = await createStoreWithTakenDay();
  const untaken = createMedication({ id: '00000000-0000-4000-8000-00000000000a' });
  await store.saveRecord('medications', untaken, null);
  await store.deleteRecord('medications', untaken);
  expect(await getTotal(store)).toBe(10);
});

it('passes the award of a deleted check to the next one of its kind', async () => {
  const { store } = createTestStore();
  const firstCheck = createCheck({ takenAt: '2026-05-25T10:00:00+09:00' });
  await store.saveRecords('checks', [firstCheck, createCheck()]);
  await store.deleteRecord('checks', firstCheck);
  expect(await listAwards(store)).toEqual(['2026-06-15 checkDone']);
});
