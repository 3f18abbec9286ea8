import { expect, test } from 'vitest';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

test('responds with 200 without an access token while the database answers', async () => {
  const response = await server.get('/health');

  expect(response.status).toBe(200);
});
