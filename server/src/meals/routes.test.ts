import { expect, test } from 'vitest';
import { getTimestampFromNow } from '../../test/clock.ts';
import { createMeal, createVital, DATE } from '../../test/factories.ts';
import { listAwards, listFieldErrors, putRecord, saveRecord } from '../../test/records.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
const account = useTestAccount(server);

function putMeal(fields = {}) {
  return putRecord(account, 'meals', createMeal(account.profileId, fields));
}

test.each([
  ['a blank description', { description: ' ' }, 'description required'],
  ['a description of 301 characters', { description: 'a'.repeat(301) }, 'description tooLong'],
  ['negative water', { waterMl: -1 }, 'waterMl outOfRange'],
  ['5,001 ml of water', { waterMl: 5_001 }, 'waterMl outOfRange'],
  ['a fraction of a millilitre', { waterMl: 0.5 }, 'waterMl notInteger'],
  ['a time an hour ahead', { eatenAt: getTimestampFromNow(60) }, 'eatenAt inFuture'],
])('%s is refused', async (_name, fields, expected) => {
  expect(listFieldErrors(await putMeal(fields))).toEqual([expected]);
});

test('two meals of one day earn 5 points once', async () => {
  await putMeal();
  await putMeal({ mealType: 'snack' });

  expect(await listAwards(account)).toEqual([`${DATE} mealLogged 5`]);
});

test("deleting the only meal removes its points and keeps the day's others", async () => {
  await saveRecord(account, 'vitals', createVital(account.profileId));
  const { body: meal } = await putMeal();

  await account.delete(`/meals/${meal.id}`);

  expect(await listAwards(account)).toEqual([`${DATE} bpMeasured 10`]);
});
