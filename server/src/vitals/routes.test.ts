import { describe, expect, test } from 'vitest';
import { getTimestampFromNow } from '../../test/clock.ts';
import { createProfile, createTimestamp, createVital, DATE } from '../../test/factories.ts';
import {
  listAwards,
  listFieldErrors,
  listItems,
  putBatch,
  putRecord,
  saveRecord,
} from '../../test/records.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
const account = useTestAccount(server);

const IMPORTED_STEPS = {
  type: 'steps',
  value1: 4_200,
  source: 'healthStore',
  externalId: `steps:${DATE}`,
};

function putVital(fields = {}) {
  return putRecord(account, 'vitals', createVital(account.profileId, fields));
}

test('the server sets the unit and the omitted fields', async () => {
  const { body } = await putVital({ type: 'bodyTemp', value1: 36.5, unit: '°F' });

  expect(body).toMatchObject({
    unit: '°C',
    value2: null,
    source: 'manual',
    externalId: null,
    note: null,
  });
});

test.each(['2025-03-10T07:10:00Z', '2025-03-10T07:10:00.120+09:00', '1900-01-01T00:00:00-03:30'])(
  '%s is returned as written',
  async (measuredAt) => {
    await putVital({ measuredAt, updatedAt: measuredAt });

    expect(await listItems(account, 'vitals')).toMatchObject([
      { measuredAt, updatedAt: measuredAt },
    ]);
  },
);

test('a note with quotes, SQL and emoji stays text', async () => {
  const note = `'); DROP TABLE vitals; -- "\\u0000" {朝} 😀\n`;
  await putVital({ note });

  expect(await listItems(account, 'vitals')).toMatchObject([{ note }]);
});

test('80/90 is refused with its message', async () => {
  const { body } = await putVital({ value1: 80, value2: 90 }).expect(422);

  expect(body.errors).toEqual([
    {
      field: 'value1',
      code: 'systolicNotAboveDiastolic',
      message: 'Systolic must exceed diastolic',
    },
  ]);
});

test('a value out of range reports the limits', async () => {
  const { body } = await putVital({ value1: 261 });

  expect(body.errors).toMatchObject([{ field: 'value1', code: 'outOfRange', min: 60, max: 260 }]);
});

test.each([
  ['empty steps', { type: 'steps', value1: null }, 'value1 required'],
  ['a number as text', { value1: '128' }, 'value1 notNumber'],
  ['an unknown type', { type: 'height', value1: 160 }, 'type invalid'],
  ['a time without an offset', { measuredAt: '2025-03-10T07:10:00' }, 'measuredAt invalid'],
  ['a time an hour ahead', { measuredAt: getTimestampFromNow(60) }, 'measuredAt inFuture'],
  ['a note of 501 characters', { note: 'a'.repeat(501) }, 'note tooLong'],
  ['a NUL character', { note: 'a\0b' }, 'note invalid'],
  ['an unpaired surrogate', { note: 'a\ud842' }, 'note invalid'],
  ['an import without externalId', { source: 'healthStore' }, 'externalId required'],
])('%s is refused', async (_name, fields, expected) => {
  expect(listFieldErrors(await putVital(fields))).toEqual([expected]);
});

test('a time 4 minutes ahead is accepted', async () => {
  expect((await putVital({ measuredAt: getTimestampFromNow(4) })).status).toBe(200);
});

test.each([
  { type: 'heartRate', value1: 70 },
  { source: 'healthStore', externalId: 'a' },
])('changing a vital to %j is a 409', async (fields) => {
  const { body: vital } = await putVital();

  expect((await putVital({ id: vital.id, ...fields })).status).toBe(409);
});

describe('an imported vital', () => {
  test('is refused on a family profile', async () => {
    const hana = await saveRecord(account, 'profiles', createProfile());

    expect(listFieldErrors(await putVital({ ...IMPORTED_STEPS, profileId: hana.id }))).toEqual([
      'source invalid',
    ]);
  });

  test('with a second id for one externalId is a 409', async () => {
    await putVital(IMPORTED_STEPS).expect(200);

    expect((await putVital(IMPORTED_STEPS)).status).toBe(409);
  });

  test('with a second id for one externalId in the same batch is a 409', async () => {
    const items = [1, 2].map(() => createVital(account.profileId, IMPORTED_STEPS));

    expect(await putBatch(account, 'vitals', items)).toEqual([200, 409]);
  });

  test('may share its externalId with another type', async () => {
    await putVital(IMPORTED_STEPS).expect(200);

    expect((await putVital({ ...IMPORTED_STEPS, type: 'water' })).status).toBe(200);
  });
});

describe('points', () => {
  test('a morning blood pressure earns 10 on its local date, not the UTC date', async () => {
    await putVital({ measuredAt: '2025-03-11T07:10:00+09:00' });

    expect(await listAwards(account)).toEqual(['2025-03-11 bpMeasured 10']);
  });

  test('concurrent blood pressures of one day earn once', async () => {
    await Promise.all([putVital(), putVital(), putVital()]);

    expect(await listAwards(account)).toEqual([`${DATE} bpMeasured 10`]);
  });

  test('moving a record to another day moves its points', async () => {
    const { body: vital } = await putVital();

    await putVital({ id: vital.id, measuredAt: createTimestamp('07:10', '2025-03-09') });

    expect(await listAwards(account)).toEqual(['2025-03-09 bpMeasured 10']);
  });

  test('deleting the only record removes its points', async () => {
    const { body: vital } = await putVital();

    await account.delete(`/vitals/${vital.id}`);

    expect(await listAwards(account)).toEqual([]);
  });

  test('deleting the awarded record passes the award to the next one', async () => {
    const { body: first } = await putVital();
    const { body: second } = await putVital({ measuredAt: createTimestamp('21:00') });

    await account.delete(`/vitals/${first.id}`);

    expect(await listItems(account, 'points')).toMatchObject([{ sourceRef: second.id }]);
  });

  test('a step total that rises to 8,000 earns both step awards', async () => {
    const { body: steps } = await putVital(IMPORTED_STEPS);

    await putVital({ ...IMPORTED_STEPS, id: steps.id, value1: 8_000 });

    expect(await listAwards(account)).toEqual([`${DATE} steps5000 10`, `${DATE} steps8000 10`]);
  });
});
