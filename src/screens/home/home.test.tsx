import { screen } from '@testing-library/react-native';

import { createVital } from '../../../test/factories/records';
import { renderApp } from '../../../test/support/renderApp';

it("shows today's steps, their points and the distance to the next award", async () => {
  await renderApp({ records: { vitals: [createVital({ type: 'steps', value1: 6_420 })] } });
  const name = '6,420 steps today, 10 points today, 10 in total, 1,580 more steps for +10';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it("starts the ring at zero when the latest steps are yesterday's", async () => {
  const steps = createVital({
    type: 'steps',
    value1: 9_000,
    measuredAt: '2026-06-14T20:00:00+09:00',
  });
  await renderApp({ records: { vitals: [steps] } });
  expect(
    await screen.findByRole('button', { name: /^0 steps today, 0 points today, 20 in total/ }),
  ).toBeOnTheScreen();
});
