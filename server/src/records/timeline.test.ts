import { describe, expect, test } from 'vitest';
import { createCheck, createMeal, createVital, DATE } from '../../test/factories.ts';
import { listFieldErrors, listItems, putBatch } from '../../test/records.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
const account = useTestAccount(server);

describe.each([
  ['vitals', 'measuredAt', createVital],
  ['meals', 'eatenAt', createMeal],
  ['checks', 'takenAt', createCheck],
])('the list of %s', (resource, timeField, createBody) => {
  async function saveRecordsAt(timestamps) {
    const records = timestamps.map((time) => createBody(account.profileId, { [timeField]: time }));
    await putBatch(account, resource, records);
  }

  async function listTimes(query = {}) {
    return (await listItems(account, resource, query)).map((item) => item[timeField]);
  }

  test('is in descending order of instant, across offsets', async () => {
    const newestFirst = [
      '2025-03-10T20:00:00-08:00',
      '2025-03-11T07:00:00+09:00',
      '2025-03-10T21:00:00Z',
    ];
    await saveRecordsAt(newestFirst.toReversed());

    expect(await listTimes()).toEqual(newestFirst);
  });

  test('filters by the date as written, at the extreme offsets', async () => {
    const inside = ['2025-03-10T23:59:59.9999999-14:59', '2025-03-10T00:00:00+14:59'];
    await saveRecordsAt([...inside, '2025-03-09T23:59:59-12:00', '2025-03-11T00:00:00+14:00']);

    expect(await listTimes({ from: DATE, to: DATE })).toEqual(inside);
  });

  test('pages through equal timestamps without a gap or a repeat', async () => {
    await saveRecordsAt(Array(5).fill('2025-03-10T07:10:00.123456789+09:00'));

    const items = await listItems(account, resource, { limit: 2 });

    expect(items).toEqual(await listItems(account, resource));
  });
});

test('a page has 200 items by default', async () => {
  await putBatch(
    account,
    'vitals',
    Array.from({ length: 201 }, () => createVital(account.profileId)),
  );

  const { body } = await account.get('/vitals', { profileId: account.profileId });

  expect(body.items).toHaveLength(200);
});

test.each([
  [{ profileId: undefined }, 'profileId required'],
  [{ limit: 0 }, 'limit outOfRange'],
  [{ limit: 1001 }, 'limit outOfRange'],
  [{ from: '2025-02-30' }, 'from invalid'],
  [{ cursor: 'x' }, 'cursor invalid'],
])('the query %j is refused with %s', async (query, expected) => {
  const response = await account.get('/vitals', { profileId: account.profileId, ...query });

  expect(listFieldErrors(response)).toEqual([expected]);
});
