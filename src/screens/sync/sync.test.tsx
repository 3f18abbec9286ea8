import { act, screen } from '@testing-library/react-native';

import { createMedication, MEDICATION_ID, PROFILE_ID } from '../../../test/factories/records';
import { renderApp } from '../../../test/support/renderApp';
import { launchApp } from '../../../test/support/startTestApp';

describe('the banner of a corrupt value', () => {
  async function corruptMedications({ services }) {
    await (await launchApp(services)).manager.stop();
    const keys = await services.storage.getAllKeys();
    await services.storage.setMany({ [keys.find((key) => key.endsWith('medications/all'))]: '{' });
    services.network.setConnected(false);
  }

  const renderCorruptedApp = () =>
    renderApp({ records: { medications: [createMedication()] }, prepare: corruptMedications });

  it('asks for a connection while offline', async () => {
    const { t } = await renderCorruptedApp();
    expect(await screen.findByText(t('sync.repairingOffline'))).toBeOnTheScreen();
  });

  it('is also on the doses that a reminder opens', async () => {
    const { services, t } = await renderCorruptedApp();
    await screen.findByText(t('sync.repairingOffline'));
    act(() => services.notifications.simulateTap(PROFILE_ID));
    await screen.findByRole('heading', { name: t('medication:day.title') });
    expect(screen.getByText(t('sync.repairingOffline'))).toBeOnTheScreen();
  });

  it('stays while the repair waits for the server', async () => {
    const { api, services, t } = await renderCorruptedApp();
    await screen.findByText(t('sync.repairingOffline'));
    api.delayMs = Infinity;
    await act(async () => services.network.setConnected(true));
    expect(await screen.findByText(t('sync.repairing'))).toBeOnTheScreen();
  });
});

describe('the discard dialog of a rejected medication', () => {
  async function rejectMedication({ api, services }) {
    const { manager, store, sync } = await launchApp(services);
    api.rejectRecord(MEDICATION_ID, [{ field: 'name', code: 'invalid' }]);
    await store.saveRecord('medications', createMedication({ name: 'Edited' }), null);
    await sync.syncNow();
    await manager.stop();
  }

  async function openDiscardDialog(medications) {
    const { user, t } = await renderApp({ records: { medications }, prepare: rejectMedication });
    await user.press(await screen.findByText(t('sync.rejectedBanner', { count: 1 })));
    await user.press(await screen.findByRole('button', { name: t('settings:sync.discard') }));
    return { user, t };
  }

  it('states the loss of the dose logs if the server lacks the medication', async () => {
    const { t } = await openDiscardDialog([]);
    const message = t('settings:sync.discardDialogs.medication.message');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('offers the last sent version if the server has the medication', async () => {
    const { t } = await openDiscardDialog([createMedication()]);
    const message = t('settings:sync.discardDialogs.change.message');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('discards the medication when it is confirmed', async () => {
    const { user, t } = await openDiscardDialog([]);
    await user.press(await screen.findByText(t('settings:sync.discardDialogs.medication.confirm')));
    expect(await screen.findByText(t('settings:sync.states.synced.message'))).toBeOnTheScreen();
  });
});
