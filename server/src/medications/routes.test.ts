import { beforeEach, describe, expect, test } from 'vitest';
import { createDoseLog, createMedication, createTimestamp } from '../../test/factories.ts';
import { listAwards, listFieldErrors, listItems, putBatch, putRecord } from '../../test/records.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
const account = useTestAccount(server);

const THIRTEEN_TIMES = Array.from({ length: 13 }, (_, index) => `${index + 10}:00`);

function putMedication(fields = {}) {
  return putRecord(account, 'medications', createMedication(account.profileId, fields));
}

test('omitted fields get their defaults', async () => {
  const { body } = await putMedication();

  expect(body).toMatchObject({
    doseText: '',
    weekdays: null,
    asNeeded: false,
    endDate: null,
    pastSchedules: [],
  });
});

test('weekdays and past schedules are stored as sent', async () => {
  const pastSchedules = [
    { until: '2025-03-03', times: ['09:00'], weekdays: [7], doseText: '半錠' },
  ];
  await putMedication({ weekdays: [1, 4], pastSchedules });

  expect(await listItems(account, 'medications')).toMatchObject([
    { weekdays: [1, 4], pastSchedules },
  ]);
});

test('the list pages through every medication and ignores dates', async () => {
  await Promise.all([putMedication(), putMedication(), putMedication()]);

  expect(await listItems(account, 'medications', { limit: 2, to: '2000-01-01' })).toHaveLength(3);
});

test.each([
  ['an empty name', { name: '' }, 'name required'],
  ['a name of 61 characters', { name: 'a'.repeat(61) }, 'name tooLong'],
  ['a dose text of 501 characters', { doseText: 'a'.repeat(501) }, 'doseText tooLong'],
  ['a schedule without times', { times: [] }, 'times timesRequired'],
  ['a repeated time', { times: ['08:00', '08:00'] }, 'times duplicateTime'],
  ['a schedule of 13 times', { times: THIRTEEN_TIMES }, 'times tooManyTimes'],
  ['a malformed time', { times: ['8:00'] }, 'times invalid'],
  ['an as-needed drug with times', { asNeeded: true }, 'times invalid'],
  ['an empty set of weekdays', { weekdays: [] }, 'weekdays weekdaysRequired'],
  ['weekday 0', { weekdays: [0] }, 'weekdays outOfRange'],
  ['an end before the start', { endDate: '2025-02-28' }, 'endDate endBeforeStart'],
  [
    'a history out of order',
    { pastSchedules: [{ until: '2025-03-05' }, { until: '2025-03-03' }] },
    'pastSchedules invalid',
  ],
])('%s is refused', async (_name, fields, expected) => {
  expect(listFieldErrors(await putMedication(fields))).toEqual([expected]);
});

describe('with 08:00 taken from 1 to 3 March', () => {
  let id;

  beforeEach(async () => {
    ({ id } = (await putMedication()).body);
    const logs = ['01', '02', '03'].map((day) =>
      createDoseLog(id, { scheduledAt: createTimestamp('08:00', `2025-03-${day}`) }),
    );
    await putBatch(account, 'dose-logs', logs);
  });

  test('new times from 4 March keep the three awards', async () => {
    const pastSchedules = [{ until: '2025-03-03', times: ['08:00'] }];

    await putMedication({ id, times: ['09:00', '21:00'], pastSchedules }).expect(200);

    expect(await listAwards(account)).toHaveLength(3);
  });

  test('an end date removes the awards after it', async () => {
    await putMedication({ id, endDate: '2025-03-01' });

    expect(await listAwards(account)).toEqual(['2025-03-01 medAllTaken 10']);
  });

  test('a second medication removes the awards of the days on which it is pending', async () => {
    await putMedication({ startDate: '2025-03-02' });

    expect(await listAwards(account)).toEqual(['2025-03-01 medAllTaken 10']);
  });

  test('deleting that second medication restores them', async () => {
    const { body: second } = await putMedication({ startDate: '2025-03-02' });

    await account.delete(`/medications/${second.id}`);

    expect(await listAwards(account)).toHaveLength(3);
  });

  test('deleting the medication removes its awards', async () => {
    await account.delete(`/medications/${id}`);

    expect(await listAwards(account)).toEqual([]);
  });

  test('deleting the medication is final', async () => {
    await account.delete(`/medications/${id}`, { deletedAt: createTimestamp('09:00') });

    expect((await putMedication({ id }).expect(200)).body).toBeNull();
  });
});
