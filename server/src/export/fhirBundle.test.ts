import { expect, onTestFinished, test, vi } from 'vitest';
import { requestExport } from '../../test/exportFixtures.ts';
import {
  createCheck,
  createDoseLog,
  createMeal,
  createMedication,
  createVital,
} from '../../test/factories.ts';
import { saveRecord } from '../../test/records.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

async function exportBundle(account) {
  return (await requestExport(server.url, account, 'format=fhir')).json();
}

async function exportResource(account, resourceType) {
  const { entry } = await exportBundle(account);
  return entry.find(({ resource }) => resource.resourceType === resourceType).resource;
}

async function createAccountWithEveryRecord() {
  const account = await server.createAccount();
  const { profileId } = account;
  const asNeeded = { asNeeded: true, times: [], doseText: '' };
  const { id } = await saveRecord(account, 'medications', createMedication(profileId, asNeeded));
  await saveRecord(account, 'dose-logs', createDoseLog(id));
  await saveRecord(account, 'vitals', createVital(profileId, { note: ' ' }));
  await saveRecord(account, 'meals', createMeal(profileId));
  await saveRecord(account, 'checks', createCheck(profileId));
  return account;
}

test('holds only the Patient for an empty profile', async () => {
  expect(await exportBundle(await server.createAccount())).toMatchObject({
    resourceType: 'Bundle',
    type: 'collection',
    entry: [{ resource: { resourceType: 'Patient', name: [{ text: 'Taro' }], gender: 'unknown' } }],
  });
});

test('writes a blood pressure as a panel of two components', async () => {
  const account = await server.createAccount();
  await saveRecord(account, 'vitals', createVital(account.profileId));
  expect(await exportResource(account, 'Observation')).toMatchObject({
    code: { coding: [{ system: 'http://loinc.org', code: '85354-9' }] },
    effectiveDateTime: '2025-03-10T07:10:00+09:00',
    component: [
      { code: { coding: [{ code: '8480-6' }] }, valueQuantity: { value: 128, code: 'mm[Hg]' } },
      { code: { coding: [{ code: '8462-4' }] }, valueQuantity: { value: 82, code: 'mm[Hg]' } },
    ],
  });
});

test.each([
  ['heartRate', 72, '8867-4', '/min'],
  ['respRate', 16, '9279-1', '/min'],
  ['spo2', 97, '2708-6', '%'],
  ['bodyTemp', 36.5, '8310-5', 'Cel'],
  ['weight', 52.4, '29463-7', 'kg'],
])('writes %s as a vital sign with its LOINC and UCUM codes', async (type, value, loinc, ucum) => {
  const account = await server.createAccount();
  await saveRecord(account, 'vitals', createVital(account.profileId, { type, value1: value }));
  expect(await exportResource(account, 'Observation')).toMatchObject({
    category: [{ coding: [{ code: 'vital-signs' }] }],
    code: { coding: [{ code: loinc }] },
    valueQuantity: { value, system: 'http://unitsofmeasure.org', code: ucum },
  });
});

test('writes the times and weekdays of a medication', async () => {
  const account = await server.createAccount();
  await saveRecord(account, 'medications', createMedication(account.profileId, { weekdays: [7] }));
  const { dosage } = await exportResource(account, 'MedicationStatement');
  expect(dosage[0].timing.repeat).toMatchObject({ timeOfDay: ['08:00:00'], dayOfWeek: ['sun'] });
});

test('writes a medication as completed on the morning after its end date in Japan', async () => {
  vi.setSystemTime('2025-03-11T08:00:00+09:00');
  onTestFinished(() => vi.useRealTimers());
  const account = await server.createAccount();
  const medication = createMedication(account.profileId, { endDate: '2025-03-10' });
  await saveRecord(account, 'medications', medication);
  expect((await exportResource(account, 'MedicationStatement')).status).toBe('completed');
});

test('writes a skipped dose as not done', async () => {
  const account = await server.createAccount();
  const { id } = await saveRecord(account, 'medications', createMedication(account.profileId));
  await saveRecord(account, 'dose-logs', createDoseLog(id, { status: 'skipped' }));
  expect((await exportResource(account, 'MedicationAdministration')).status).toBe('not-done');
});

test('resolves every reference inside the Bundle', async () => {
  const bundle = await exportBundle(await createAccountWithEveryRecord());
  const references = JSON.stringify(bundle).match(/(?<="reference":")[^"]+/g);
  expect(bundle.entry.map(({ fullUrl }) => fullUrl)).toEqual(expect.arrayContaining(references));
});

test('contains no null, blank string, empty array or empty object', async () => {
  const bundle = await exportBundle(await createAccountWithEveryRecord());
  expect(JSON.stringify(bundle)).not.toMatch(/:(null|"\s*"|\[\]|\{\})/);
});
