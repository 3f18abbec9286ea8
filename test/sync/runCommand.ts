import { isUnreachable } from '../../src/api/errors';
import { discardRejectedRecord } from '../../src/lib/session/rejectedWrites';
import type { Command, RestoreCommand } from './commands';
import { selectItem } from './drafts';
import { runEdit, type EditContext } from './runEdit';
import type { RequestFault, SimulatedDevice } from './simulatedDevice';
import { readDeviceSnapshot } from './snapshots';
import type { SyncBackend } from './syncBackend';

interface CommandContext extends EditContext {
  backend: SyncBackend;
}

export async function discardRejected(device: SimulatedDevice): Promise<void> {
  for (const rejected of device.session.sync.getStatus().rejectedRecords) {
    await discardRejectedRecord(device.session, rejected).catch((error) => {
      if (!device.isKilled && !isUnreachable(error)) throw error;
    });
  }
}

async function syncWithFaults(
  { history }: CommandContext,
  device: SimulatedDevice,
  faults: RequestFault[],
): Promise<void> {
  // The sync loop would report a failed action as a failed request, so it is awaited again below.
  const actions: (Promise<void> | undefined)[] = [];
  device.faults = faults.map((fault) => ({
    ...fault,
    async whileInFlight() {
      actions.push(fault.whileInFlight?.());
      await actions.at(-1);
    },
  }));
  await device.session.sync.syncNow();
  await Promise.all(actions);
  const acknowledgements = device.acknowledgements.splice(0);
  // A killed process may not have stored the answer.
  if (!device.isKilled) history.acknowledgeWrites(acknowledgements);
}

async function runRestore(context: CommandContext, command: RestoreCommand): Promise<void> {
  const { backend, devices } = context;
  await backend.restoreBackup();
  if (command.secondRestoreRequestIndex === null) return;
  await syncWithFaults(context, devices[command.deviceIndex], [
    ...Array<RequestFault>(command.secondRestoreRequestIndex).fill({}),
    { whileInFlight: backend.restoreBackup },
  ]);
}

/** Truncates one stored value between two launches, and reads as the screens would. */
async function corruptValue(device: SimulatedDevice, keyChoice: number): Promise<void> {
  await device.stop();
  const { storage } = device.services;
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith('account/'));
  await storage.setMany({ [selectItem(keys.sort(), keyChoice)]: '{"version":1,"ite' });
  await device.relaunch();
  await readDeviceSnapshot(device.session.store);
}

export async function runCommand(context: CommandContext, command: Command): Promise<void> {
  if (command.type === 'backup') return context.backend.createBackup();
  const device = context.devices[command.deviceIndex];
  switch (command.type) {
    case 'edit':
      return runEdit(context, command);
    case 'restore':
      return runRestore(context, command);
    case 'corrupt':
      return corruptValue(device, command.keyChoice);
    case 'kill':
      return device.killAfterWrites(command.writeCount);
    case 'setClock':
      return device.clockOffsetMs.setValue(command.offsetMs);
    case 'discardRejected':
      return discardRejected(device);
    case 'sync': {
      const faults = command.faults.map(({ drops, editInFlight }) => ({
        dropsRequest: drops === 'request',
        dropsResponse: drops === 'response',
        whileInFlight: editInFlight ? () => runEdit(context, editInFlight) : undefined,
      }));
      return syncWithFaults(context, device, faults);
    }
  }
}
