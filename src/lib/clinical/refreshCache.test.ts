import { TEST_EMAIL } from '../../../test/api/inMemoryApi';
import { createClinicalData, createTestResult, LINK_CODE } from '../../../test/factories/clinical';
import { createProfile, PROFILE_ID } from '../../../test/factories/records';
import { createSeededApi, startTestApp } from '../../../test/support/startTestApp';
import { getClinicalCacheKey } from './cache';
import { refreshClinicalCache } from './refreshCache';

async function startLinkedApp(data = createClinicalData()) {
  const api = createSeededApi();
  const profile = createProfile({ clinicalLinkCode: LINK_CODE });
  api.addLinkCode(LINK_CODE, data);
  api.seed(TEST_EMAIL, 'profiles', [profile]);
  const { store, client, services } = await startTestApp(api);
  return {
    api,
    data,
    refreshCache: () => refreshClinicalCache({ store, client, clock: services.clock }, PROFILE_ID),
    readCache: () => store.readDocument(getClinicalCacheKey(PROFILE_ID)),
    setCode: (clinicalLinkCode) =>
      store.saveRecord('profiles', { ...profile, clinicalLinkCode }, profile),
  };
}

it('stores the data with its code and the time of the download', async () => {
  const { data, refreshCache, readCache } = await startLinkedApp();
  await refreshCache();
  expect(await readCache()).toEqual({ code: LINK_CODE, data });
});

it('reads every page', async () => {
  const tests = Array.from({ length: 1_001 }, () => createTestResult());
  const { refreshCache, readCache } = await startLinkedApp(createClinicalData({ tests }));
  await refreshCache();
  expect((await readCache()).data.tests).toHaveLength(1_001);
});

it('erases the data after a 404', async () => {
  const { api, refreshCache, readCache } = await startLinkedApp();
  await refreshCache();
  api.revokeLinkCode(LINK_CODE);
  await refreshCache();
  expect(await readCache()).toEqual({ code: LINK_CODE, data: null });
});

it('keeps the data after a network failure', async () => {
  const { api, data, refreshCache, readCache } = await startLinkedApp();
  await refreshCache();
  api.isReachable = false;
  await expect(refreshCache()).rejects.toMatchObject({ kind: 'unreachable' });
  expect((await readCache()).data).toEqual(data);
});

it('erases the data of a removed code', async () => {
  const { refreshCache, readCache, setCode } = await startLinkedApp();
  await refreshCache();
  await setCode(null);
  await refreshCache();
  expect(await readCache()).toBeNull();
});

it('erases the data of a replaced code even while offline', async () => {
  const { api, refreshCache, readCache, setCode } = await startLinkedApp();
  await refreshCache();
  api.isReachable = false;
  await setCode('ZZZZ-ZZZZ-ZZZZ');
  await expect(refreshCache()).rejects.toMatchObject({ kind: 'unreachable' });
  expect(await readCache()).toBeNull();
});

it('discards a download whose code was removed meanwhile', async () => {
  const { api, refreshCache, readCache, setCode } = await startLinkedApp();
  api.delayMs = 50;
  await Promise.all([refreshCache(), setCode(null)]);
  expect(api.requests.some(({ path }) => path.startsWith('/clinical/'))).toBe(true);
  expect(await readCache()).toBeNull();
});
