import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../test/support/renderApp';

describe('after a render error', () => {
  it('a restart returns to Home', async () => {
    const { user, t, services } = await renderApp();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const getTime = jest.spyOn(services.clock, 'getTime').mockReturnValue(new Date(NaN));
    await act(async () => services.lifecycle.enterForeground());
    const restartButton = await screen.findByRole('button', { name: t('crash.restart') });
    getTime.mockRestore();
    consoleError.mockRestore();

    await user.press(restartButton);

    expect(await screen.findByRole('tab', { name: t('tabs.Home') })).toBeOnTheScreen();
  });
});
