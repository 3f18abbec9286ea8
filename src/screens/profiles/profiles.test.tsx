import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { TEST_EMAIL } from '../../../test/api/inMemoryApi';
import {
  createFamilyProfile,
  createProfile,
  FAMILY_PROFILE_ID,
} from '../../../test/factories/records';
import { renderApp } from '../../../test/support/renderApp';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

afterEach(() => jest.restoreAllMocks());

async function renderOpenSheet() {
  const app = await renderApp({
    records: { profiles: [createProfile(), createFamilyProfile()] },
  });
  const name = app.t('profiles:switcher.open', { name: 'Taro' });
  await app.user.press(screen.getByRole('button', { name }));
  await screen.findByRole('radio', { name: /Hana/ });
  return app;
}

describe('the profile sheet', () => {
  it('switches to the selected profile', async () => {
    const { user, t } = await renderOpenSheet();

    await user.press(screen.getByRole('radio', { name: /Hana/ }));

    const name = t('profiles:switcher.open', { name: 'Hana' });
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('hides the tabs from screen readers while it is open', async () => {
    const { t } = await renderOpenSheet();

    expect(screen.queryByRole('button', { name: t('settings') })).toBeNull();
  });

  it('is hidden from screen readers as soon as it starts to close', async () => {
    const { t } = await renderOpenSheet();

    fireEvent.press(screen.getByRole('button', { name: t('actions.close') }));

    expect(screen.getByText(t('profiles:switcher.title'), INCLUDE_HIDDEN)).not.toBeVisible();
  });

  it("leaves only the form's Close button when it opens a form", async () => {
    const { t } = await renderOpenSheet();

    fireEvent.press(screen.getByRole('button', { name: t('profiles:switcher.add') }));

    expect(screen.getAllByRole('button', { name: t('actions.close') })).toHaveLength(1);
  });

  it("closes on Android's back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderOpenSheet();
    const [, pressBack] = addListener.mock.lastCall;

    act(() => void pressBack());

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it("closes when a reminder's screen covers it", async () => {
    const { t, services } = await renderOpenSheet();

    act(() => services.notifications.simulateTap(FAMILY_PROFILE_ID));

    await waitFor(() =>
      expect(screen.queryByText(t('profiles:switcher.title'), INCLUDE_HIDDEN)).toBeNull(),
    );
  });
});

describe('the profile form', () => {
  it('saves the birth date from the picker', async () => {
    const { user, t, api, services } = await renderApp();
    await user.press(screen.getByRole('button', { name: t('settings') }));
    await user.press(await screen.findByText(TEST_EMAIL));
    await user.press(await screen.findByRole('button', { name: /^Birth date/ }));
    act(() => services.dateTimePicker.selectValue(new Date(1948, 3, 1)));
    await user.press(screen.getByRole('button', { name: t('actions.save') }));
    await waitFor(() =>
      expect(api.listRecords(TEST_EMAIL, 'profiles')).toMatchObject([{ birthDate: '1948-04-01' }]),
    );
  });
});
