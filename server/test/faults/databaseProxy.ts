import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

interface DatabaseProxy {
  url: string;
  /** Drops every connection and refuses new ones, as a stopped PostgreSQL server does. */
  stop(): Promise<void>;
  start(): Promise<void>;
}

/** A loopback TCP proxy in front of `databaseUrl`, to simulate an outage of a shared server. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  const server = createServer((client) => {
    const upstream = connect(target);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => [client, upstream].forEach((end) => end.destroy()));
    }
    client.pipe(upstream).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (server.address() as AddressInfo).port;
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgresql://${credentials}@127.0.0.1:${proxyPort}/${database}`,
    async stop() {
      const closed = once(server.close(), 'close');
      sockets.forEach((socket) => socket.destroy());
      await closed;
    },
    async start() {
      await once(server.listen(proxyPort, '127.0.0.1'), 'listening');
    },
  };
}
