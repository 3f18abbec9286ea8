import { randomBytes } from 'node:crypto';

import { startBackend, type Backend } from '../../dev/runner/backend';
import { dropDatabase } from '../../dev/runner/database';
import { findFreePort } from '../../dev/runner/ports';
import type { Environment } from '../../dev/runner/serverProcess';

/** Starts the real server on a temporary database, which `stop` drops. */
export async function startTestBackend(environment: Environment = {}): Promise<Backend> {
  const databaseName = `ayumi_test_${randomBytes(6).toString('hex')}`;
  try {
    const backend = await startBackend({
      databaseName,
      apiPort: await findFreePort(),
      environment,
    });
    return { ...backend, stop: () => backend.stop().finally(() => dropDatabase(databaseName)) };
  } catch (error) {
    await dropDatabase(databaseName);
    throw error;
  }
}
