import axios, { AxiosError, type AxiosAdapter } from 'axios';

import { createRunningClock } from '../../dev/standIns/clock';
import { createDevice } from '../../dev/standIns/device';
import { createState } from '../../dev/standIns/state';
import type { Session, SessionServices } from '../../src/lib/session/session';
import { createSessionManager, type SessionManager } from '../../src/lib/session/sessionManager';
import { Database } from '../../src/lib/storage/database/database';
import { readQueueEntries, type QueueEntries } from '../../src/lib/storage/database/writeQueue';
import type { Keychain } from '../../src/platform/services';

/** What happens to one request. `whileInFlight` runs after the server has handled it. */
interface RequestFault {
  dropsRequest?: boolean;
  dropsResponse?: boolean;
  whileInFlight?(): Promise<void>;
}

const sendHttpRequest = axios.getAdapter('http');

/** The app's real data layer on a phone that loses requests and kills the process on command. */
export class SimulatedDevice {
  readonly clockOffsetMs = createState(0);
  readonly services: SessionServices;
  manager: SessionManager;
  /** Each request consumes one. */
  faults: RequestFault[] = [];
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

  async relaunch(): Promise<void> {
    await this.manager.stop();
    this.remainingWriteCount = Infinity;
    this.manager = createSessionManager(this.services);
    await this.manager.start();
  }

  readStoredQueue(): Promise<QueueEntries> {
    return new Database(this.services.storage, this.session.accountId).read(readQueueEntries);
  }

  private async runWrite(write: () => Promise<void>): Promise<void> {
    this.remainingWriteCount -= 1;
    if (this.isKilled) throw new Error('The process is killed');
    await write();
  }

  private readonly sendRequest: AxiosAdapter = async (config) => {
    const fault = this.faults.shift() ?? {};
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (fault.dropsRequest || this.isKilled) throw networkError;
    const isPaged = config.url === '/changes' && this.pageSize !== null;
    const params = isPaged ? { ...config.params, limit: this.pageSize } : config.params;
    const response = sendHttpRequest({ ...config, params, proxy: false, maxRedirects: 0 });
    await response.catch(() => undefined);
    await fault.whileInFlight?.();
    if (fault.dropsResponse || this.isKilled) throw networkError;
    return response;
  };
}
