import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { listFieldErrors } from '../../test/records.ts';
import { useTestAccount, useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
const account = useTestAccount(server);

function putRawBody(text) {
  return account.put(`/meals/${randomUUID()}`).type('json').send(text);
}

test('an unknown path is a 404 problem document', async () => {
  const response = await server.get('/unknown');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({ type: 'about:blank', title: 'Not Found', status: 404 });
});

test.each([
  ['unparsable JSON', 400, '{"description":'],
  ['a JSON scalar', 422, '1'],
  ['deeply nested JSON', 422, '['.repeat(200_000) + ']'.repeat(200_000)],
  ['a body above 1 MB', 413, JSON.stringify({ description: 'a'.repeat(1_048_576) })],
])('%s is a %i', async (_name, expected, text) => {
  expect((await putRawBody(text)).status).toBe(expected);
});

test('a missing body is a 422', async () => {
  expect(listFieldErrors(await account.put(`/meals/${randomUUID()}`))).toEqual(['body required']);
});

test('a malformed percent escape in the path is a 400', async () => {
  expect((await account.delete('/meals/%E0%A4%A')).status).toBe(400);
});

test('a response with records is not cacheable', async () => {
  expect((await account.get('/profiles')).headers['cache-control']).toBe('no-store');
});

test('a body of another media type is a 415 that names the header', async () => {
  const { body } = await account.put(`/meals/${randomUUID()}`).type('form').send('{}').expect(415);

  expect(body.detail).toContain('Content-Type');
});
