import { expect, test } from 'vitest';
import { getTimestampFromNow } from '../../test/clock.ts';
import { createCheck, createTimestamp } from '../../test/factories.ts';
import { listAwards, listFieldErrors, putRecord } from '../../test/records.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
const account = useTestAccount(server);

function putCheck(fields = {}) {
  return putRecord(account, 'checks', createCheck(account.profileId, fields));
}

function putCheckOn(date) {
  return putCheck({ takenAt: createTimestamp('10:00', date) }).expect(200);
}

test("the server calculates the score and band, and ignores the client's", async () => {
  const { body } = await putCheck({ kind: 'basicChecklist', score: 0, band: 'robust' });

  expect(body).toMatchObject({ score: 15, band: 'frail' });
});

test.each([
  ['too few answers', { answers: [0] }, 'answers invalid'],
  ['an option out of range', { answers: Array(11).fill(2) }, 'answers outOfRange'],
  ['a time an hour ahead', { takenAt: getTimestampFromNow(60) }, 'takenAt inFuture'],
])('%s is refused', async (_name, fields, expected) => {
  expect(listFieldErrors(await putCheck(fields))).toEqual([expected]);
});

test('one kind earns again on day 30 but not on day 29', async () => {
  for (const date of ['2025-03-01', '2025-03-30', '2025-03-31']) await putCheckOn(date);

  expect(await listAwards(account)).toEqual(['2025-03-01 checkDone 20', '2025-03-31 checkDone 20']);
});

test('deleting an awarded check passes the award to the next eligible one', async () => {
  const { body: first } = await putCheckOn('2025-03-01');
  await putCheckOn('2025-03-15');

  await account.delete(`/checks/${first.id}`);

  expect(await listAwards(account)).toEqual(['2025-03-15 checkDone 20']);
});

test('a check that arrives late shifts every later award', async () => {
  for (const date of ['2025-01-20', '2025-02-10', '2025-03-01']) await putCheckOn(date);

  await putCheckOn('2025-01-01');

  expect(await listAwards(account)).toEqual(['2025-01-01 checkDone 20', '2025-02-10 checkDone 20']);
});
