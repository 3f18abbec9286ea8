import { getEntryKey } from '../../src/lib/storage/database/writeQueue';
import { listParentIds } from '../../src/lib/storage/records/recordLocations';
import type { AnyRecord } from '../api/account';
import type { EditCommand } from './commands';
import { createBaseRecord, editRecord, invalidateRecord, selectItem } from './drafts';
import type { SimulatedDevice } from './simulatedDevice';
import { listDeviceRecords } from './snapshots';
import type { WriteHistory } from './writeHistory';

export interface EditContext {
  devices: SimulatedDevice[];
  history: WriteHistory;
  editCount: number;
}

/** The records that the command can edit or delete. */
async function listTargets(context: EditContext, command: EditCommand): Promise<AnyRecord[]> {
  const { action, resource } = command;
  const { store } = context.devices[command.deviceIndex].session;
  if (action === 'create') return [];
  if (action !== 'staleUpdate') {
    const records = await listDeviceRecords(store, resource);
    return records.filter(
      (record) => action === 'update' || !('isSelf' in record && record.isSelf),
    );
  }
  const parents = [
    ...(await store.listProfiles()),
    ...(await listDeviceRecords(store, 'medications')),
  ];
  const isVisible = (id: string): boolean => parents.some((parent) => parent.id === id);
  return context.history
    .listVersions(resource)
    .filter((record) => ('name' in record ? [record.id] : listParentIds(record)).every(isVisible));
}

async function applyEdit(context: EditContext, command: EditCommand): Promise<void> {
  const { deviceIndex, resource, choices } = command;
  const device = context.devices[deviceIndex];
  const { store } = device.session;
  // After the corruption of its profiles, the app offers no edit until it has pulled them.
  if ((await store.listProfiles()).length === 0) return;
  const parents = await listDeviceRecords(
    store,
    resource === 'dose-logs' ? 'medications' : 'profiles',
  );
  if (parents.length === 0) return applyEdit(context, { ...command, resource: 'medications' });

  const targets = await listTargets(context, command);
  const previous = targets.length > 0 ? selectItem(targets, choices[4]) : null;
  if (previous && command.action === 'delete') {
    await store.deleteRecord(resource, previous);
    const entry = (await device.readStoredQueue()).get(getEntryKey(resource, previous.id));
    if (!entry) throw new Error(`The deletion of ${previous.id} is not queued`);
    const { editedAt } = entry;
    return context.history.addWrite({
      deviceIndex,
      resource,
      record: previous,
      isDeletion: true,
      editedAt,
    });
  }

  const label = `Edit ${++context.editCount}`;
  const base =
    previous ?? createBaseRecord(resource, selectItem(parents, choices[4]), choices, label);
  const draft = editRecord(base, choices, label);
  const invalidDraft = command.isInvalid && invalidateRecord(draft);
  if (invalidDraft) {
    const hadQueuedWrite = (await device.readStoredQueue()).has(getEntryKey(resource, draft.id));
    await store.saveRecord(resource, invalidDraft, previous);
    if (hadQueuedWrite) context.history.withdrawWrites(deviceIndex, draft.id);
  } else {
    const record = await store.saveRecord(resource, draft, previous);
    const editedAt = record.updatedAt;
    context.history.addWrite({ deviceIndex, resource, record, isDeletion: false, editedAt });
  }
}

/** Runs the edit, and records it if the store confirms it before the process is killed. */
export async function runEdit(context: EditContext, command: EditCommand): Promise<void> {
  try {
    await applyEdit(context, command);
  } catch (error) {
    if (!context.devices[command.deviceIndex].isKilled) throw error;
  }
}
