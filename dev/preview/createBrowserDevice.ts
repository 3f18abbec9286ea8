import { getAdapter } from 'axios';

import { createRunningClock } from '../standIns/clock';
import { createDevice, type Device } from '../standIns/device';
import { INITIAL_NOTIFICATIONS_STATE } from '../standIns/notifications';
import { downloadFile } from './downloadFile';
import { indexedDbStorage } from './indexedDbStorage';
import { createPersistedState } from './persistedState';

export function createBrowserDevice(): Device {
  const device = createDevice({
    apiBaseUrl: `${location.origin}/api`,
    httpAdapter: getAdapter('xhr'),
    clock: createRunningClock(createPersistedState('clockOffsetMs', 0)),
    storageBackend: indexedDbStorage,
    createDeviceState: createPersistedState,
    download: downloadFile,
  });
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') device.lifecycle.enterForeground();
  });
  return device;
}

/** Erases what an uninstall erases. The keychain survives, as it does on iOS. */
export async function eraseAppData({ storage, notifications }: Device): Promise<void> {
  await storage.removeMany(await storage.getAllKeys());
  notifications.updateState(INITIAL_NOTIFICATIONS_STATE);
}
