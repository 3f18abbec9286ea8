import { randomUUID } from 'node:crypto';

import type { SessionState } from '../../src/lib/session/sessionManager';
import type { AnyRecord } from '../api/account';
import { createProfile } from '../factories/records';
import type { SimulatedDevice } from './simulatedDevice';
import { readServerChanges } from './snapshots';
import { startSyncBackend, type SyncBackend } from './syncBackend';

const START_TIMEOUT_MS = 300_000;

export let backend: SyncBackend;
let devices: SimulatedDevice[] = [];

beforeAll(async () => {
  backend = await startSyncBackend();
}, START_TIMEOUT_MS);

afterEach(() => Promise.all(devices.map(({ manager }) => manager.stop())));

afterAll(() => backend?.stop());

export async function signInTwoDevices(): Promise<SimulatedDevice[]> {
  const email = `${randomUUID()}@example.com`;
  devices = [await backend.signInDevice(email), await backend.signInDevice(email)];
  return devices;
}

export async function syncDevices(): Promise<void> {
  for (const { session } of devices) await session.sync.syncNow();
}

/** Two devices of a new account that both have its self profile. */
export async function setUpTwoDevices(): Promise<SimulatedDevice[]> {
  const [first] = await signInTwoDevices();
  await first.session.store.saveRecord('profiles', createProfile(), null);
  await syncDevices();
  return devices;
}

/** Resolves the state that follows a sync whose session the server has ended. */
export function syncUntilSignedOut({ manager, session }: SimulatedDevice): Promise<SessionState> {
  return new Promise((resolve) => {
    manager.subscribe(() => resolve(manager.getState()));
    void session.sync.syncNow();
  });
}

export async function signInAgain({ manager }: SimulatedDevice, email: string): Promise<void> {
  await manager.requestCode({ email });
  const code = backend.mailbox.getLatestCode(email);
  await manager.verifyCode({ email, code, consentVersion: null });
}

export async function listServerRecords({ session }: SimulatedDevice): Promise<AnyRecord[]> {
  return (await readServerChanges(session.client)).flatMap(({ record }) => record ?? []);
}
