import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import type { Express } from 'express';
import { OperatorError } from '../operatorError.ts';
import { createMessageClasses } from './messageClasses.ts';

interface Listener {
  url: string;
  /** Stops accepting connections, and resolves when the requests in progress have completed. */
  close(): Promise<void>;
}

// Above the usual 60 seconds of a proxy, so that it never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_POLL_INTERVAL_MS = 50;

async function closeGracefully(server: Server): Promise<void> {
  // `close` alone leaves a busy keep-alive connection open for further requests.
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_POLL_INTERVAL_MS);
  const abortTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(abortTimer);
}

export async function startListener(app: Express, host: string, port: number): Promise<Listener> {
  const server = createServer(
    { ...createMessageClasses(app), keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  );
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot listen on ${host}:${port} (${code}). Stop the process that uses the port, or change PORT or HOST.`,
    );
  }
  const address = server.address() as AddressInfo;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    close: () => closeGracefully(server),
  };
}
