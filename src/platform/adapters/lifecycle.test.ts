import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

test('reports only the return to the active state', () => {
  const listener = jest.fn();
  lifecycle.subscribeToForeground(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => emitState(state));

  expect(listener).toHaveBeenCalledTimes(1);
});
