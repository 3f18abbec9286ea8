import type { ClockStandIn } from '../../dev/standIns/clock';
import type { Session } from '../../src/lib/session/session';
import { createSessionManager, type SessionManager } from '../../src/lib/session/sessionManager';
import { createInMemoryApi, TEST_EMAIL, type InMemoryApi } from '../api/inMemoryApi';
import { createProfile } from '../factories/records';
import { createTestClock, createTestServices, type TestServices } from './createTestServices';
import { signIn } from './signIn';

/** The data layer of one process of the app, without React. */
interface TestApp extends Session {
  manager: SessionManager;
  services: TestServices;
}

const runningManagers: SessionManager[] = [];

afterEach(() => Promise.all(runningManagers.splice(0).map((manager) => manager.stop())));

/** An API whose account `TEST_EMAIL` has a self profile. */
export function createSeededApi(clock: ClockStandIn = createTestClock()): InMemoryApi {
  const api = createInMemoryApi(clock);
  api.seed(TEST_EMAIL, 'profiles', [createProfile()]);
  return api;
}

/** A launch of the app. It is stopped after the test. */
export async function startManager(services: TestServices): Promise<SessionManager> {
  const manager = createSessionManager(services);
  runningManagers.push(manager);
  await manager.start();
  return manager;
}

export function getSession(manager: SessionManager): Session {
  const state = manager.getState();
  if (state.status !== 'signedIn') throw new Error(`The session state is ${state.status}`);
  return state.session;
}

/** Launches the app on a signed-in device, and waits for the sync of the launch if connected. */
export async function launchApp(services: TestServices): Promise<TestApp> {
  const manager = await startManager(services);
  const session = getSession(manager);
  if (services.network.isConnected()) await session.sync.syncNow();
  return { ...session, manager, services };
}

/** A new device that is signed in to `TEST_EMAIL` and has pulled its records. */
export async function startTestApp(api: InMemoryApi): Promise<TestApp> {
  const services = createTestServices({ httpAdapter: api.adapter });
  await signIn(services);
  return launchApp(services);
}

export async function relaunchApp({ manager, services }: TestApp): Promise<TestApp> {
  await manager.stop();
  return launchApp(services);
}
