import { expect, test } from 'vitest';
import { createVital } from '../../test/factories.ts';
import { putRecord } from '../../test/records.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
const account = useTestAccount(server);

test.each([
  [{ measuredAt: '2025-03-10T07:10+09:00' }, 'measuredAt must be a timestamp with seconds'],
  [{ type: 'BP', value1: 128 }, 'type must be one of steps, glucose'],
  [{ profileId: '1' }, 'profileId must be a UUID'],
  [{ note: 1 }, 'note must be of type string'],
  [{ type: 'weight', value1: 60, value2: 1 }, 'value2 must be null unless'],
  [{ value1: 261 }, 'value1 must be from 60 to 260'],
])('the message for %j names the expected form', async (fields, expected) => {
  const { body } = await putRecord(account, 'vitals', createVital(account.profileId, fields));

  expect(body.errors[0].message).toContain(expected);
});

test('the message for a one-sided range names its bound', async () => {
  const { body } = await account.get('/changes', { limit: 5_000 });

  expect(body.detail).toBe('limit must be at most 1000');
});

test('an empty query parameter counts as omitted', async () => {
  expect((await account.get('/changes?cursor=&limit=')).status).toBe(200);
});
