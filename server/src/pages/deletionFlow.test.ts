import { expect, onTestFinished, test } from 'vitest';
import { createWrongCode, getLatestCode, toFullWidthDigits } from '../../test/signIn.ts';
import { hasAccount } from '../../test/testAccount.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

const submitForm = (fields) =>
  server.post('/account-deletion?language=en').type('form').send(fields);

async function requestDeletionCode(email) {
  await submitForm({ action: 'send', email }).expect(200);
  return getLatestCode(server);
}

function confirmDeletion(email, code, confirmation = 'yes') {
  return submitForm({ action: 'delete', email, code, confirmation });
}

test('deletes the account and ends its sessions', async () => {
  const account = await server.createAccount();
  await confirmDeletion(account.email, await requestDeletionCode(account.email)).expect(200);
  expect(await hasAccount(server.database, account.email)).toBe(false);
  expect((await account.get('/profiles')).status).toBe(401);
});

test('accepts an upper-case address and a full-width code', async () => {
  const { email } = await server.createAccount();
  const code = await requestDeletionCode(` ${email.toUpperCase()}`);
  const fullWidthCode = toFullWidthDigits(code);
  expect((await confirmDeletion(email, fullWidthCode)).text).toContain('Your account is deleted');
});

test('keeps the account when the code is wrong', async () => {
  const { email } = await server.createAccount();
  const wrongCode = createWrongCode(await requestDeletionCode(email));
  expect((await confirmDeletion(email, wrongCode)).text).toContain('The code is wrong');
  expect(await hasAccount(server.database, email)).toBe(true);
});

test('keeps the account and the code when the confirmation is unchecked', async () => {
  const { email } = await server.createAccount();
  const code = await requestDeletionCode(email);
  expect((await confirmDeletion(email, code, '')).status).toBe(422);
  expect((await confirmDeletion(email, code)).text).toContain('Your account is deleted');
});

test('refuses a sign-in code', async () => {
  const { email } = await server.createAccount();
  await server.post('/auth/request-code', { email }).expect(204);
  expect((await confirmDeletion(email, getLatestCode(server))).status).toBe(422);
});

test('does not reveal before the code whether an account exists', async () => {
  const { email } = await server.createAccount();
  const getPage = async (address) =>
    (await submitForm({ email: address })).text.replaceAll(address, '');
  expect(await getPage('unknown@example.com')).toBe(await getPage(email));
});

test('tells the owner of an address without an account, and creates none', async () => {
  const email = 'none@example.com';
  const { text } = await confirmDeletion(email, await requestDeletionCode(email));
  expect(text).toContain('No account found');
  expect(await hasAccount(server.database, email)).toBe(false);
});

test('shares the limit of five codes with sign-in', async () => {
  const email = 'limited@example.com';
  for (let count = 0; count < 5; count += 1) await server.post('/auth/request-code', { email });
  const { status, text } = await submitForm({ email });
  expect([status, text]).toEqual([429, expect.stringContaining('Too many attempts')]);
});

test('explains a mail outage', async () => {
  server.smtp.isRefusing = true;
  onTestFinished(() => (server.smtp.isRefusing = false));
  const { status, text } = await submitForm({ email: 'outage@example.com' });
  expect([status, text]).toEqual([503, expect.stringContaining('not available right now')]);
});

test('shows an invalid address again, escaped', async () => {
  const { text } = await submitForm({ email: '"><b>' });
  expect(text).toContain('value="&#34;&#62;&#60;b&#62;"');
});

test.each(['', 'email=a@example.com&email=b@example.com'])(
  'refuses the body "%s"',
  async (body) => {
    expect((await submitForm(body)).status).toBe(422);
  },
);
