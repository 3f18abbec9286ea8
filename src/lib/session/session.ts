import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { createAuthenticatedClient } from '../../api/authenticatedClient';
import type { Services } from '../../platform/services';
import { createObservable } from '../observable';
import { Database } from '../storage/database/database';
import { createStore, type Store } from '../storage/store';
import { createSyncStore } from '../storage/syncStore';
import type { DocumentKey } from '../storage/types';
import { createServerClock } from '../sync/serverClock';
import { startSyncLoop, type SyncLoop } from '../sync/syncLoop';
import { createTokenStorage, type AccountRecord } from './credentials';

const CLOCK_OFFSET_KEY: DocumentKey<number> = {
  name: 'clock-offset-ms',
  profileId: null,
  schema: z.number(),
};

export type SessionServices = Pick<
  Services,
  | 'apiBaseUrl'
  | 'httpAdapter'
  | 'storage'
  | 'keychain'
  | 'network'
  | 'lifecycle'
  | 'clock'
  | 'notifications'
  | 'fileSharing'
>;

/** Everything that belongs to one sign-in. */
export interface Session {
  accountId: string;
  email: string;
  store: Store;
  sync: SyncLoop;
  /** Authenticated. Its failed requests reject with an `ApiError`. */
  client: AxiosInstance;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  /** For a request that does not go through `client`. */
  getAccessToken(): Promise<string>;
}

export interface OpenSession {
  session: Session;
  /** Aborts the requests and the sync loop, and resolves after the last storage write. */
  close(): Promise<void>;
}

/** Reads the device only, so it works offline. */
export async function openSession(
  services: SessionServices,
  { accountId, storeId, email }: AccountRecord,
  onSessionExpired: (session: Session) => void,
): Promise<OpenSession> {
  const database = new Database(services.storage, storeId);
  const store = createStore(database, { getTime: () => serverClock.getTime() });
  const syncStore = createSyncStore(database);
  const [clockOffsetMs, initialPullState] = await Promise.all([
    store.readDocument(CLOCK_OFFSET_KEY),
    syncStore.readPullState(),
  ]);
  const serverClock = createServerClock(services.clock, clockOffsetMs ?? 0, (offsetMs) => {
    // If the write fails, the first response after the next launch gives the offset again.
    store.writeDocument(CLOCK_OFFSET_KEY, offsetMs).catch(() => undefined);
  });

  const abortController = new AbortController();
  const { signal } = abortController;
  const isServerReachable = createObservable(true);
  const { client, getAccessToken } = createAuthenticatedClient({
    apiBaseUrl: services.apiBaseUrl,
    httpAdapter: services.httpAdapter,
    signal,
    clock: serverClock,
    tokenStorage: createTokenStorage(services.keychain),
    onReachability: isServerReachable.setValue,
    onDateHeader: serverClock.observeDateHeader,
    onSessionExpired: () => onSessionExpired(session),
  });
  const sync = startSyncLoop({
    client,
    store: syncStore,
    services,
    serverClock,
    isServerReachable,
    initialPullState,
    signal,
  });
  const session: Session = { accountId, email, store, sync, client, signal, getAccessToken };

  function close(): Promise<void> {
    abortController.abort();
    return database.close();
  }

  return { session, close };
}
