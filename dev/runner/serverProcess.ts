import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY } from './paths';
import { LOOPBACK_HOST } from './ports';
import { SetupError } from './setupError';

const TYPESCRIPT_LOADER = ['--import', 'tsx'];
const START_TIMEOUT_MS = 120_000;
const HEALTH_POLL_INTERVAL_MS = 100;

export type Environment = Record<string, string>;

export interface ApiProcess {
  url: string;
  /** Resolves when the process ends, for any reason. */
  exited: Promise<unknown>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export function checkServerPackages(): void {
  if (existsSync(path.join(SERVER_DIRECTORY, 'node_modules', 'tsx'))) return;
  throw new SetupError("The server's packages are not installed.", 'Run: npm ci --prefix server');
}

/** Runs `scriptPath`, relative to server/, and resolves with its standard output. */
export async function runServerScript(
  scriptPath: string,
  scriptArguments: string[],
  environment: Environment,
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [...TYPESCRIPT_LOADER, scriptPath, ...scriptArguments],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } },
  );
  return stdout;
}

async function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the API from its source, and resolves once it answers. */
export async function startApiProcess(port: number, environment: Environment): Promise<ApiProcess> {
  const child = spawn(process.execPath, [...TYPESCRIPT_LOADER, 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, HOST: LOOPBACK_HOST, PORT: String(port) },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const killChild = (): boolean => child.kill();
  process.once('exit', killChild);
  const exited = once(child, 'exit').finally(() => process.off('exit', killChild));
  const api: ApiProcess = {
    url: `http://${LOOPBACK_HOST}:${port}`,
    exited,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(api.url))) {
    if (child.exitCode !== null || child.signalCode !== null || Date.now() > deadlineMs) {
      await api.stop();
      throw new SetupError('The API did not start.', 'Its own output, above, names the cause.');
    }
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
  return api;
}
