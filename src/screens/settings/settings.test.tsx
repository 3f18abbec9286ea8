import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';

async function openSetting({ user, t }, titleKey) {
  await user.press(screen.getByRole('button', { name: t('settings') }));
  await user.press(await screen.findByText(t(titleKey)));
}

describe('Settings', () => {
  it.each([
    ['settings:textSize.title', 'settings:textSize.sampleTitle'],
    ['settings:appearance.title', 'settings:appearance.colorSchemes.dark'],
    ['settings:language.title', 'settings:language.system'],
    ['settings:sync.title', 'settings:sync.syncNow'],
    ['settings:export.title', 'settings:export.caution'],
    ['settings:deleteAccount.title', 'settings:deleteAccount.heading'],
  ])('opens %s', async (titleKey, contentKey) => {
    const app = await renderApp();
    await openSetting(app, titleKey);
    expect(await screen.findByText(app.t(contentKey))).toBeOnTheScreen();
  });

  it('shows the license text of a font', async () => {
    const app = await renderApp();
    await openSetting(app, 'settings:about.title');
    await app.user.press(await screen.findByText('Rubik'));
    expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });

  it('doubles body text at the largest size', async () => {
    const app = await renderApp();
    await openSetting(app, 'settings:textSize.title');
    await app.user.press(
      await screen.findByRole('radio', { name: app.t('settings:textSize.sizes.largest') }),
    );
    expect(screen.getByText(app.t('settings:textSize.sampleMessage'))).toHaveStyle({
      fontSize: 34,
    });
  });

  it('explains that an export needs a connection', async () => {
    const app = await renderApp();
    await openSetting(app, 'settings:export.title');
    app.api.isReachable = false;
    await app.user.press(
      await screen.findByRole('button', { name: app.t('settings:export.button') }),
    );
    expect(await screen.findByText(app.t('settings:export.offline'))).toBeOnTheScreen();
  });
});
