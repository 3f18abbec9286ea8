import { act, screen, waitFor } from '@testing-library/react-native';

import { TEST_EMAIL } from '../../../test/api/inMemoryApi';
import { createFamilyProfile, createProfile } from '../../../test/factories/records';
import { renderApp } from '../../../test/support/renderApp';

describe('the profile switcher', () => {
  it('switches to the selected profile', async () => {
    const { user, t } = await renderApp({
      records: { profiles: [createProfile(), createFamilyProfile()] },
    });
    await user.press(
      screen.getByRole('button', { name: t('profiles:switcher.open', { name: 'Taro' }) }),
    );
    await user.press(await screen.findByText('Hana'));
    expect(
      await screen.findAllByLabelText(t('profiles:switcher.open', { name: 'Hana' }), {
        includeHiddenElements: true,
      }),
    ).not.toHaveLength(0);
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
