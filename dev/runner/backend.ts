import { createDatabaseIfAbsent, getDatabaseUrl } from './database';
import { startMailbox, type Mail, type Mailbox } from './mailbox';
import {
  checkServerPackages,
  runServerScript,
  startApiProcess,
  type ApiProcess,
  type Environment,
} from './serverProcess';

const LOCAL_ENVIRONMENT: Environment = {
  // A fixed secret keeps the preview signed in across restarts. The API listens on loopback only.
  JWT_SECRET: 'local-development-secret-never-for-production',
  MAIL_FROM: 'Ayumi <no-reply@ayumi.example>',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
};

interface BackendOptions {
  databaseName: string;
  apiPort: number;
  /** Additional settings of the server. */
  environment?: Environment;
  onMail?(mail: Mail): void;
}

/** The real server with its database and a local mailbox. */
export interface Backend {
  api: ApiProcess;
  databaseName: string;
  mailbox: Mailbox;
  /** Runs an operator command and resolves with its standard output. Use absolute file paths. */
  runClinicalCommand(...commandArguments: string[]): Promise<string>;
  stop(): Promise<void>;
}

export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { databaseName, apiPort, onMail } = options;
  checkServerPackages();
  await createDatabaseIfAbsent(databaseName);
  const environment = {
    ...LOCAL_ENVIRONMENT,
    ...options.environment,
    DATABASE_URL: getDatabaseUrl(databaseName),
  };
  await runServerScript('src/commands/migrate.ts', [], environment);

  const mailbox = await startMailbox(onMail);
  const api = await startApiProcess(apiPort, { ...environment, SMTP_URL: mailbox.smtpUrl }).catch(
    async (error: unknown) => {
      await mailbox.stop();
      throw error;
    },
  );
  return {
    api,
    databaseName,
    mailbox,
    runClinicalCommand: (...commandArguments) =>
      runServerScript('src/clinical/cli.ts', commandArguments, environment),
    async stop() {
      await api.stop();
      await mailbox.stop();
    },
  };
}
