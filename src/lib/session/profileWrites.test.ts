import { createInMemoryApi, TEST_EMAIL } from '../../../test/api/inMemoryApi';
import { createProfile, PROFILE_ID } from '../../../test/factories/records';
import { createTestClock } from '../../../test/support/createTestServices';
import { createSeededApi, startTestApp } from '../../../test/support/startTestApp';
import { createSelfProfile, saveProfile } from './profileWrites';

const LINK_CODE = 'ABCD-EFGH-JKMN';

async function startAppWithLinkCode() {
  const api = createSeededApi();
  api.addLinkCode(LINK_CODE, {});
  return { api, app: await startTestApp(api) };
}

const saveLinkCode = (app, clinicalLinkCode) =>
  saveProfile(app, createProfile({ clinicalLinkCode }), createProfile());

describe('saveProfile', () => {
  it('saves a new link code in its canonical form', async () => {
    const { app } = await startAppWithLinkCode();
    await saveLinkCode(app, 'ａｂｃｄ efgh jkmn');
    expect(await app.store.listProfiles()).toMatchObject([{ clinicalLinkCode: LINK_CODE }]);
  });

  it.each(['ZZZZ-ZZZZ-ZZZZ', 'too short'])('stores nothing for the code %s', async (code) => {
    const { app } = await startAppWithLinkCode();
    expect(await saveLinkCode(app, code)).toEqual({
      status: 'invalid',
      issues: [{ field: 'clinicalLinkCode', code: 'unknownLinkCode' }],
    });
    expect(await app.store.listProfiles()).toEqual([createProfile()]);
  });

  it('needs a connection for a new link code', async () => {
    const { app } = await startAppWithLinkCode();
    app.services.network.setConnected(false);
    expect(await saveLinkCode(app, LINK_CODE)).toEqual({ status: 'offline' });
  });

  it('reports the wait of a rate limit', async () => {
    const { api, app } = await startAppWithLinkCode();
    api.failNext({ status: 429 });
    const outcome = await saveLinkCode(app, LINK_CODE);
    expect(outcome).toEqual({ status: 'rateLimited', retryAfterSeconds: 60 });
  });

  it('saves another edit offline when the link code is unchanged', async () => {
    const { app } = await startAppWithLinkCode();
    const { profile } = await saveLinkCode(app, LINK_CODE);
    app.services.network.setConnected(false);
    const outcome = await saveProfile(app, { ...profile, name: 'Jiro' }, profile);
    expect(outcome).toMatchObject({ status: 'saved', profile: { name: 'Jiro' } });
  });

  it('keeps the birth date through an edit of the name and a sync', async () => {
    const api = createSeededApi();
    const profile = createProfile({ birthDate: '1948-04-01' });
    api.seed(TEST_EMAIL, 'profiles', [profile]);
    const app = await startTestApp(api);
    await saveProfile(app, { ...profile, name: 'Jiro' }, profile);
    await app.sync.syncNow();
    expect(await app.store.listProfiles()).toMatchObject([
      { name: 'Jiro', birthDate: '1948-04-01' },
    ]);
  });
});

describe('createSelfProfile', () => {
  async function startNewAccount() {
    const api = createInMemoryApi(createTestClock());
    return { api, app: await startTestApp(api) };
  }

  it('stores the profile on the server and on the device', async () => {
    const { api, app } = await startNewAccount();
    const { id } = await createSelfProfile(app, { name: 'Taro' }, app.services.clock.getTime());
    expect(api.listRecords(TEST_EMAIL, 'profiles')).toMatchObject([{ id, isSelf: true }]);
    expect(await app.store.listProfiles()).toMatchObject([{ id }]);
  });

  it('pulls the profile that another device has created meanwhile', async () => {
    const { api, app } = await startNewAccount();
    api.seed(TEST_EMAIL, 'profiles', [createProfile()]);
    await createSelfProfile(app, { name: 'Jiro' }, app.services.clock.getTime());
    expect(await app.store.listProfiles()).toMatchObject([{ id: PROFILE_ID, name: 'Taro' }]);
  });

  it('stores nothing while offline', async () => {
    const { app } = await startNewAccount();
    app.services.network.setConnected(false);
    await expect(
      createSelfProfile(app, { name: 'Taro' }, app.services.clock.getTime()),
    ).rejects.toThrow('unreachable');
    expect(await app.store.listProfiles()).toEqual([]);
  });
});
