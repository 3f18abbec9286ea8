import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createMeal, createTimestamp } from '../../test/factories.ts';
import { listFieldErrors, listItems, putBatch, putRecord, saveRecord } from '../../test/records.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
const account = useTestAccount(server);

function createMeals(count) {
  return Array.from({ length: count }, () => createMeal(account.profileId));
}

describe('a single write', () => {
  test('takes its id from the path', async () => {
    const { id, ...fields } = createMeal(account.profileId);

    const { body } = await account.put(`/meals/${id}`, fields);

    expect(body.id).toBe(id);
  });

  test('whose body names another id is refused', async () => {
    const response = await account.put(`/meals/${randomUUID()}`, createMeal(account.profileId));

    expect(listFieldErrors(response)).toEqual(['id invalid']);
  });

  test('treats an uppercase id as the same id', async () => {
    const meal = await saveRecord(account, 'meals', createMeal(account.profileId));

    await saveRecord(account, 'meals', {
      ...meal,
      id: meal.id.toUpperCase(),
      profileId: account.profileId.toUpperCase(),
    });

    expect(await listItems(account, 'meals')).toHaveLength(1);
  });

  test('ignores unknown fields', async () => {
    const { body } = await putRecord(
      account,
      'meals',
      createMeal(account.profileId, { changeSequence: 1 }),
    );

    expect(body).not.toHaveProperty('changeSequence');
  });
});

describe('a batch', () => {
  test('reports each item in request order', async () => {
    const [valid, invalid, orphan] = createMeals(3);
    const items = [{ ...invalid, description: '' }, { ...orphan, profileId: randomUUID() }, valid];

    const { body } = await account.put('/meals', { items });

    expect(body.results).toEqual([
      { id: invalid.id, status: 422, errors: [expect.objectContaining({ field: 'description' })] },
      { id: orphan.id, status: 404 },
      { id: valid.id, status: 200 },
    ]);
  });

  test('stores its valid items when others are not even objects', async () => {
    const statuses = await putBatch(account, 'meals', [null, 'meal', ...createMeals(1)]);

    expect(statuses).toEqual([422, 422, 200]);
    expect(await listItems(account, 'meals')).toHaveLength(1);
  });

  test('refuses an item without an id', async () => {
    const items = [createMeal(account.profileId, { id: undefined })];

    const { body } = await account.put('/meals', { items });

    expect(body.results).toMatchObject([{ id: null, errors: [{ field: 'id', code: 'required' }] }]);
  });

  test('applies last write wins between two items with one id', async () => {
    const meal = createMeal(account.profileId, { updatedAt: createTimestamp('14:00') });

    await putBatch(account, 'meals', [meal, { ...meal, updatedAt: createTimestamp('13:00') }]);

    expect(await listItems(account, 'meals')).toMatchObject([meal]);
  });

  test.each([0, 500])('of %i items is stored', async (count) => {
    await putBatch(account, 'meals', createMeals(count));

    expect(await listItems(account, 'meals')).toHaveLength(count);
  });

  test('of 501 items is refused', async () => {
    const response = await account.put('/meals', { items: createMeals(501) });

    expect(listFieldErrors(response)).toEqual(['items tooLong']);
  });
});
