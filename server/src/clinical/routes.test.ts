import { expect, test } from 'vitest';
import { createGlucoseCsv, createTestPatient, TEST_ACTOR } from '../../test/clinicalFixtures.ts';
import { useTestServer } from '../../test/testServer.ts';
import { CLINICAL_KINDS } from '../domain/clinical.ts';
import { reissueLinkCode } from './linkCodeService.ts';

const server = useTestServer();

async function createLinkedAccount() {
  const account = await server.createAccount();
  const patient = await createTestPatient(server.database);
  await server.database.query('UPDATE profiles SET clinical_link_code = $1 WHERE id = $2', [
    patient.code,
    account.profileId,
  ]);
  return { account, patient };
}

test.each([
  [
    'tests',
    '検査日,検査項目,結果値,基準値上限\n2026-12-18,CRP,<0.1,0.14\n',
    {
      testDate: '2026-12-18',
      institution: null,
      item: 'CRP',
      value: '<0.1',
      unit: null,
      refLow: null,
      refHigh: 0.14,
      flag: 'N',
    },
  ],
  [
    'prescriptions',
    '処方日,薬剤名,用法,日数\n2026-12-18,薬A,朝食後,28\n',
    {
      prescribedOn: '2026-12-18',
      institution: null,
      drugName: '薬A',
      dose: null,
      usage: '朝食後',
      days: 28,
    },
  ],
  [
    'care-wishes',
    '記録日,項目,選択,代理決定者\n2026-12-18,場所,自宅,長女\n',
    {
      recordedOn: '2026-12-18',
      topic: '場所',
      choice: '自宅',
      freeText: null,
      deputyRelation: '長女',
    },
  ],
])('lists the imported %s with the patient name', async (kind, csv, expectedFields) => {
  const { account, patient } = await createLinkedAccount();
  await patient.importText(csv);
  const response = await account.get(`/clinical/${patient.code}/${kind}`);
  expect(response.body).toEqual({
    items: [{ id: expect.any(String), clinicalLinkCode: patient.code, ...expectedFields }],
    nextCursor: null,
    patientName: '山田 花',
  });
});

test('pages newest date first, and in file order within a date', async () => {
  const { account, patient } = await createLinkedAccount();
  await patient.importText(`${createGlucoseCsv('2', '3')}2026-01-01,血糖,4\n2026-12-19,血糖,1\n`);
  const path = `/clinical/${patient.code}/tests`;
  const { body: firstPage } = await account.get(path, { limit: 2 });
  const { body: lastPage } = await account.get(path, { limit: 2, cursor: firstPage.nextCursor });
  const values = [...firstPage.items, ...lastPage.items].map(({ value }) => value);
  expect(values).toEqual(['1', '2', '3', '4']);
  expect(lastPage.nextCursor).toBeNull();
});

test('accepts the code in lower case without hyphens', async () => {
  const { account, patient } = await createLinkedAccount();
  const code = patient.code.toLowerCase().replaceAll('-', '');
  expect((await account.get(`/clinical/${code}/tests`)).status).toBe(200);
});

test.each(CLINICAL_KINDS)(
  'responds to %s with 404 unless a profile holds the code',
  async (kind) => {
    const { patient } = await createLinkedAccount();
    const otherAccount = await server.createAccount();
    expect((await otherAccount.get(`/clinical/${patient.code}/${kind}`)).status).toBe(404);
  },
);

test.each(['0000-0000-0000', 'abc', '%00'])('responds with 404 to the code %s', async (code) => {
  const account = await server.createAccount();
  expect((await account.get(`/clinical/${code}/tests`)).status).toBe(404);
});

test('gives the holder of a reissued code neither the old nor the new one', async () => {
  const { account, patient } = await createLinkedAccount();
  const { code } = await reissueLinkCode(server.database, {
    code: patient.code,
    actor: TEST_ACTOR,
  });
  expect((await account.get(`/clinical/${patient.code}/tests`)).status).toBe(404);
  expect((await account.get(`/clinical/${code}/tests`)).status).toBe(404);
});

test('responds with 401 without an access token', async () => {
  const { patient } = await createLinkedAccount();
  expect((await server.get(`/clinical/${patient.code}/tests`)).status).toBe(401);
});

test('audits a read with the account and the patient', async () => {
  const { account, patient } = await createLinkedAccount();
  await account.get(`/clinical/${patient.code}/care-wishes`);
  const events = await server.database.query(
    'SELECT action, patient_id FROM clinical_audit_events WHERE actor = $1',
    [`account:${account.accountId}`],
  );
  expect(events).toEqual([{ action: 'read-care-wishes', patient_id: patient.id }]);
});
