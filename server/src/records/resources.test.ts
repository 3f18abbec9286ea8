import { beforeEach, describe, expect, test } from 'vitest';
import {
  createCheck,
  createDoseLog,
  createMeal,
  createMedication,
  createProfile,
  createVital,
  DATE,
} from '../../test/factories.ts';
import { listItems, pullChanges, putRecord, saveRecord } from '../../test/records.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
const account = useTestAccount(server);

const RANGE = { from: DATE, to: DATE };

/** Each takes the profile and a medication of that profile, which has no dose on DATE. */
const FACTORIES = {
  vitals: (profileId) => createVital(profileId),
  medications: (profileId) => createMedication(profileId),
  'dose-logs': (_profileId, medicationId) => createDoseLog(medicationId),
  meals: (profileId) => createMeal(profileId),
  checks: (profileId) => createCheck(profileId),
};

describe.each(Object.entries(FACTORIES))('%s', (resource, createBody) => {
  async function createRecordOf(profileId) {
    if (resource !== 'dose-logs') return createBody(profileId);
    const medication = createMedication(profileId, { asNeeded: true, times: [] });
    await saveRecord(account, 'medications', medication);
    return createBody(profileId, medication.id);
  }

  let record;

  beforeEach(async () => {
    record = await saveRecord(account, resource, await createRecordOf(account.profileId));
  });

  test('the write response, the list and the change feed return the same record', async () => {
    const { body } = await putRecord(account, resource, record);

    expect(await listItems(account, resource, RANGE)).toEqual([body]);
    expect((await pullChanges(account)).changes.at(-1).record).toEqual(body);
  });

  test('a deleted record leaves the list', async () => {
    await account.delete(`/${resource}/${record.id}`).expect(204);

    expect(await listItems(account, resource, RANGE)).toEqual([]);
  });

  test('moving a record to another parent is a 409', async () => {
    const hana = await saveRecord(account, 'profiles', createProfile());

    const response = await putRecord(account, resource, {
      ...(await createRecordOf(hana.id)),
      id: record.id,
    });

    expect(response.status).toBe(409);
  });

  test("a family member's list does not contain it", async () => {
    const hana = await saveRecord(account, 'profiles', createProfile());

    expect(await listItems(account, resource, { ...RANGE, profileId: hana.id })).toEqual([]);
  });

  test('a write for a deleted profile is a 404', async () => {
    const hana = await saveRecord(account, 'profiles', createProfile());
    const queuedRecord = await createRecordOf(hana.id);
    await account.delete(`/profiles/${hana.id}`).expect(204);

    expect((await putRecord(account, resource, queuedRecord)).status).toBe(404);
  });

  test('another account cannot list it', async () => {
    const otherAccount = await server.createAccount();

    const response = await otherAccount.get(`/${resource}`, {
      ...RANGE,
      profileId: account.profileId,
    });

    expect(response.status).toBe(404);
  });

  test('another account cannot overwrite it', async () => {
    const otherAccount = await server.createAccount();

    expect((await putRecord(otherAccount, resource, record)).status).toBe(404);
  });

  test('another account cannot delete it', async () => {
    const otherAccount = await server.createAccount();

    await otherAccount.delete(`/${resource}/${record.id}`).expect(204);

    expect(await listItems(account, resource, RANGE)).toHaveLength(1);
  });
});
