import { act, screen } from '@testing-library/react-native';

import { createDoseLog, createMedication } from '../../../test/factories/records';
import { renderApp } from '../../../test/support/renderApp';
import { TAP_GUARD_DURATION_MS } from '../../components/TapGuard';

const TODAY = '2026-06-15';
const AMLODIPINE = createMedication({ startDate: TODAY });
const METFORMIN = createMedication({
  id: '00000000-0000-4000-8000-000000000004',
  name: 'Metformin',
  startDate: TODAY,
});

const findButton = (name) => screen.findByRole('button', { name });

async function pressDoseButton(user, name) {
  await findButton(name);
  await act(() => new Promise((resolve) => setTimeout(resolve, TAP_GUARD_DURATION_MS + 50)));
  await user.press(await findButton(name));
}

async function openList(user) {
  await user.press(screen.getByRole('tab', { name: 'Records' }));
  await user.press(await screen.findByRole('tab', { name: 'Medication' }));
}

it('leaves a skipped dose skipped when the rest of its group is taken', async () => {
  const records = {
    medications: [AMLODIPINE, METFORMIN],
    'dose-logs': [createDoseLog({ status: 'skipped' })],
  };
  const { user } = await renderApp({ records });

  await pressDoseButton(user, 'Mark the rest as taken: 8:00');

  expect(await screen.findByText('1 of 2 taken')).toBeOnTheScreen();
});

it('leaves a dose unrecorded, and says why, when the disk is full', async () => {
  const { user, services } = await renderApp({ records: { medications: [AMLODIPINE] } });
  await findButton('Taken: Amlodipine, 8:00');
  services.storage.setDiskFull(true);

  await pressDoseButton(user, 'Taken: Amlodipine, 8:00');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(await findButton('Taken: Amlodipine, 8:00')).toBeOnTheScreen();
});

it('corrects a past day from the calendar', async () => {
  const medication = createMedication({ times: ['08:00'], endDate: '2026-06-10' });
  const { user } = await renderApp({ records: { medications: [medication] } });
  await openList(user);
  await user.press(await findButton('Wed, Jun 10: None recorded as taken'));

  await pressDoseButton(user, 'Taken: Amlodipine, 8:00');
  await user.press(await findButton('Back'));

  expect(await findButton('Wed, Jun 10: All taken')).toBeOnTheScreen();
});

it('starts an ended medication again as a new one', async () => {
  const medication = createMedication({ endDate: '2026-06-10' });
  const { user } = await renderApp({ records: { medications: [medication] } });
  await openList(user);
  await user.press(await findButton('Ended (1)'));
  await user.press(await findButton(/^Amlodipine/));

  await user.press(await findButton('Start taking again'));
  await user.press(await findButton('Save'));

  expect(await findButton('Ended (1)')).toBeOnTheScreen();
  expect(await screen.findAllByText('Amlodipine')).toHaveLength(2);
});

it('leads to the exact-alarm setting when reminders may be late', async () => {
  const { user, services } = await renderApp({
    records: { medications: [AMLODIPINE] },
    prepare: (environment) =>
      environment.services.notifications.updateState({ allowsExactAlarms: false }),
  });
  await openList(user);
  await user.press(await findButton(/^Reminders/));

  await user.press(await findButton('Open settings'));

  expect(services.notifications.state.getValue().openedSettings).toBe('exactAlarms');
});
