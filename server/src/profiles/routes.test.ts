import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createCheck,
  createDoseLog,
  createMeal,
  createMedication,
  createProfile,
  createTimestamp,
  createVital,
} from '../../test/factories.ts';
import {
  listFieldErrors,
  listItems,
  pullChanges,
  putBatch,
  putRecord,
  saveRecord,
} from '../../test/records.ts';
import { createEmail, signIn } from '../../test/signIn.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
const account = useTestAccount(server);

function putProfile(fields = {}) {
  return putRecord(account, 'profiles', createProfile(fields));
}

test('omitted fields get their defaults', async () => {
  const { body } = await account.put(`/profiles/${randomUUID()}`, { name: 'Hana' });

  expect(body).toMatchObject({
    accountId: account.accountId,
    isSelf: false,
    birthDate: null,
    sex: 'unset',
    relation: 'other',
    clinicalLinkCode: null,
    healthStoreLinked: false,
  });
});

test('a birth date is returned unchanged, whatever the time zone of the server', async () => {
  await putProfile({ birthDate: '1948-04-01' });

  expect((await listItems(account, 'profiles'))[1].birthDate).toBe('1948-04-01');
});

test('an edit keeps createdAt', async () => {
  const { body: hana } = await putProfile({ createdAt: createTimestamp('09:00') });

  const { body } = await putProfile({ id: hana.id, createdAt: createTimestamp('10:00') });

  expect(body.createdAt).toBe(createTimestamp('09:00'));
});

test('the list pages through the self profile, then the others in order of creation', async () => {
  await putProfile({ name: 'Second', createdAt: '2019-01-02T00:00:00Z' });
  await putProfile({ name: 'First', createdAt: '2019-01-01T00:00:00Z' });

  const profiles = await listItems(account, 'profiles', { limit: 1 });

  expect(profiles.map(({ name }) => name)).toEqual(['Taro', 'First', 'Second']);
});

test('a name of 40 astral characters is accepted', async () => {
  expect((await putProfile({ name: '𠮷'.repeat(40) })).status).toBe(200);
});

test.each([
  [{ name: '\u3000' }, 'name required'],
  [{ name: 'a'.repeat(41) }, 'name tooLong'],
  [{ birthDate: '1899-12-31' }, 'birthDate invalid'],
  [{ birthDate: '2999-01-01' }, 'birthDate inFuture'],
  [{ isSelf: false, relation: 'self' }, 'relation invalid'],
  [{ healthStoreLinked: true }, 'healthStoreLinked invalid'],
])('%j is refused with %s', async (fields, expected) => {
  expect(listFieldErrors(await putProfile(fields))).toEqual([expected]);
});

describe('the self profile', () => {
  test('can be renamed', async () => {
    const { body } = await putProfile({ id: account.profileId, relation: 'self', name: '太郎' });

    expect(body.name).toBe('太郎');
  });

  test('cannot be created twice', async () => {
    expect((await putProfile({ relation: 'self' })).status).toBe(409);
  });

  test('cannot be created twice in one batch', async () => {
    const device = await signIn(server, createEmail());
    const items = [createProfile({ relation: 'self' }), createProfile({ relation: 'self' })];

    expect(await putBatch(device, 'profiles', items)).toEqual([200, 409]);
  });

  test('cannot become a family profile', async () => {
    expect((await putProfile({ id: account.profileId })).status).toBe(409);
  });

  test('cannot be deleted', async () => {
    expect((await account.delete(`/profiles/${account.profileId}`)).status).toBe(409);
  });
});

describe('deleting a profile', () => {
  let hana;

  beforeEach(async () => {
    hana = await saveRecord(account, 'profiles', createProfile());
  });

  test('wins over a later edit', async () => {
    await account.delete(`/profiles/${hana.id}`, { deletedAt: createTimestamp('09:00') });

    expect(await listItems(account, 'profiles')).toHaveLength(1);
  });

  test('cannot be undone by a later write', async () => {
    await account.delete(`/profiles/${hana.id}`, { deletedAt: createTimestamp('09:00') });

    expect((await putProfile(hana).expect(200)).body).toBeNull();
  });

  test('leaves only that deletion in the change feed', async () => {
    const { cursor } = await pullChanges(account);
    const medication = await saveRecord(account, 'medications', createMedication(hana.id));
    await saveRecord(account, 'dose-logs', createDoseLog(medication.id));
    await saveRecord(account, 'vitals', createVital(hana.id));
    await saveRecord(account, 'checks', createCheck(hana.id));
    const meal = await saveRecord(account, 'meals', createMeal(hana.id));
    await account.delete(`/meals/${meal.id}`);

    await account.delete(`/profiles/${hana.id}`);

    expect((await pullChanges(account, { cursor })).changes).toMatchObject([
      { id: hana.id, record: null },
    ]);
  });

  test("of another account changes nothing of that account's", async () => {
    await (await server.createAccount()).delete(`/profiles/${hana.id}`).expect(204);

    expect(await listItems(account, 'profiles')).toHaveLength(2);
  });
});
