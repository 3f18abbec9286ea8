import { describe, expect, onTestFinished, test } from 'vitest';
import { advanceClock } from '../../test/clock.ts';
import { listFieldErrors } from '../../test/records.ts';
import { createEmail, receiveCode } from '../../test/signIn.ts';
import { startTestServer, useTestServer } from '../../test/testServer.ts';

const server = useTestServer({ TRUST_PROXY: '1' });

function requestCode(email, language?) {
  return server.post('/auth/request-code', { email, language });
}

async function repeatRequest(count, send) {
  await Promise.all(Array.from({ length: count }, send));
}

function refuseMail() {
  server.smtp.isRefusing = true;
  onTestFinished(acceptMail);
}

function acceptMail() {
  server.smtp.isRefusing = false;
}

test.each([
  [undefined, '確認コード'],
  ['ja', '確認コード'],
  ['en', 'sign-in code'],
])('with language %s, the subject contains %s', async (language, expected) => {
  await requestCode(createEmail(), language).expect(204);

  expect(server.smtp.mails.at(-1).subject).toContain(expected);
});

test('the mail goes to the normalized address', async () => {
  await requestCode(' Taro@Example.com ').expect(204);

  expect(server.smtp.mails.at(-1).to).toEqual(['taro@example.com']);
});

test('an old carrier address is sent with a quoted local part', async () => {
  await requestCode('a..b.@docomo.ne.jp').expect(204);

  expect(server.smtp.mails.at(-1).to).toEqual(['"a..b."@docomo.ne.jp']);
});

test('a list of addresses is refused', async () => {
  const response = await requestCode('a@example.com,b@example.com');

  expect(listFieldErrors(response)).toEqual(['email invalidEmail']);
});

test('the sender address is published without its display name', async () => {
  const { body } = await server.get('/auth/mail-sender');

  expect(body).toEqual({ address: 'ayumi@example.com' });
});

describe('limits', () => {
  test('the sixth code for one address in 15 minutes is a 429 with Retry-After', async () => {
    const email = createEmail();
    await repeatRequest(5, () => requestCode(email).expect(204));

    const response = await requestCode(email).expect(429);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(14 * 60);
  });

  test('an address may request again after 15 minutes', async () => {
    const email = createEmail();
    await repeatRequest(6, () => requestCode(email));

    advanceClock({ minutes: 15 });

    expect((await requestCode(email)).status).toBe(204);
  });

  test('300 requests from one IP address block that address only', async () => {
    const email = createEmail();
    const requestCodeFrom = (ipAddress, to) => requestCode(to).set('X-Forwarded-For', ipAddress);
    // One at a time, because a request that waits 5 seconds for a connection is an uncounted 503.
    for (let count = 0; count < 300; count += 1) await requestCodeFrom('192.0.2.1', email);

    expect((await requestCodeFrom('192.0.2.1', createEmail())).status).toBe(429);
    expect((await requestCodeFrom('192.0.2.2', createEmail())).status).toBe(204);
  });

  test('an exhausted address can still refresh its session', async () => {
    const { email, refreshToken } = await server.createAccount();
    await repeatRequest(6, () => requestCode(email));

    expect((await server.post('/auth/refresh', { refreshToken })).status).toBe(200);
  });
});

describe('during an SMTP outage', () => {
  test('a refused mail is a 503 that names the mail server', async () => {
    refuseMail();

    const { body } = await requestCode(createEmail()).expect(503);

    expect(body.detail).toContain('mail server');
  });

  test('an unreachable SMTP server is a 503', async () => {
    const otherServer = await startTestServer(server.databaseUrl);
    onTestFinished(otherServer.close);
    await otherServer.smtp.close();

    const response = await otherServer.post('/auth/request-code', { email: createEmail() });

    expect(response.status).toBe(503);
  });

  test("retries do not count against the address's limit", async () => {
    const email = createEmail();
    refuseMail();
    await repeatRequest(5, () => requestCode(email).expect(503));

    acceptMail();

    expect((await requestCode(email)).status).toBe(204);
  });

  test('the previous code stays valid', async () => {
    const email = createEmail();
    const code = await receiveCode(server, email);
    refuseMail();
    await requestCode(email).expect(503);

    expect((await server.post('/auth/verify-code', { email, code })).status).toBe(200);
  });
});
