import { afterAll, beforeAll, beforeEach } from 'vitest';
import { loadConfig } from '../src/config.ts';
import type { Database } from '../src/db/database.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/logger.ts';
import { startServer } from '../src/server.ts';
import { createApiClient, type ApiClient } from './apiClient.ts';
import { TEST_ENVIRONMENT } from './environment.ts';
import { startSmtpSink, type SmtpSink } from './smtpSink.ts';
import { createTemporaryDatabase } from './temporaryDatabase.ts';
import { createTestAccount, type TestAccount } from './testAccount.ts';

/** Its request methods send no access token. */
export interface TestServer extends ApiClient {
  url: string;
  databaseUrl: string;
  database: Database;
  dependencies: Dependencies;
  smtp: SmtpSink;
  logLines: string[];
  createAccount(): Promise<TestAccount>;
  close(): Promise<void>;
}

/** Starts the real server on `databaseUrl`, with its own SMTP sink. */
export async function startTestServer(
  databaseUrl: string,
  environment: NodeJS.ProcessEnv = {},
): Promise<TestServer> {
  const smtp = await startSmtpSink();
  const logLines: string[] = [];
  const { url, dependencies, close } = await startServer(
    loadConfig({
      ...TEST_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtp.url,
      ...environment,
    }),
    createLogger('info', { write: (line) => logLines.push(line) }),
  ).catch(async (error: unknown) => {
    await smtp.close();
    throw error;
  });
  return {
    ...createApiClient(url),
    url,
    databaseUrl,
    database: dependencies.database,
    dependencies,
    smtp,
    logLines,
    createAccount: () => createTestAccount(url, dependencies),
    async close() {
      await Promise.all([close(), smtp.close()]);
    },
  };
}

/** Gives the calling file a server and a temporary database. The result is filled in `beforeAll`. */
export function useTestServer(environment: NodeJS.ProcessEnv = {}): TestServer {
  const server = {} as TestServer;
  const cleanups: (() => Promise<void>)[] = [];
  beforeAll(async () => {
    const database = await createTemporaryDatabase();
    cleanups.unshift(database.drop);
    await database.disableSynchronousCommit();
    Object.assign(server, await startTestServer(database.url, environment));
    cleanups.unshift(server.close);
  });
  afterAll(async () => {
    for (const cleanup of cleanups) await cleanup();
  });
  return server;
}

/** Gives each test of the calling file a fresh account. The result is filled in `beforeEach`. */
export function useTestAccount(server: TestServer): TestAccount {
  const account = {} as TestAccount;
  beforeEach(async () => {
    Object.assign(account, await server.createAccount());
  });
  return account;
}
