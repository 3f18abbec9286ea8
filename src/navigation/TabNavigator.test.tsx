import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createFamilyProfile,
  createMedication,
  createProfile,
  createVital,
  FAMILY_PROFILE_ID,
} from '../../test/factories/records';
import { renderApp } from '../../test/support/renderApp';
import { TAP_GUARD_DURATION_MS } from '../components/TapGuard';
import * as checkCard from '../screens/checks/CheckCard';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function renderPreloadedApp() {
  const app = await renderApp({
    records: {
      profiles: [createProfile(), createFamilyProfile()],
      medications: [createMedication({ profileId: FAMILY_PROFILE_ID, startDate: '2026-06-15' })],
      vitals: [
        createVital({ value1: 121, value2: 71 }),
        createVital({ profileId: FAMILY_PROFILE_ID, value1: 142, value2: 92 }),
      ],
    },
  });
  await screen.findByLabelText(/^Blood pressure 121\/71 mmHg/, INCLUDE_HIDDEN);
  await screen.findByText('142/92', INCLUDE_HIDDEN);
  return app;
}

async function switchToHana({ user, t }) {
  await user.press(
    screen.getByRole('button', { name: t('profiles:switcher.open', { name: 'Taro' }) }),
  );
  await user.press(await screen.findByText('Hana'));
}

it("hides the other profile's preloaded cards", async () => {
  await renderPreloadedApp();

  expect(screen.getByText('142/92', INCLUDE_HIDDEN)).not.toBeVisible();
});

describe('a profile switch', () => {
  it("hides the previous profile's cards", async () => {
    const app = await renderPreloadedApp();

    await switchToHana(app);

    expect(screen.queryByText('121/71')).toBeNull();
  });

  it('ignores a tap on a dose that it has just uncovered', async () => {
    const { user, t } = await renderPreloadedApp();
    const getDoseButton = () => screen.getByRole('button', { name: 'Taken: Amlodipine, 8:00' });
    await user.press(
      screen.getByRole('button', { name: t('profiles:switcher.open', { name: 'Taro' }) }),
    );
    await act(() => new Promise((resolve) => setTimeout(resolve, TAP_GUARD_DURATION_MS + 50)));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

    await act(async () => fireEvent.press(screen.getByRole('radio', { name: /Hana/ })));
    await act(async () => fireEvent.press(getDoseButton()));

    expect(getDoseButton()).toBeOnTheScreen();
  });

  it('fills Home without waiting for the storage', async () => {
    const app = await renderPreloadedApp();
    const neverSettle = () => new Promise(() => {});
    jest.spyOn(app.services.storage, 'getMany').mockImplementation(neverSettle);
    jest.spyOn(app.services.storage, 'setMany').mockImplementation(neverSettle);

    await switchToHana(app);

    expect(screen.getByText('142/92')).toBeVisible();
  });

  it("removes the previous profile's records from the hidden tabs", async () => {
    const app = await renderPreloadedApp();

    await switchToHana(app);

    await screen.findByLabelText(/^Blood pressure 142\/92 mmHg/, INCLUDE_HIDDEN);
    expect(screen.queryByLabelText(/^Blood pressure 121\/71 mmHg/, INCLUDE_HIDDEN)).toBeNull();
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
