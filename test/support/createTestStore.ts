import type { ClockStandIn } from '../../dev/standIns/clock';
import { createStorageStandIn, type StorageStandIn } from '../../dev/standIns/storage';
import { Database } from '../../src/lib/storage/database/database';
import { createStore, type Store } from '../../src/lib/storage/store';
import { createSyncStore, type SyncStore } from '../../src/lib/storage/syncStore';
import { createTestClock } from './createTestServices';

interface TestStore {
  store: Store;
  syncStore: SyncStore;
  storage: StorageStandIn;
  clock: ClockStandIn;
}

/** A real store without a session. Passing an earlier store's `storage` simulates a relaunch. */
export function createTestStore(storage = createStorageStandIn()): TestStore {
  const clock = createTestClock();
  const database = new Database(storage, 'test-account');
  const store = createStore(database, clock);
  return { store, syncStore: createSyncStore(database), storage, clock };
}
