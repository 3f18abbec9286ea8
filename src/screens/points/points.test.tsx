import { screen } from '@testing-library/react-native';

import { createMeal, createVital } from '../../../test/factories/records';
import { renderApp } from '../../../test/support/renderApp';

async function openPoints(records = {}) {
  const app = await renderApp({ records });
  await app.user.press(await screen.findByRole('button', { name: /points today/ }));
  await screen.findByText('Total so far');
  return app;
}

it('opens on the rules while there are no points', async () => {
  await openPoints();
  expect(screen.getByText('Walk 5,000 steps')).toBeOnTheScreen();
});

it('lists the reason of each award', async () => {
  await openPoints({ meals: [createMeal()] });
  expect(screen.getByText('Logged a meal')).toBeOnTheScreen();
});

it('gives a medal for three days in a row', async () => {
  const vitals = [13, 14, 15].map((day) =>
    createVital({ measuredAt: `2026-06-${day}T07:00:00+09:00` }),
  );
  const { user } = await openPoints({ vitals });
  await user.press(screen.getByRole('tab', { name: 'Progress' }));
  expect(await screen.findByLabelText('3 days: reached')).toBeOnTheScreen();
  expect(screen.getByText('4 more days to 7 in a row')).toBeOnTheScreen();
});
