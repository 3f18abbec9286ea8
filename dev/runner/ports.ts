import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

import { getErrorCode, SetupError } from './setupError';

export const LOOPBACK_HOST = '127.0.0.1';

/** Listens on the loopback interface and resolves with the port. `port` 0 selects a free one. */
export async function listenOnLoopback(server: Server, port: number): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

async function probePort(port: number): Promise<number> {
  const server = createServer();
  const boundPort = await listenOnLoopback(server, port);
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

/** The port that the environment variable `variableName` selects, after checking that it is free. */
export async function getFreePortSetting(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const setting = process.env[variableName] ?? defaultPort;
  try {
    return await probePort(Number(setting));
  } catch (error) {
    const example = `${variableName}=${defaultPort + 10} npm run dev`;
    if (getErrorCode(error) === 'EADDRINUSE') {
      throw new SetupError(
        `Port ${setting} is in use.`,
        `Stop the program that listens on it, or select another port: ${example}`,
      );
    }
    throw new SetupError(`Cannot listen on port ${setting}.`, `Select another port: ${example}`);
  }
}
