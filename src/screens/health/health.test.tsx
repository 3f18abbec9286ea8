import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

async function renderConnectedApp(state = {}) {
  const app = await renderApp({
    prepare: ({ services }) => services.healthStore.updateState({ todaySteps: 3_200, ...state }),
  });
  await pressButton(app.user, /^Not connected/);
  await pressButton(app.user, 'Continue');
  await pressButton(app.user, 'Yes, it does');
  return app;
}

test('connecting shows the time of the sync on the chip', async () => {
  await renderConnectedApp();

  expect(await screen.findByText('Synced 12:30')).toBeOnTheScreen();
});

test('the banner after a denial opens the system settings', async () => {
  const { user, services } = await renderConnectedApp({
    kind: 'healthConnect',
    permission: 'denied',
  });
  const openSettings = jest.spyOn(services.healthStore, 'openSettings');

  await pressButton(user, 'Open settings');

  expect(openSettings).toHaveBeenCalled();
});

test('the banner about partial access can be dismissed', async () => {
  const { user } = await renderConnectedApp({ kind: 'healthConnect', permission: 'partial' });

  await pressButton(user, 'Keep it this way');

  expect(screen.queryByText('Some measurements cannot be read')).not.toBeOnTheScreen();
});

test('the settings mark each type that is not allowed', async () => {
  const { user } = await renderConnectedApp({ kind: 'healthConnect', permission: 'partial' });

  await pressButton(user, 'Settings');
  await pressButton(user, /^Health Connect/);

  expect(await screen.findAllByText('Not allowed')).toHaveLength(7);
});

test('without Health Connect, the explanation leads to its install page', async () => {
  const { user, services } = await renderApp({
    prepare: ({ services }) =>
      services.healthStore.updateState({ kind: 'healthConnect', availability: 'updateRequired' }),
  });
  const openInstallPage = jest.spyOn(services.healthStore, 'openInstallPage');

  await pressButton(user, /^Not connected/);
  await pressButton(user, 'Install or update');

  expect(openInstallPage).toHaveBeenCalled();
});
