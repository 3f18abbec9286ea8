import axios, { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';

import { createRunningClock } from '../../dev/standIns/clock';
import { createDevice } from '../../dev/standIns/device';
import { createState } from '../../dev/standIns/state';
import type { Session, SessionServices } from '../../src/lib/session/session';
import { createSessionManager, type SessionManager } from '../../src/lib/session/sessionManager';
import { PartitionCache } from '../../src/lib/storage/database/partitionCache';
import { Transaction } from '../../src/lib/storage/database/transaction';
import { readQueueEntries, type QueueEntries } from '../../src/lib/storage/database/writeQueue';
import type { Keychain } from '../../src/platform/services';
import type { AnyRecord } from '../api/account';

/** What happens to one request. `whileInFlight` runs after the server has handled it. */
export interface RequestFault {
  /** Requests for other URLs pass until one has this URL. */
  url?: string;
  dropsRequest?: boolean;
  dropsResponse?: boolean;
  whileInFlight?(): Promise<void>;
}

/** A version that the server has accepted, in a response that reached the device. */
export interface Acknowledgement {
  id: string;
  editedAt: string;
}

const sendHttpRequest = axios.getAdapter('http');

function listAcknowledgements({ config, data }: AxiosResponse<string>): Acknowledgement[] {
  const { method, url = '', params } = config;
  if (method === 'delete' && params) return [{ id: url.split('/')[2], editedAt: params.deletedAt }];
  if (method !== 'put') return [];
  const { items = [] }: { items?: AnyRecord[] } = JSON.parse(config.data);
  const { results } = JSON.parse(data);
  return items
    .filter((_item, index) => results[index].status === 200)
    .map(({ id, updatedAt }) => ({ id, editedAt: updatedAt }));
}

/** The app's real data layer on a phone that loses requests and kills the process on command. */
export class SimulatedDevice {
  readonly clockOffsetMs = createState(0);
  readonly services: SessionServices;
  manager: SessionManager;
  /** Each request consumes one. */
  faults: RequestFault[] = [];
  readonly acknowledgements: Acknowledgement[] = [];
  /** Replaces the page size of `/changes`, so that a few records span several pages. */
  pageSize: number | null = null;
  private remainingWriteCount = Infinity;

  constructor(apiBaseUrl: string, keychain?: Keychain) {
    const clock = createRunningClock(this.clockOffsetMs);
    const phone = createDevice({ apiBaseUrl, httpAdapter: sendHttpRequest, clock });
    const { storage } = phone;
    const ownKeychain = keychain ?? phone.keychain;
    // The sync loop starts nothing on its own while disconnected, so the test decides the order.
    phone.network.setConnected(false);
    this.services = {
      ...phone,
      httpAdapter: this.sendRequest,
      storage: {
        ...storage,
        setMany: (entries) => this.runWrite(() => storage.setMany(entries)),
        removeMany: (keys) => this.runWrite(() => storage.removeMany(keys)),
      },
      keychain: {
        ...ownKeychain,
        writeSecret: (secret) => this.runWrite(() => ownKeychain.writeSecret(secret)),
      },
    };
    this.manager = createSessionManager(this.services);
  }

  get session(): Session {
    const state = this.manager.getState();
    if (state.status !== 'signedIn') throw new Error(`The session state is ${state.status}`);
    return state.session;
  }

  get isKilled(): boolean {
    return this.remainingWriteCount < 0;
  }

  /** The process dies at the write after the next `writeCount`, and has no effect from then on. */
  killAfterWrites(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  /** Ends the process, and cancels a pending kill. */
  async stop(): Promise<void> {
    await this.manager.stop();
    this.remainingWriteCount = Infinity;
  }

  async relaunch(): Promise<void> {
    await this.stop();
    this.manager = createSessionManager(this.services);
    await this.manager.start();
  }

  readStoredQueue(): Promise<QueueEntries> {
    const keyPrefix = `account/${this.session.accountId}/`;
    return readQueueEntries(
      new Transaction(this.services.storage, keyPrefix, new PartitionCache()),
    );
  }

  private async runWrite(write: () => Promise<void>): Promise<void> {
    this.remainingWriteCount -= 1;
    if (this.isKilled) throw new Error('The process is killed');
    await write();
  }

  private readonly sendRequest: AxiosAdapter = async (config) => {
    const isFaulty = (this.faults[0]?.url ?? config.url) === config.url;
    const fault = (isFaulty && this.faults.shift()) || {};
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (fault.dropsRequest || this.isKilled) throw networkError;
    const isPaged = config.url === '/changes' && this.pageSize !== null;
    const params = isPaged ? { ...config.params, limit: this.pageSize } : config.params;
    const response = sendHttpRequest({ ...config, params, proxy: false, maxRedirects: 0 });
    await response.catch(() => undefined);
    await fault.whileInFlight?.();
    if (fault.dropsResponse || this.isKilled) throw networkError;
    this.acknowledgements.push(...listAcknowledgements(await response));
    return response;
  };
}
