import { screen } from '@testing-library/react-native';

import {
  createFamilyProfile,
  createProfile,
  createVital,
  FAMILY_PROFILE_ID,
} from '../../test/factories/records';
import { renderApp } from '../../test/support/renderApp';
import * as checkCard from '../screens/checks/CheckCard';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

afterEach(() => jest.restoreAllMocks());

async function renderPreloadedApp() {
  const app = await renderApp({
    records: {
      profiles: [createProfile(), createFamilyProfile()],
      vitals: [
        createVital({ value1: 121, value2: 71 }),
        createVital({ profileId: FAMILY_PROFILE_ID, value1: 142, value2: 92 }),
      ],
    },
  });
  await screen.findByLabelText(/^Blood pressure 121\/71 mmHg/, INCLUDE_HIDDEN);
  return app;
}

async function switchToHana({ user, t }) {
  await user.press(
    screen.getByRole('button', { name: t('profiles:switcher.open', { name: 'Taro' }) }),
  );
  await user.press(await screen.findByText('Hana'));
}

describe('a profile switch', () => {
  it('fills Home without waiting for the storage', async () => {
    const app = await renderPreloadedApp();
    const neverSettle = () => new Promise(() => {});
    jest.spyOn(app.services.storage, 'getMany').mockImplementation(neverSettle);
    jest.spyOn(app.services.storage, 'setMany').mockImplementation(neverSettle);

    await switchToHana(app);

    expect(screen.getAllByText('142/92', INCLUDE_HIDDEN)).not.toHaveLength(0);
  });

  it("removes the previous profile's records from the hidden tabs", async () => {
    const app = await renderPreloadedApp();

    await switchToHana(app);

    await screen.findByLabelText(/^Blood pressure 142\/92 mmHg/, INCLUDE_HIDDEN);
    expect(screen.queryByText('121/71', INCLUDE_HIDDEN)).toBeNull();
  });

  it('says so when the selection could not be stored', async () => {
    const app = await renderPreloadedApp();
    app.services.storage.setDiskFull(true);

    await switchToHana(app);

    expect(await screen.findByText(app.t('errors.storage'), INCLUDE_HIDDEN)).toBeOnTheScreen();
  });
});

it('keeps Home when a preloaded tab fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(checkCard, 'CheckCard').mockImplementation(() => {
    throw new Error('CheckCard failed');
  });
  const { t } = await renderApp();

  await screen.findByText(t('crash.title'), INCLUDE_HIDDEN);

  expect(screen.getByRole('button', { name: t('vitals:addType.bpSys_bpDia') })).toBeOnTheScreen();
});
