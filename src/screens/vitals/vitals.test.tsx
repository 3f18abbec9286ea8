import { screen } from '@testing-library/react-native';

import { createVital } from '../../../test/factories/records';
import { renderApp } from '../../../test/support/renderApp';

async function openDetail(vitals) {
  const app = await renderApp({ records: { vitals } });
  await app.user.press(await screen.findByRole('button', { name: /^Blood pressure/ }));
  await screen.findByText('All records');
  return app;
}

it('shows a chart for each type that has records', async () => {
  const vitals = [createVital(), createVital({ type: 'steps', value1: 6_420 })];
  const { user } = await renderApp({ records: { vitals } });
  await user.press(screen.getByRole('tab', { name: 'Records' }));
  expect(await screen.findAllByLabelText(/^Chart of /)).toHaveLength(2);
});

it('shows the morning and the evening mean of blood pressure', async () => {
  await openDetail([
    createVital({ value1: 140, value2: 90 }),
    createVital({ value1: 130, value2: 80 }),
    createVital({ value1: 120, value2: 70, measuredAt: '2026-06-13T21:00:00+09:00' }),
    createVital({ value1: 110, value2: 60, measuredAt: '2026-06-14T21:00:00+09:00' }),
  ]);
  expect(await screen.findByText('135/85')).toBeOnTheScreen();
  expect(screen.getByText('115/65')).toBeOnTheScreen();
});

it('opens the numeric keypad on the systolic field', async () => {
  const { user } = await renderApp();
  await user.press(await screen.findByRole('button', { name: 'Add blood pressure' }));
  expect(screen.getByLabelText('Systolic (top)').props).toMatchObject({
    autoFocus: true,
    keyboardType: 'number-pad',
  });
});

it('gives advice after saving a fever', async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole('tab', { name: 'Records' }));
  await user.press(await screen.findByRole('button', { name: 'Temperature' }));
  await user.paste(screen.getByLabelText('Temperature'), '37.5');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('This may be a fever')).toBeOnTheScreen();
});
