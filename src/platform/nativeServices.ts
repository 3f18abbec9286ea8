import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { dateTimePicker } from './adapters/dateTimePicker';
import { fileSharing } from './adapters/fileSharing';
import { haptics } from './adapters/haptics';
import { healthStore } from './adapters/healthStore';
import { createKeychain } from './adapters/keychain';
import { lifecycle } from './adapters/lifecycle';
import { locale } from './adapters/locale';
import { createNetworkMonitor } from './adapters/network';
import { createNotifications } from './adapters/notifications';
import { screenReader } from './adapters/screenReader';
import type { Services } from './services';

export function createNativeServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''),
    httpAdapter: axios.getAdapter('xhr'),
    storage: createAsyncStorage('ayumi'),
    keychain: createKeychain(createAsyncStorage('installation')),
    network: createNetworkMonitor(),
    lifecycle,
    clock: { getTime: () => new Date() },
    locale,
    haptics,
    screenReader,
    healthStore,
    notifications: createNotifications(),
    fileSharing,
    dateTimePicker,
  };
}
