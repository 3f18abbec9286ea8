import { createServer } from 'node:net';

import { getFreePortSetting, listenOnLoopback } from './ports';

test('a busy port is reported with the variable that selects another', async () => {
  const server = createServer();
  const busyPort = await listenOnLoopback(server, 0);

  const result = getFreePortSetting('EXAMPLE_PORT', busyPort).finally(() => server.close());

  await expect(result).rejects.toThrow(/is in use[^]*EXAMPLE_PORT=/);
});
