import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createMeal, createTimestamp, createVital, DATE } from '../../test/factories.ts';
import { listFieldErrors, listItems, putBatch, putRecord, saveRecord } from '../../test/records.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
const account = useTestAccount(server);

let event;

beforeEach(async () => {
  await saveRecord(account, 'vitals', createVital(account.profileId));
  [event] = await listItems(account, 'points');
});

test('the list pages through the events of a range, newest first', async () => {
  const meals = ['08', '09', '10', '11'].map((day) =>
    createMeal(account.profileId, { eatenAt: createTimestamp('12:00', `2025-03-${day}`) }),
  );
  await putBatch(account, 'meals', meals);

  const events = await listItems(account, 'points', { from: '2025-03-09', to: DATE, limit: 1 });

  expect(events.map(({ date }) => date)).toEqual([DATE, DATE, '2025-03-09']);
});

test('writing an earned event returns the stored one', async () => {
  const { body } = await putRecord(account, 'points', { ...event, id: randomUUID() });

  expect(body).toEqual(event);
});

test.each([
  [{ reason: 'steps5000' }, 'reason invalid'],
  [{ points: 1_000 }, 'points invalid'],
])('writing an event with %j is refused', async (fields, expected) => {
  const response = await putRecord(account, 'points', { ...event, ...fields });

  expect(listFieldErrors(response)).toEqual([expected]);
});

test('a batch reports each event', async () => {
  const items = [event, { ...event, date: '2025-03-09' }, { ...event, profileId: randomUUID() }];

  expect(await putBatch(account, 'points', items)).toEqual([200, 422, 404]);
});

test('deleting an earned event is a 409', async () => {
  expect((await account.delete(`/points/${event.id}`)).status).toBe(409);
});

test('deleting an event that is no longer earned is a 204', async () => {
  await account.delete(`/vitals/${event.sourceRef}`);

  expect((await account.delete(`/points/${event.id}`)).status).toBe(204);
});

test('another account cannot list the events', async () => {
  const otherAccount = await server.createAccount();

  expect((await otherAccount.get('/points', { profileId: account.profileId })).status).toBe(404);
});

test('another account cannot tell that an event exists', async () => {
  const otherAccount = await server.createAccount();

  expect((await putRecord(otherAccount, 'points', event)).status).toBe(404);
  expect((await otherAccount.delete(`/points/${event.id}`)).status).toBe(204);
});
