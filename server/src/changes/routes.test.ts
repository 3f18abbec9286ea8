import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  createMeal,
  createProfile,
  createTimestamp,
  createVital,
  DATE,
} from '../../test/factories.ts';
import { listFieldErrors, pullChanges, saveRecord } from '../../test/records.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';
import { replaceEpoch } from './repository.ts';

const server = useTestServer();
const account = useTestAccount(server);

const EARLIER = createTimestamp('13:00');
const LATER = createTimestamp('14:00');
const PREVIOUS_DATE = '2025-03-09';

let meal;
let cursor;

beforeEach(async () => {
  meal = await saveRecord(account, 'meals', createMeal(account.profileId, { updatedAt: LATER }));
  ({ cursor } = await pullChanges(account));
});

function editMeal(fields) {
  return saveRecord(account, 'meals', { ...meal, ...fields });
}

async function pullNewChanges(limit?) {
  return (await pullChanges(account, { cursor, limit })).changes;
}

test("without a cursor, it has every record of the caller's account and no points", async () => {
  const { changes } = await pullChanges(account);

  expect(changes.map(({ id }) => id)).toEqual([account.profileId, meal.id]);
});

test('with nothing new, it is empty and keeps the cursor', async () => {
  const { body } = await account.get('/changes', { cursor });

  expect(body).toEqual({ changes: [], cursor, hasMore: false });
});

test('a record that changed twice appears once', async () => {
  await editMeal({ description: 'Soba' });
  await editMeal({ description: 'Ramen' });

  expect(await pullNewChanges()).toMatchObject([
    { record: { description: 'Ramen' }, deletedAt: null },
  ]);
});

test('a deletion has its time, profile and dates, and no content', async () => {
  await account.delete(`/meals/${meal.id}`, { deletedAt: LATER });

  expect(await pullNewChanges()).toEqual([
    {
      resource: 'meals',
      id: meal.id,
      record: null,
      profileId: account.profileId,
      dates: [DATE],
      deletedAt: LATER,
    },
  ]);
});

test('a record restored on another day appears once, with both dates', async () => {
  await account.delete(`/meals/${meal.id}`, { deletedAt: LATER });

  await editMeal({ eatenAt: createTimestamp('12:00', PREVIOUS_DATE) });

  expect(await pullNewChanges()).toMatchObject([{ dates: [DATE, PREVIOUS_DATE], deletedAt: null }]);
});

test("a losing write delivers the winner again, with the loser's date", async () => {
  await editMeal({ eatenAt: createTimestamp('12:00', PREVIOUS_DATE), updatedAt: EARLIER });

  expect(await pullNewChanges()).toMatchObject([{ record: meal, dates: [DATE, PREVIOUS_DATE] }]);
});

test('a losing deletion delivers the record again', async () => {
  await account.delete(`/meals/${meal.id}`, { deletedAt: EARLIER });

  expect(await pullNewChanges()).toMatchObject([{ record: meal }]);
});

test('a write that loses to the deletion of an unknown id gives the tombstone its location', async () => {
  const id = randomUUID();
  await account.delete(`/meals/${id}`, { deletedAt: LATER });

  await editMeal({ id, updatedAt: EARLIER });

  expect(await pullNewChanges()).toMatchObject([
    { record: null, profileId: account.profileId, dates: [DATE] },
  ]);
});

test('pages follow the order of the writes across resources', async () => {
  const vital = await saveRecord(account, 'vitals', createVital(account.profileId));
  await account.delete(`/meals/${meal.id}`);
  const hana = await saveRecord(account, 'profiles', createProfile());

  expect((await pullNewChanges(2)).map(({ id }) => id)).toEqual([vital.id, meal.id, hana.id]);
});

test('pulling during concurrent writes skips no change', async () => {
  const vitals = Array.from({ length: 60 }, () => createVital(account.profileId));
  const pulledIds = [];
  let isWriting = true;
  const writes = Promise.all(vitals.map((vital) => saveRecord(account, 'vitals', vital))).finally(
    () => (isWriting = false),
  );

  while (isWriting) {
    const page = await pullChanges(account, { cursor });
    pulledIds.push(...page.changes.map(({ id }) => id));
    cursor = page.cursor;
  }
  await writes;
  pulledIds.push(...(await pullNewChanges()).map(({ id }) => id));

  expect(pulledIds.sort()).toEqual(vitals.map(({ id }) => id).sort());
});

test('a cursor from before a new epoch is a 410', async () => {
  await replaceEpoch(server.database);

  expect((await account.get('/changes', { cursor })).status).toBe(410);
});

test('the start cursor precedes every change', async () => {
  const { body } = await account.get('/changes/start');

  expect(await pullChanges(account, { cursor: body.cursor })).toEqual(await pullChanges(account));
});

test('a start cursor from before a new epoch is a 410', async () => {
  const { body } = await account.get('/changes/start');

  await replaceEpoch(server.database);

  expect((await account.get('/changes', { cursor: body.cursor })).status).toBe(410);
});

test("another account's cursor is a 410", async () => {
  const otherAccount = await server.createAccount();

  expect((await otherAccount.get('/changes', { cursor })).status).toBe(410);
});

test('a malformed cursor is a 422', async () => {
  expect(listFieldErrors(await account.get('/changes', { cursor: '1' }))).toEqual([
    'cursor invalid',
  ]);
});
