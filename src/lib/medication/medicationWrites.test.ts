import {
  createDoseLog,
  createMedication,
  createProfile,
  MEDICATION_ID,
  PROFILE_ID,
} from '../../../test/factories/records';
import { createTestStore } from '../../../test/support/createTestStore';
import { saveMedication, stopMedication } from './medicationWrites';

const REFERENCE = { id: MEDICATION_ID, profileId: PROFILE_ID };
const YESTERDAY = '2026-03-03';
const TODAY = '2026-03-04';
const TOMORROW = '2026-03-05';

let store;

beforeEach(async () => {
  ({ store } = createTestStore());
  await store.saveRecord('profiles', createProfile(), null);
});

const getMedication = async () => (await store.listMedications(PROFILE_ID))[0];

async function addMedication(overrides) {
  const medication = createMedication({ startDate: '2026-03-01', ...overrides });
  await store.saveRecord('medications', medication, null);
}

async function editMedication(changes, today = TODAY) {
  const { id, profileId, pastSchedules, updatedAt, ...fields } = await getMedication();
  await saveMedication(store, REFERENCE, { ...fields, ...changes }, today);
}

async function markDose(date, time, status = 'taken') {
  const log = createDoseLog({ scheduledAt: `${date}T${time}:00+09:00`, status });
  await store.saveRecord('dose-logs', log, null);
}

async function listDoses(date) {
  const doses = await store.listDoses(PROFILE_ID, { from: date, to: date });
  return doses.map(({ time, status }) => `${time} ${status}`);
}

describe('saveMedication', () => {
  it('keeps earlier days and their points when the times change', async () => {
    await addMedication({ times: ['08:00'] });
    for (const day of [1, 2, 3]) await markDose(`2026-03-0${day}`, '08:00');

    await editMedication({ times: ['09:00', '21:00'] });

    expect(await listDoses(YESTERDAY)).toEqual(['08:00 taken']);
    expect(await store.getPointTotal(PROFILE_ID)).toBe(30);
  });

  it('moves a pending dose today without doubling it', async () => {
    await addMedication({ times: ['12:00'] });

    await editMedication({ times: ['13:00'] });

    expect(await listDoses(TODAY)).toEqual(['13:00 pending']);
  });

  it.each(['taken', 'skipped'])('moves a dose from tomorrow if today’s is %s', async (status) => {
    await addMedication({ times: ['12:00'] });
    await markDose(TODAY, '12:00', status);

    await editMedication({ times: ['13:00'] });

    expect(await listDoses(TODAY)).toEqual([`12:00 ${status}`]);
    expect(await listDoses(TOMORROW)).toEqual(['13:00 pending']);
  });

  it('keeps the earlier amount on earlier days', async () => {
    await addMedication({ times: ['08:00'], doseText: '1 tablet' });

    await editMedication({ doseText: '2 tablets' });

    const doses = await store.listDoses(PROFILE_ID, { from: YESTERDAY, to: TODAY });
    expect(doses.map((dose) => dose.doseText)).toEqual(['1 tablet', '2 tablets']);
  });

  it('keeps one past schedule after two edits on one day', async () => {
    await addMedication({ times: ['08:00'] });

    await editMedication({ times: ['09:00'] });
    await editMedication({ times: ['10:00'] });

    expect((await getMedication()).pastSchedules).toMatchObject([
      { until: YESTERDAY, times: ['08:00'] },
    ]);
  });

  it('keeps no past schedule after an edit is reverted on the same day', async () => {
    await addMedication({ times: ['08:00'] });

    await editMedication({ times: ['09:00'] });
    await editMedication({ times: ['08:00'] });

    expect((await getMedication()).pastSchedules).toEqual([]);
  });

  it('replaces a change from tomorrow once today’s log is cleared', async () => {
    await addMedication({ times: ['08:00'] });
    await markDose(TODAY, '08:00');
    await editMedication({ times: ['09:00'] });
    await markDose(TODAY, '08:00', 'pending');

    await editMedication({ times: ['10:00'] });

    expect(await listDoses(YESTERDAY)).toEqual(['08:00 pending']);
    expect(await listDoses(TODAY)).toEqual(['10:00 pending']);
  });

  it.each([
    ['a new name', {}, { name: 'Norvasc' }],
    ['an edit on the first day', { startDate: TODAY }, { times: ['09:00'] }],
  ])('adds no past schedule for %s', async (_, overrides, changes) => {
    await addMedication(overrides);

    await editMedication(changes);

    expect((await getMedication()).pastSchedules).toEqual([]);
  });

  it('schedules a one-day course on that day only', async () => {
    await addMedication({ times: ['08:00'] });

    await editMedication({ startDate: TODAY, endDate: TODAY });

    const doses = await store.listDoses(PROFILE_ID, { from: YESTERDAY, to: TOMORROW });
    expect(doses.map((dose) => dose.date)).toEqual([TODAY]);
  });
});

describe('stopMedication', () => {
  it('ends yesterday if nothing is logged today', async () => {
    await addMedication({});

    await stopMedication(store, REFERENCE, TODAY);

    expect(await getMedication()).toMatchObject({ endDate: YESTERDAY, pastSchedules: [] });
  });

  it('keeps today’s logged dose and drops the pending one', async () => {
    await addMedication({});
    await markDose(TODAY, '08:00');

    await stopMedication(store, REFERENCE, TODAY);

    expect(await listDoses(TODAY)).toEqual(['08:00 taken']);
    expect(await listDoses(YESTERDAY)).toEqual(['08:00 pending', '20:00 pending']);
  });

  it('keeps the points of a finished day', async () => {
    await addMedication({ times: ['08:00'] });
    await markDose(TODAY, '08:00');

    await stopMedication(store, REFERENCE, TODAY);

    expect(await store.getPointTotal(PROFILE_ID)).toBe(10);
  });

  it('leaves no dose, and no end before the start, on the first day', async () => {
    await addMedication({ startDate: TODAY });

    await stopMedication(store, REFERENCE, TODAY);

    expect(await listDoses(TODAY)).toEqual([]);
    expect((await getMedication()).endDate).toBe(TODAY);
  });
});
