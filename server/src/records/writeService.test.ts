import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getTimestampFromNow } from '../../test/clock.ts';
import { createMeal, createProfile, createTimestamp } from '../../test/factories.ts';
import { listItems, putRecord, saveRecord } from '../../test/records.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
const account = useTestAccount(server);

const EARLIER = createTimestamp('13:00');
const LATER = createTimestamp('14:00');

function saveMeal(fields = {}) {
  return saveRecord(account, 'meals', createMeal(account.profileId, fields));
}

function deleteMeal(id, deletedAt?) {
  return account.delete(`/meals/${id}`, { deletedAt }).expect(204);
}

describe('last write wins', () => {
  test.each([
    ['a later edit wins', '2025-03-10T13:00:00.001+09:00', 'Soba'],
    ['an earlier edit loses', '2025-03-10T12:59:59.999+09:00', 'Udon'],
    ['the later arrival wins a tie', '2025-03-10T04:00:00Z', 'Soba'],
    ['an edit without a time is dated now', undefined, 'Soba'],
  ])('%s', async (_name, updatedAt, expected) => {
    const meal = await saveMeal({ description: 'Udon', updatedAt: EARLIER });

    const { body } = await putRecord(account, 'meals', { ...meal, description: 'Soba', updatedAt });

    expect(body.description).toBe(expected);
    expect(await listItems(account, 'meals')).toEqual([body]);
  });

  test("an edit time more than 5 minutes ahead becomes the server's time", async () => {
    const meal = createMeal(account.profileId, { updatedAt: getTimestampFromNow(6) });

    const { body } = await putRecord(account, 'meals', meal);

    expect(Date.parse(body.updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  test('of concurrent edits, the latest is stored', async () => {
    const meal = createMeal(account.profileId);
    const times = ['13:05', '13:09', '13:01', '13:07', '13:03'].map((time) =>
      createTimestamp(time),
    );

    await Promise.all(times.map((updatedAt) => saveMeal({ ...meal, updatedAt })));

    expect(await listItems(account, 'meals')).toMatchObject([{ updatedAt: times[1] }]);
  });
});

describe('deletion', () => {
  test('an older write loses to it and returns null', async () => {
    const meal = await saveMeal({ updatedAt: EARLIER });
    await deleteMeal(meal.id, LATER);

    const response = await putRecord(account, 'meals', meal).expect(200);

    expect(response.body).toBeNull();
    expect(await listItems(account, 'meals')).toEqual([]);
  });

  test('a later write restores the record', async () => {
    const meal = await saveMeal({ updatedAt: EARLIER });
    await deleteMeal(meal.id, EARLIER);

    await saveMeal({ ...meal, updatedAt: LATER });

    expect(await listItems(account, 'meals')).toHaveLength(1);
  });

  test('it loses to a later edit', async () => {
    const meal = await saveMeal({ updatedAt: LATER });

    await deleteMeal(meal.id, EARLIER);

    expect(await listItems(account, 'meals')).toHaveLength(1);
  });

  test('it blocks an older write of an id that was never stored', async () => {
    const id = randomUUID();
    await deleteMeal(id, LATER);

    await saveMeal({ id, updatedAt: EARLIER });

    expect(await listItems(account, 'meals')).toEqual([]);
  });

  test('repeating it with an earlier time keeps the later time', async () => {
    const id = randomUUID();
    await deleteMeal(id, LATER);
    await deleteMeal(id, createTimestamp('12:00'));

    await saveMeal({ id, updatedAt: EARLIER });

    expect(await listItems(account, 'meals')).toEqual([]);
  });

  test('a deleted id cannot return under another profile', async () => {
    const hana = await saveRecord(account, 'profiles', createProfile());
    const meal = await saveMeal();
    await deleteMeal(meal.id);

    const response = await putRecord(account, 'meals', { ...meal, profileId: hana.id });

    expect(response.status).toBe(409);
  });
});
