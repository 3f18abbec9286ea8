import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { TEST_ENVIRONMENT } from './environment.ts';

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Sends `signal` and resolves with the exit status, which is `null` if the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

interface ProcessOptions {
  /** Relative to the package. */
  entry?: string;
  nodeArguments?: string[];
  /** Without it, the server cannot send mail. */
  smtpUrl?: string;
}

/** Reads the log until a line has a `url`, then discards the rest. */
async function readUrl(stdout: NodeJS.ReadableStream): Promise<string> {
  for await (const line of createInterface({ input: stdout })) {
    const { url } = JSON.parse(line) as { url?: string };
    if (url) return url;
  }
  throw new Error('The server process exited before it listened');
}

/** Starts the server as its own process, from source by default. */
export async function startServerProcess(
  databaseUrl: string,
  {
    entry = 'src/main.ts',
    nodeArguments = ['--import', 'tsx'],
    smtpUrl = 'smtp://mail.invalid',
  }: ProcessOptions = {},
): Promise<ServerProcess> {
  const child = fork(entry, {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    execArgv: nodeArguments,
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    env: {
      ...process.env,
      ...TEST_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      RATE_LIMIT_PER_MINUTE: '1000000',
    },
  });
  const exited = once(child, 'exit');
  if (!child.stdout) throw new Error('The server process has no stdout pipe');
  const url = await readUrl(child.stdout);
  child.stdout.resume();
  return {
    url,
    child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
