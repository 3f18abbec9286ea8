import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

interface DatabaseProxy {
  url: string;
  /** Drops every connection, and each new one until `endOutage`. */
  startOutage(): void;
  endOutage(): void;
  close(): Promise<void>;
}

/**
 * A loopback TCP proxy in front of `databaseUrl`, to simulate an outage of a shared server. It
 * listens during the outage too, because a parallel test could bind a released port.
 */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  const dropConnections = (): void => sockets.forEach((socket) => socket.destroy());
  let isAvailable = true;
  const server = createServer((client) => {
    if (!isAvailable) {
      client.destroy();
      return;
    }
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
    startOutage() {
      isAvailable = false;
      dropConnections();
    },
    endOutage() {
      isAvailable = true;
    },
    async close() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
