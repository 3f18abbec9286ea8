import { createDoseLog, createMedication, PROFILE_ID } from '../../../test/factories/records';
import { createTestStore } from '../../../test/support/createTestStore';
import { findTappedDate } from './tappedDate';

const TODAY = '2026-06-15';
const YESTERDAY = '2026-06-14';

it.each([
  ['yesterday while its dose is the last one due', '00:10', [], YESTERDAY],
  ['today if yesterday’s dose is recorded', '00:10', [`${YESTERDAY}T23:30:00+09:00`], TODAY],
  ['today once one of its doses is due', '23:30', [], TODAY],
])('a tap opens %s', async (_, time, takenTimes, expected) => {
  const { store } = createTestStore();
  await store.saveRecord('medications', createMedication({ times: ['23:30'] }), null);
  await store.saveRecords(
    'dose-logs',
    takenTimes.map((scheduledAt) => createDoseLog({ scheduledAt })),
  );

  expect(await findTappedDate(store, PROFILE_ID, { date: TODAY, time })).toBe(expected);
});
