import { beforeEach, expect, test } from 'vitest';
import { TEST_ACTOR } from '../../test/clinicalFixtures.ts';
import { createProfile } from '../../test/factories.ts';
import { putBatch, putRecord } from '../../test/records.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';
import { issueLinkCode, revokeLinkCode } from '../clinical/linkCodeService.ts';

const server = useTestServer();
const account = useTestAccount(server);

const UNKNOWN_CODE = '0000-0000-0000';

let code;

beforeEach(async () => {
  ({ code } = await issueLinkCode(server.database, {
    name: 'Hana',
    patientNumber: null,
    actor: TEST_ACTOR,
  }));
});

function putCode(clinicalLinkCode, fields = {}) {
  return putRecord(account, 'profiles', createProfile({ ...fields, clinicalLinkCode }));
}

function guessCodes(count) {
  const items = Array.from({ length: count }, () =>
    createProfile({ clinicalLinkCode: UNKNOWN_CODE }),
  );
  return putBatch(account, 'profiles', items);
}

test('a code in any case and spacing is stored in canonical form', async () => {
  const { body } = await putCode(code.toLowerCase().replaceAll('-', ' '));

  expect(body.clinicalLinkCode).toBe(code);
});

test('an empty code means no code', async () => {
  expect((await putCode(' ')).body.clinicalLinkCode).toBeNull();
});

test.each([UNKNOWN_CODE, 'too short'])('%s is not recognised', async (text) => {
  const { body } = await putCode(text).expect(422);

  expect(body.errors).toEqual([
    { field: 'clinicalLinkCode', code: 'unknownLinkCode', message: 'Code not recognised' },
  ]);
});

test('a revoked code cannot be entered', async () => {
  await revokeLinkCode(server.database, { code, actor: TEST_ACTOR });

  expect((await putCode(code)).status).toBe(422);
});

test('a revoked code that is unchanged does not block another edit', async () => {
  const { body: hana } = await putCode(code);
  await revokeLinkCode(server.database, { code, actor: TEST_ACTOR });

  expect((await putCode(code, { id: hana.id, name: '花' })).status).toBe(200);
});

test('each unknown code of a batch counts, and the eleventh is a 429', async () => {
  expect(await guessCodes(11)).toEqual([...Array(10).fill(422), 429]);
});

test('concurrent guesses cannot exceed the limit', async () => {
  const responses = await Promise.all(Array.from({ length: 15 }, () => putCode(UNKNOWN_CODE)));

  expect(responses.filter(({ status }) => status === 422)).toHaveLength(10);
});

test('after 10 unknown codes, a valid new code is a 429 with Retry-After', async () => {
  await guessCodes(10);

  const response = await putCode(code).expect(429);

  expect(Number(response.headers['retry-after'])).toBeGreaterThan(59 * 60);
});

test('after 10 unknown codes, a profile with an unchanged code can be edited', async () => {
  const { body: hana } = await putCode(code);
  await guessCodes(10);

  expect((await putCode(code, { id: hana.id, name: '花' })).status).toBe(200);
});
