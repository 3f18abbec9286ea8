import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { createApp } from './app.ts';
import { createKeys } from './auth/keys.ts';
import type { Config } from './config.ts';
import { createDatabase } from './db/database.ts';
import type { Dependencies } from './dependencies.ts';
import type { Logger } from './logger.ts';
import { createMailer } from './mailer.ts';
import { OperatorError } from './operatorError.ts';

export interface RunningServer {
  url: string;
  dependencies: Dependencies;
  /** Stops accepting connections, completes the requests in progress, and closes the pool. */
  close(): Promise<void>;
}

async function listen(server: Server, { host, port }: Config): Promise<string> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot listen on ${host}:${port} (${code}). Stop the process that uses the port, or change PORT or HOST.`,
    );
  }
  const address = server.address() as AddressInfo;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`;
}

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const database = createDatabase(config.databaseUrl);
  const keys = await createKeys(config.jwtSecret);
  const mailer = createMailer(config.smtpUrl, config.mailFrom);
  const dependencies = { config, database, keys, logger, mailer };
  const server = createServer(createApp(dependencies));
  const url = await listen(server, config);
  return {
    url,
    dependencies,
    async close() {
      await once(server.close(), 'close');
      await database.close();
    },
  };
}
