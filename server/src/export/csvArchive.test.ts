import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { insertHeartRates, readArchive, requestExport } from '../../test/exportFixtures.ts';
import {
  createCheck,
  createDoseLog,
  createMeal,
  createMedication,
  createProfile,
  createTimestamp,
  createVital,
} from '../../test/factories.ts';
import { putBatch, saveRecord } from '../../test/records.ts';
import { useTestServer } from '../../test/testServer.ts';
import { listDates } from '../domain/dates.ts';

const server = useTestServer();
const PAST_SCHEDULE = { until: '2025-03-10', times: ['08:00'], weekdays: null, doseText: '1錠' };

async function exportFiles(account, language = 'en') {
  const response = await requestExport(server.url, account, `format=csv&language=${language}`);
  return readArchive(Buffer.from(await response.arrayBuffer()));
}

/** Parsing by header also fails when a row and its header differ in length. */
async function exportRows(account, fileName, language = 'en') {
  const files = await exportFiles(account, language);
  return parse(files[fileName], { bom: true, columns: true });
}

test('contains one file per kind of record, also for an empty profile', async () => {
  const files = await exportFiles(await server.createAccount());
  const names = ['profile', 'vitals', 'medications', 'doses', 'meals', 'checks', 'points'];
  expect(Object.keys(files)).toEqual(names.map((name) => `${name}.csv`));
});

test('writes a BOM, CRLF and Japanese labels', async () => {
  const files = await exportFiles(await server.createAccount(), 'ja');
  expect(files['profile.csv']).toBe('\ufeff名前,生年月日,性別,続柄\r\nTaro,,未設定,本人\r\n');
});

test('writes a vital with the date and time at which it was measured', async () => {
  const account = await server.createAccount();
  await saveRecord(account, 'vitals', createVital(account.profileId));
  const [row] = await exportRows(account, 'vitals.csv', 'ja');
  expect(Object.values(row).join()).toBe('2025-03-10,07:10,UTC+09:00,血圧,128,82,mmHg,手入力,');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1'])('neutralizes the formula %s', async (note) => {
  const account = await server.createAccount();
  await saveRecord(account, 'vitals', createVital(account.profileId, { note }));
  expect(await exportRows(account, 'vitals.csv')).toMatchObject([{ Note: `'${note}` }]);
});

test('quotes a line break, so that the next line cannot start a formula', async () => {
  const account = await server.createAccount();
  await saveRecord(account, 'meals', createMeal(account.profileId, { description: 'Udon\n=1+1' }));
  expect((await exportFiles(account))['meals.csv']).toContain(',"Udon\n=1+1",');
});

test('writes one row per schedule of a medication', async () => {
  const account = await server.createAccount();
  const fields = { doseText: '2錠', weekdays: [1, 4], pastSchedules: [PAST_SCHEDULE] };
  await saveRecord(account, 'medications', createMedication(account.profileId, fields));
  expect(await exportRows(account, 'medications.csv')).toMatchObject([
    { Dose: '1錠', Days: 'Every day', 'Start date': '2025-03-01', 'End date': '2025-03-10' },
    { Dose: '2錠', Days: 'Mon Thu', 'Start date': '2025-03-11', 'End date': '' },
  ]);
});

test('writes a dose with the amount in effect on its date', async () => {
  const account = await server.createAccount();
  const fields = { doseText: '2錠', pastSchedules: [PAST_SCHEDULE] };
  const { id } = await saveRecord(
    account,
    'medications',
    createMedication(account.profileId, fields),
  );
  await saveRecord(account, 'dose-logs', createDoseLog(id));
  expect(await exportRows(account, 'doses.csv')).toMatchObject([{ Dose: '1錠', Status: 'Taken' }]);
});

test('writes the doses of every page once, newest first', async () => {
  const account = await server.createAccount();
  const { id } = await saveRecord(account, 'medications', createMedication(account.profileId));
  const dates = listDates('2025-03-01', '2025-07-31');
  const logs = dates.map((date) =>
    createDoseLog(id, { scheduledAt: createTimestamp('08:00', date) }),
  );
  await putBatch(account, 'dose-logs', logs);
  const rows = await exportRows(account, 'doses.csv');
  expect(rows.map((row) => row.Date)).toEqual(dates.reverse());
});

test('writes the vitals of every page once', async () => {
  const account = await server.createAccount();
  await insertHeartRates(server.database, account, 2_001);
  const notes = (await exportRows(account, 'vitals.csv')).map((row) => row.Note);
  expect([notes.length, new Set(notes).size]).toEqual([2_001, 2_001]);
});

test('writes a check with its risk answers', async () => {
  const account = await server.createAccount();
  await saveRecord(account, 'checks', createCheck(account.profileId));
  expect(await exportRows(account, 'checks.csv')).toMatchObject([
    { Check: 'Frailty check', Score: '3', Result: 'Robust', 'Risk answers': 'Q4 Q8 Q11' },
  ]);
});

test('writes the earned points', async () => {
  const account = await server.createAccount();
  await saveRecord(account, 'meals', createMeal(account.profileId));
  expect(await exportRows(account, 'points.csv')).toEqual([
    { Date: '2025-03-10', Reason: 'Logged a meal', Points: '5' },
  ]);
});

test("omits another profile's records", async () => {
  const account = await server.createAccount();
  const { id } = await saveRecord(account, 'profiles', createProfile());
  await saveRecord(account, 'vitals', createVital(id));
  expect(await exportRows(account, 'vitals.csv')).toEqual([]);
});
