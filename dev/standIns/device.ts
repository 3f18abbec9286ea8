import type { AxiosAdapter } from 'axios';

import type { HealthStore } from '../../src/platform/healthStore';
import type { FileRequest, KeyValueStorage, Services } from '../../src/platform/services';
import type { ClockStandIn } from './clock';
import { createFileSharingStandIn, type FileSharingStandIn } from './fileSharing';
import {
  createFakeHealthStore,
  DEFAULT_HEALTH_STORE_STATE,
  type FakeHealthStoreState,
} from './healthStore';
import { createKeychainStandIn, type KeychainStandIn } from './keychain';
import { createLifecycleStandIn, type LifecycleStandIn } from './lifecycle';
import { createLocaleStandIn, type LocaleStandIn } from './locale';
import { createNetworkStandIn, routeThroughNetwork, type NetworkStandIn } from './network';
import {
  createNotificationsStandIn,
  INITIAL_NOTIFICATIONS_STATE,
  type NotificationsStandIn,
  type NotificationsState,
} from './notifications';
import { createScreenReaderStandIn, type ScreenReaderStandIn } from './screenReader';
import { createState, updateState, type State } from './state';
import { createStorageStandIn, type StorageStandIn } from './storage';

/** What a simulated phone remembers, apart from the app's storage and its clock. */
export interface DeviceState {
  keychainSecret: string | null;
  isConnected: boolean;
  languageCodes: string[];
  healthStore: FakeHealthStoreState;
  notifications: NotificationsState;
}

export interface HealthStoreStandIn extends HealthStore {
  state: State<FakeHealthStoreState>;
  updateState(changes: Partial<FakeHealthStoreState>): void;
}

/** The services of a simulated phone, each with the methods that control it. */
export interface Device extends Omit<Services, 'dateTimePicker'> {
  storage: StorageStandIn;
  keychain: KeychainStandIn;
  network: NetworkStandIn;
  lifecycle: LifecycleStandIn;
  clock: ClockStandIn;
  locale: LocaleStandIn;
  screenReader: ScreenReaderStandIn;
  healthStore: HealthStoreStandIn;
  notifications: NotificationsStandIn;
  fileSharing: FileSharingStandIn;
}

export interface DeviceOptions {
  apiBaseUrl: string;
  httpAdapter: AxiosAdapter;
  clock: ClockStandIn;
  /** Defaults to memory, as does `createDeviceState`. */
  storageBackend?: KeyValueStorage;
  createDeviceState?<Key extends keyof DeviceState>(
    key: Key,
    initialValue: DeviceState[Key],
  ): State<DeviceState[Key]>;
  download?(request: FileRequest): Promise<number>;
}

export function createDevice({
  apiBaseUrl,
  httpAdapter,
  clock,
  storageBackend,
  createDeviceState = (_key, initialValue) => createState(initialValue),
  download,
}: DeviceOptions): Device {
  const network = createNetworkStandIn(createDeviceState('isConnected', true));
  const healthStoreState = createDeviceState('healthStore', DEFAULT_HEALTH_STORE_STATE);
  return {
    apiBaseUrl,
    httpAdapter: routeThroughNetwork(httpAdapter, network),
    storage: createStorageStandIn(storageBackend),
    keychain: createKeychainStandIn(createDeviceState('keychainSecret', null)),
    network,
    lifecycle: createLifecycleStandIn(),
    clock,
    locale: createLocaleStandIn(createDeviceState('languageCodes', ['ja'])),
    haptics: { playFeedback: () => {} },
    screenReader: createScreenReaderStandIn(),
    // A spread would copy the current value of the `kind` getter.
    healthStore: Object.assign(createFakeHealthStore(healthStoreState.getValue, clock), {
      state: healthStoreState,
      updateState: (changes: Partial<FakeHealthStoreState>) =>
        updateState(healthStoreState, changes),
    }),
    notifications: createNotificationsStandIn(
      createDeviceState('notifications', INITIAL_NOTIFICATIONS_STATE),
    ),
    fileSharing: createFileSharingStandIn(network, download),
  };
}
