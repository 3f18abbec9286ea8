import { decodeJwt } from 'jose';
import { beforeEach, expect, test } from 'vitest';
import { createApiClient } from '../../test/apiClient.ts';
import { advanceClock } from '../../test/clock.ts';
import { listFieldErrors } from '../../test/records.ts';
import {
  createEmail,
  createWrongCode,
  receiveCode,
  signIn,
  toFullWidthDigits,
} from '../../test/signIn.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

let email;
let code;

beforeEach(async () => {
  email = createEmail();
  code = await receiveCode(server, email);
});

function verifyCode(fields = {}) {
  return server.post('/auth/verify-code', { email, code, ...fields });
}

async function findConsent() {
  const [consent] = await server.database.query(
    'SELECT consent_version, consented_at FROM accounts WHERE email = $1',
    [email],
  );
  return consent;
}

async function guessWrongCodes(count) {
  const wrongCode = createWrongCode(code);
  await Promise.all(
    Array.from({ length: count }, () => verifyCode({ code: wrongCode }).expect(422)),
  );
}

test('the first sign-in creates an account without profiles', async () => {
  const { body } = await verifyCode().expect(200);

  const response = await createApiClient(server.url, body.accessToken).get('/profiles');

  expect(response.body).toEqual({ items: [], nextCursor: null });
});

test('a later sign-in in another letter case reaches the same account', async () => {
  const account = await server.createAccount();

  const { accessToken } = await signIn(server, account.email.toUpperCase());

  expect(decodeJwt(accessToken).sub).toBe(account.accountId);
});

test('a code in full-width digits is accepted', async () => {
  const fullWidthCode = toFullWidthDigits(code);

  expect((await verifyCode({ code: fullWidthCode })).status).toBe(200);
});

test('the consent version and time are stored', async () => {
  await verifyCode({ consentVersion: '2025-01' }).expect(200);

  expect(await findConsent()).toEqual({
    consent_version: '2025-01',
    consented_at: expect.any(Date),
  });
});

test('a sign-in without a consent version keeps the stored consent', async () => {
  await verifyCode({ consentVersion: '2025-01' }).expect(200);
  const consent = await findConsent();

  await signIn(server, email);

  expect(await findConsent()).toEqual(consent);
});

test("one address's code is wrong for another", async () => {
  expect(listFieldErrors(await verifyCode({ email: createEmail() }))).toEqual(['code invalidCode']);
});

test('a code works once, also when sent concurrently', async () => {
  const responses = await Promise.all([verifyCode(), verifyCode(), verifyCode()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
});

test('a code works after 9 minutes', async () => {
  advanceClock({ minutes: 9 });

  expect((await verifyCode()).status).toBe(200);
});

test('a code expires after 10 minutes', async () => {
  advanceClock({ minutes: 10 });

  expect(listFieldErrors(await verifyCode())).toEqual(['code invalidCode']);
});

test('a new code replaces the previous one', async () => {
  await receiveCode(server, email);

  expect((await verifyCode()).status).toBe(422);
});

test.each([
  [4, 200],
  [5, 422],
])('after %i wrong attempts, the right code is a %i', async (count, expected) => {
  await guessWrongCodes(count);

  expect((await verifyCode()).status).toBe(expected);
});

test('after 20 failed attempts in a day, even a new code is a 429', async () => {
  await guessWrongCodes(20);
  code = await receiveCode(server, email);

  expect((await verifyCode()).status).toBe(429);
});

test('the failed attempts expire after a day', async () => {
  await guessWrongCodes(20);
  advanceClock({ days: 1 });
  code = await receiveCode(server, email);

  expect((await verifyCode()).status).toBe(200);
});

test('neither the code nor the address of a pending sign-in is stored', async () => {
  const rows = await server.database.query('SELECT * FROM sign_in_codes, rate_limits');

  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${email}`));
});
