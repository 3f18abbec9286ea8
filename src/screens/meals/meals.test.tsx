import { screen } from '@testing-library/react-native';

import { createMeal } from '../../../test/factories/records';
import { renderApp } from '../../../test/support/renderApp';

it('shows the meals of the day chosen in the week strip', async () => {
  const meals = [createMeal({ description: 'Curry', eatenAt: '2026-06-14T19:00:00+09:00' })];
  const { user } = await renderApp({ records: { meals } });
  await user.press(await screen.findByRole('button', { name: /^Meals today/ }));
  await user.press(await screen.findByRole('tab', { name: 'Yesterday, 1 meal' }));
  expect(screen.getByText('Curry')).toBeOnTheScreen();
});

it('preselects lunch at 12:30', async () => {
  const { user } = await renderApp();
  await user.press(await screen.findByRole('button', { name: 'Add a meal' }));
  expect(screen.getByRole('tab', { name: 'Lunch' })).toBeSelected();
});

it('moves the time with the meal type', async () => {
  const { user } = await renderApp();
  await user.press(await screen.findByRole('button', { name: 'Add a meal' }));
  await user.press(screen.getByRole('tab', { name: 'Breakfast' }));
  expect(screen.getByRole('button', { name: 'Time: 7:30' })).toBeOnTheScreen();
});
