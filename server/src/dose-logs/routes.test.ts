import { randomUUID } from 'node:crypto';
import { v5 as createUuidV5 } from 'uuid';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTimestampFromNow } from '../../test/clock.ts';
import { createDoseLog, createMedication, createTimestamp, DATE } from '../../test/factories.ts';
import {
  listAwards,
  listFieldErrors,
  listItems,
  putRecord,
  saveRecord,
} from '../../test/records.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';
import { getDoseIdName, ID_NAMESPACE } from '../domain/ids.ts';

const server = useTestServer();
const account = useTestAccount(server);

let medication;

beforeEach(async () => {
  medication = createMedication(account.profileId, { times: ['08:00', '23:30'] });
  await saveRecord(account, 'medications', medication);
});

function logDose(time, fields = {}) {
  const log = createDoseLog(medication.id, { scheduledAt: createTimestamp(time), ...fields });
  return saveRecord(account, 'dose-logs', log);
}

function listDoses(query = {}) {
  return listItems(account, 'dose-logs', { from: DATE, to: DATE, ...query });
}

describe('the list', () => {
  test('derives a dose without a log from the schedule', async () => {
    expect((await listDoses())[0]).toEqual({
      id: createUuidV5(getDoseIdName(medication.id, DATE, '08:00'), ID_NAMESPACE),
      profileId: account.profileId,
      medicationId: medication.id,
      scheduledAt: `${DATE}T08:00:00`,
      status: 'pending',
      loggedAt: null,
      updatedAt: null,
    });
  });

  test('matches a log with a random id to its scheduled dose', async () => {
    const { id } = await logDose('08:00');

    expect(await listDoses()).toMatchObject([{ id, status: 'taken' }, { status: 'pending' }]);
  });

  test('pages through doses that share a time without a gap or a repeat', async () => {
    await saveRecord(account, 'medications', createMedication(account.profileId));
    await logDose('08:00');

    const doses = await listDoses({ from: '2025-03-08', limit: 2 });

    expect(doses).toHaveLength(9);
    expect(doses).toEqual(await listDoses({ from: '2025-03-08' }));
  });

  test('accepts a range of 366 days', async () => {
    expect(await listDoses({ from: '2025-03-01', to: '2026-03-01' })).toHaveLength(366 * 2);
  });

  test.each([
    [{ from: '2025-03-01', to: '2026-03-02' }, 'to tooLong'],
    [{ to: DATE }, 'from required'],
  ])('refuses the range %j', async (range, expected) => {
    const response = await account.get('/dose-logs', { profileId: account.profileId, ...range });

    expect(listFieldErrors(response)).toEqual([expected]);
  });
});

test("a log has its medication's profile, whatever the request says", async () => {
  await logDose('08:00', { profileId: randomUUID() });

  expect((await listDoses())[0].profileId).toBe(account.profileId);
});

test('a dose of a day that has not begun cannot be taken', async () => {
  const log = createDoseLog(medication.id, { scheduledAt: getTimestampFromNow(48 * 60) });

  expect(listFieldErrors(await putRecord(account, 'dose-logs', log))).toEqual([
    'scheduledAt inFuture',
  ]);
});

test("today's last dose can be taken early", async () => {
  const scheduledAt = `${new Date().toISOString().slice(0, 10)}T23:59:00Z`;

  const response = await putRecord(
    account,
    'dose-logs',
    createDoseLog(medication.id, { scheduledAt }),
  );

  expect(response.status).toBe(200);
});

describe('points', () => {
  const AWARD = `${DATE} medAllTaken 10`;

  beforeEach(async () => {
    await logDose('08:00');
  });

  test('a partly taken day earns nothing', async () => {
    expect(await listAwards(account)).toEqual([]);
  });

  test('a dose marked after midnight completes its scheduled day', async () => {
    await logDose('23:30', { loggedAt: createTimestamp('00:10', '2025-03-11') });

    expect(await listAwards(account)).toEqual([AWARD]);
  });

  test.each(['skipped', 'pending'])('changing a dose to %s removes the award', async (status) => {
    const { id } = await logDose('23:30');

    await logDose('23:30', { id, status });

    expect(await listAwards(account)).toEqual([]);
  });

  test('changing it back to taken restores one award', async () => {
    const { id } = await logDose('23:30');
    await logDose('23:30', { id, status: 'skipped' });

    await logDose('23:30', { id });

    expect(await listAwards(account)).toEqual([AWARD]);
  });
});
