import assert from 'node:assert/strict';
import fc from 'fast-check';

import { storeSignIn, createTokenStorage } from '../../src/lib/session/credentials';
import { getProfileKeyPrefix } from '../../src/lib/storage/records/partitions';
import type { Keychain } from '../../src/platform/services';
import { createProfile } from '../factories/records';
import { DEVICE_COUNT, sequence, type Sequence } from './commands';
import { discardRejected, runCommand } from './runCommand';
import type { EditContext } from './runEdit';
import { SimulatedDevice } from './simulatedDevice';
import { readDeviceSnapshot, readServerChanges, readServerSnapshot } from './snapshots';
import type { SyncBackend } from './syncBackend';
import { WriteHistory } from './writeHistory';

const EMAIL = 'convergence@example.com';

/** Syncs without faults: one round sends every queue, and the next delivers the result. */
async function settleDevices(devices: SimulatedDevice[]): Promise<void> {
  for (const device of devices) {
    device.faults = [];
    await device.relaunch();
    await device.session.sync.syncNow();
    await discardRejected(device);
  }
  for (const device of devices) await device.session.sync.syncNow();
}

async function assertConvergence({ devices, history }: EditContext): Promise<void> {
  const { client } = devices[0].session;
  const changes = await readServerChanges(client);
  const serverSnapshot = await readServerSnapshot(client, changes);
  const deletedIds = changes.filter(({ record }) => !record).map(({ id }) => id);
  for (const { session, services } of devices) {
    const { pendingCount, rejectedRecords, failure } = session.sync.getStatus();
    assert.deepEqual([pendingCount, rejectedRecords, failure], [0, [], null]);
    assert.deepEqual(await readDeviceSnapshot(session.store), serverSnapshot);
    const keys = await services.storage.getAllKeys();
    const keysOfDeleted = keys.filter((key) =>
      deletedIds.some((id) => key.includes(getProfileKeyPrefix(id))),
    );
    assert.deepEqual(keysOfDeleted, []);
  }
  history.assertNothingLost(changes);
  history.assertNothingInvented(changes);
}

/** A new installation that continues the session in `keychain`, which spares a sign-in mail. */
async function installApp(backend: SyncBackend, keychain: Keychain): Promise<SimulatedDevice> {
  const device = new SimulatedDevice(backend.api.url, keychain);
  const tokens = await createTokenStorage(keychain).readTokens();
  assert.ok(tokens, 'A device has lost its session');
  await storeSignIn(device.services, EMAIL, tokens);
  await device.manager.start();
  return device;
}

async function runSequence(
  backend: SyncBackend,
  keychains: Keychain[],
  { commands, pageSize }: Sequence,
): Promise<void> {
  await backend.deleteAllRecords();
  const devices = await Promise.all(keychains.map((keychain) => installApp(backend, keychain)));
  const history = new WriteHistory();
  const context = { backend, devices, history, editCount: 0 };
  try {
    const record = await devices[0].session.store.saveRecord('profiles', createProfile(), null);
    const editedAt = record.updatedAt;
    history.addWrite({ deviceIndex: 0, resource: 'profiles', record, isDeletion: false, editedAt });
    for (const device of devices) {
      device.pageSize = pageSize;
      await device.session.sync.syncNow();
    }
    if (commands.some(({ type }) => type === 'restore')) await backend.createBackup();
    for (const command of commands) {
      await runCommand(context, command);
      for (const device of devices.filter(({ isKilled }) => isKilled)) await device.relaunch();
    }
    await settleDevices(devices);
    await assertConvergence(context);
  } finally {
    await Promise.all(devices.map(({ manager }) => manager.stop()));
  }
}

/** Throws with a shrunk sequence if the devices diverge, points differ or a write is lost. */
export async function checkConvergence(
  backend: SyncBackend,
  seed: number,
  sequenceCount: number,
  onSequencePassed?: () => void,
): Promise<void> {
  const keychains: Keychain[] = [];
  while (keychains.length < DEVICE_COUNT) {
    const { manager, services } = await backend.signInDevice(EMAIL);
    await manager.stop();
    keychains.push(services.keychain);
  }
  await fc.assert(
    fc.asyncProperty(sequence, (value) =>
      runSequence(backend, keychains, value).then(onSequencePassed),
    ),
    { seed, numRuns: sequenceCount, includeErrorInReport: true },
  );
}
