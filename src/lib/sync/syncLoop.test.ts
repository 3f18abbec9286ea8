import { TEST_EMAIL } from '../../../test/api/inMemoryApi';
import { createMeal } from '../../../test/factories/records';
import { createTestClock, createTestServices } from '../../../test/support/createTestServices';
import { signIn } from '../../../test/support/signIn';
import {
  createSeededApi,
  launchApp,
  relaunchApp,
  startTestApp,
} from '../../../test/support/startTestApp';

beforeEach(() => {
  jest.useFakeTimers();
  // The longest delay of each backoff step.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function startIdleApp() {
  const api = createSeededApi();
  const app = await startTestApp(api);
  api.requests.length = 0;
  return { api, app };
}

async function saveMeal(app) {
  await app.store.saveRecord('meals', createMeal(), null);
  await jest.advanceTimersByTimeAsync(0);
}

describe('triggers', () => {
  it('sends a save without being asked', async () => {
    const { api, app } = await startIdleApp();
    await saveMeal(app);
    expect(api.listRecords(TEST_EMAIL, 'meals')).toHaveLength(1);
  });

  it('sends a save that is made during a pull', async () => {
    const { api, app } = await startIdleApp();
    api.delayMs = 1_000;
    void app.sync.syncNow();
    await jest.advanceTimersByTimeAsync(500);
    await saveMeal(app);
    await jest.advanceTimersByTimeAsync(3_000);
    expect(api.listRecords(TEST_EMAIL, 'meals')).toHaveLength(1);
  });

  it('sends the queue on reconnect', async () => {
    const { app } = await startIdleApp();
    app.services.network.setConnected(false);
    await saveMeal(app);
    app.services.network.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(app.sync.getStatus()).toMatchObject({ isOffline: false, pendingCount: 0 });
  });

  it('pulls on foreground', async () => {
    const { api, app } = await startIdleApp();
    app.services.lifecycle.enterForeground();
    await jest.advanceTimersByTimeAsync(0);
    expect(api.requests).toMatchObject([{ path: '/changes' }]);
  });

  it('makes no request while idle', async () => {
    const { api } = await startIdleApp();
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect(api.requests).toEqual([]);
  });

  it('leaves no timer after the session ends', async () => {
    const { api, app } = await startIdleApp();
    api.isReachable = false;
    await saveMeal(app);
    await app.manager.stop();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('failures', () => {
  it('doubles the delay after each failure', async () => {
    const { api, app } = await startIdleApp();
    [1, 2, 3].forEach(() => api.failNext({ status: 503 }));
    await saveMeal(app);
    await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000 - 1);
    expect(app.sync.getStatus().pendingCount).toBe(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(app.sync.getStatus().pendingCount).toBe(0);
  });

  it('waits for Retry-After, also when another record is saved', async () => {
    const { api, app } = await startIdleApp();
    api.failNext({ status: 429 });
    await saveMeal(app);
    await saveMeal(app);
    await jest.advanceTimersByTimeAsync(59_999);
    expect(api.requests).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(app.sync.getStatus().pendingCount).toBe(0);
  });

  it('reports offline after 15 seconds without a response', async () => {
    const { api, app } = await startIdleApp();
    api.delayMs = 60_000;
    await saveMeal(app);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(app.sync.getStatus()).toMatchObject({ isOffline: true, pendingCount: 1 });
  });

  it('ends an offline state that a request outside the loop caused', async () => {
    const { api, app } = await startIdleApp();
    api.failNext({ status: 503 });
    await app.client.get('/profiles').catch(() => undefined);
    expect(app.sync.getStatus().isOffline).toBe(true);
    await jest.advanceTimersByTimeAsync(2_000);
    expect(app.sync.getStatus().isOffline).toBe(false);
  });

  it('reports a 500 as a server failure, not as offline', async () => {
    const { api, app } = await startIdleApp();
    api.failNext({ status: 500 });
    await app.sync.syncNow();
    expect(app.sync.getStatus()).toMatchObject({ isOffline: false, failure: 'server' });
  });

  it('reports a full disk during a pull as a storage failure', async () => {
    const { api, app } = await startIdleApp();
    api.seed(TEST_EMAIL, 'meals', [createMeal()]);
    app.services.storage.setDiskFull(true);
    await app.sync.syncNow();
    expect(app.sync.getStatus().failure).toBe('storage');
  });

  it('reports the pending count after an offline launch', async () => {
    const { app } = await startIdleApp();
    app.services.network.setConnected(false);
    await saveMeal(app);
    const { sync } = await relaunchApp(app);
    await jest.advanceTimersByTimeAsync(0);
    expect(sync.getStatus()).toMatchObject({ isOffline: true, pendingCount: 1 });
  });
});

it('sends a large import over a link that carries 10 records a second', async () => {
  const api = createSeededApi();
  const services = createTestServices({
    httpAdapter: (config) => {
      const recordCount = config.data ? JSON.parse(config.data).items?.length : 0;
      api.delayMs = (recordCount ?? 0) * 100;
      return api.adapter(config);
    },
  });
  await signIn(services);
  const { store, sync } = await launchApp(services);
  await store.saveRecords(
    'meals',
    Array.from({ length: 600 }, () => createMeal()),
  );
  await jest.advanceTimersByTimeAsync(120_000);
  expect(sync.getStatus()).toMatchObject({ pendingCount: 0, isOffline: false });
});

describe('a record that a fast clock has dated in the future', () => {
  async function startAppWithFutureMeal() {
    const serverClock = createTestClock();
    const api = createSeededApi(serverClock);
    const app = await startTestApp(api);
    await app.store.saveRecord('meals', createMeal({ eatenAt: '2026-06-15T12:40:00+09:00' }), null);
    await jest.advanceTimersByTimeAsync(0);
    api.requests.length = 0;
    return { api, app, serverClock };
  }

  it('is not sent again before its time', async () => {
    const { api, app } = await startAppWithFutureMeal();
    await app.sync.syncNow();
    expect(api.requests).toMatchObject([{ path: '/changes' }]);
  });

  it('is accepted by the first sync after its time', async () => {
    const { api, app, serverClock } = await startAppWithFutureMeal();
    [serverClock, app.services.clock].forEach((clock) => clock.advanceTime(600_000));
    await app.sync.syncNow();
    expect(api.listRecords(TEST_EMAIL, 'meals')).toHaveLength(1);
  });
});
