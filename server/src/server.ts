import { createApp } from './app.ts';
import { createAuthenticator } from './auth/authenticate.ts';
import { createKeys } from './auth/keys.ts';
import { startCleanup } from './cleanup.ts';
import type { Config } from './config.ts';
import { API_POOL_OPTIONS, createDatabase } from './db/database.ts';
import { DatabaseUnavailableError } from './db/errors.ts';
import { assertMigrated } from './db/migrationStatus.ts';
import type { Dependencies } from './dependencies.ts';
import { startListener } from './http/listener.ts';
import type { Logger } from './logger.ts';
import { createMailer } from './mailer.ts';

interface RunningServer {
  url: string;
  dependencies: Dependencies;
  /** Completes the requests in progress, then closes the pool. */
  close(): Promise<void>;
}

/** An unreachable database does not prevent the start: routes respond with 503 until it returns. */
async function checkDatabase({ database, logger }: Dependencies): Promise<void> {
  try {
    await assertMigrated(database);
  } catch (error) {
    if (!(error instanceof DatabaseUnavailableError)) throw error;
    logger.warn(error.message);
  }
}

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const database = createDatabase(config.databaseUrl, API_POOL_OPTIONS);
  const keys = await createKeys(config.jwtSecret);
  const mailer = createMailer(config.smtpUrl, config.mailFrom);
  const authenticateRequest = createAuthenticator(database, keys, config.rateLimitPerMinute);
  const dependencies = { authenticateRequest, config, database, keys, logger, mailer };
  try {
    await checkDatabase(dependencies);
    const listener = await startListener(createApp(dependencies), config.host, config.port);
    const stopCleanup = startCleanup(database, logger);
    return {
      url: listener.url,
      dependencies,
      async close() {
        await Promise.all([listener.close(), stopCleanup()]);
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
