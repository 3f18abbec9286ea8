import { normalizeEmail } from '../../../server/src/domain/signIn';
import * as authApi from '../../api/auth';
import { createAuthenticatedClient } from '../../api/authenticatedClient';
import { createClient } from '../../api/client';
import type { Unsubscribe } from '../../platform/services';
import { createMutex } from '../mutex';
import { createObservable } from '../observable';
import { eraseAllAccounts } from '../storage/database/database';
import { isDeletionConfirmed, watchAccountDeletion } from './accountDeletion';
import {
  createTokenStorage,
  readAccountRecord,
  removeAccountRecord,
  storeSignIn,
  writeAccountRecord,
  type AccountRecord,
} from './credentials';
import { openSession, type OpenSession, type Session, type SessionServices } from './session';
import { canAdoptStore } from './storeAdoption';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; email: string | null; reason: 'expired' | null }
  | { status: 'signedIn'; session: Session };

const SIGNED_OUT: SessionState = { status: 'signedOut', email: null, reason: null };

export interface SessionManager {
  getState(): SessionState;
  subscribe(listener: () => void): Unsubscribe;
  /** Leaves `restoring`, without a request. */
  start(): Promise<void>;
  /** Closes the session and erases nothing, as the end of the process does. */
  stop(): Promise<void>;
  requestCode(request: authApi.CodeRequest): Promise<void>;
  /** The address from which the code is sent. */
  getMailSender(): Promise<string>;
  /** Keeps the data on the device only if `canAdoptStore` allows it. */
  verifyCode(verification: authApi.CodeVerification): Promise<void>;
  /** Erases the account from the device. Works offline. */
  signOut(): Promise<void>;
  deleteAccount(session: Session): Promise<void>;
}

/** Best effort: a session that the server never hears about again expires there. */
async function revokeSession(services: SessionServices, tokens: authApi.Tokens): Promise<void> {
  const { client } = createAuthenticatedClient({
    apiBaseUrl: services.apiBaseUrl,
    httpAdapter: services.httpAdapter,
    clock: services.clock,
    tokenStorage: { readTokens: async () => tokens, writeTokens: async () => undefined },
    onSessionExpired: () => undefined,
  });
  await authApi.signOut(client).catch(() => undefined);
}

export function createSessionManager(services: SessionServices): SessionManager {
  const { apiBaseUrl, httpAdapter, storage, keychain, notifications, fileSharing } = services;
  const state = createObservable<SessionState>({ status: 'restoring' });
  const publicClient = createClient({ apiBaseUrl, httpAdapter });
  const tokenStorage = createTokenStorage(keychain);
  const runExclusively = createMutex();
  let current: OpenSession | null = null;
  let stopDeletionWatch: Unsubscribe | null = null;

  async function enterSession(record: AccountRecord): Promise<void> {
    current = await openSession(services, record, (session) => void endSession(session, record));
    stopDeletionWatch?.();
    state.setValue({ status: 'signedIn', session: current.session });
  }

  async function leaveSession(nextState: SessionState): Promise<void> {
    stopDeletionWatch?.();
    const closing = current?.close();
    current = null;
    state.setValue(nextState);
    await closing;
  }

  /** A step that fails is repeated by the next launch. */
  async function clearSystemState(): Promise<void> {
    await Promise.allSettled([
      keychain.deleteSecret(),
      notifications.cancelAll(),
      fileSharing.deleteDownloads(),
    ]);
  }

  async function eraseDevice(): Promise<void> {
    // First, so that the next launch finishes an interrupted erasure.
    await removeAccountRecord(storage);
    await leaveSession(SIGNED_OUT);
    await Promise.allSettled([eraseAllAccounts(storage), clearSystemState()]);
  }

  function eraseDeletedAccount(accountId: string): Promise<void> {
    return runExclusively(async () => {
      // A sign-in to another account can have preceded the server's answer.
      if ((await readAccountRecord(storage))?.accountId === accountId) await eraseDevice();
    });
  }

  /** Keeps the data for the next sign-in, unless the account is deleted in the meantime. */
  async function expireSession(record: AccountRecord): Promise<void> {
    await leaveSession({ status: 'signedOut', email: record.email, reason: 'expired' });
    // If this write fails, the missing tokens expire the session at the next launch.
    const expiredRecord = { ...record, isExpired: true };
    await Promise.allSettled([writeAccountRecord(storage, expiredRecord), clearSystemState()]);
    stopDeletionWatch = watchAccountDeletion(services, record.accountId, () => {
      // The next check repeats a failed erasure.
      eraseDeletedAccount(record.accountId).catch(() => undefined);
    });
  }

  /** The server has refused the session, which an expiry and a deletion both cause. */
  async function endSession(session: Session, record: AccountRecord): Promise<void> {
    const isDeleted = await isDeletionConfirmed(services, record.accountId);
    await runExclusively(async () => {
      if (current?.session === session) await (isDeleted ? eraseDevice() : expireSession(record));
    });
  }

  return {
    getState: state.getValue,
    subscribe: state.subscribe,

    start: () =>
      runExclusively(async () => {
        const record = await readAccountRecord(storage);
        if (record === null) return eraseDevice();
        return record.isExpired ? expireSession(record) : enterSession(record);
      }),

    stop: () => runExclusively(() => leaveSession({ status: 'restoring' })),

    requestCode: (request) => authApi.requestCode(publicClient, request),

    getMailSender: () => authApi.getMailSender(publicClient),

    async verifyCode(verification) {
      const tokens = await authApi.verifyCode(publicClient, verification);
      const email = normalizeEmail(verification.email) ?? verification.email;
      await runExclusively(async () => {
        await current?.close();
        const previous = await readAccountRecord(storage);
        const isAdopted = previous && (await canAdoptStore(services, previous, email, tokens));
        const storeId = isAdopted ? previous.storeId : undefined;
        if (!isAdopted) {
          await removeAccountRecord(storage);
          await eraseAllAccounts(storage);
        }
        await enterSession(await storeSignIn(services, email, tokens, storeId));
      });
    },

    signOut: () =>
      runExclusively(async () => {
        const tokens = await tokenStorage.readTokens().catch(() => null);
        await eraseDevice();
        if (tokens) void revokeSession(services, tokens);
      }),

    async deleteAccount(session) {
      await authApi.deleteAccount(session.client);
      await runExclusively(eraseDevice);
    },
  };
}
