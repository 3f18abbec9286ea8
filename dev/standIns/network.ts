import { AxiosError, type AxiosAdapter } from 'axios';

import type { NetworkMonitor } from '../../src/platform/services';
import type { State } from './state';

export interface NetworkStandIn extends NetworkMonitor {
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
}

export function createNetworkStandIn(isConnected: State<boolean>): NetworkStandIn {
  return {
    subscribe(listener) {
      listener(isConnected.getValue());
      return isConnected.subscribe(listener);
    },
    isConnected: isConnected.getValue,
    setConnected: isConnected.setValue,
  };
}

/** Makes requests through `adapter` fail while `network` is disconnected. */
export function routeThroughNetwork(adapter: AxiosAdapter, network: NetworkStandIn): AxiosAdapter {
  return async (config) => {
    if (!network.isConnected()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return adapter(config);
  };
}
