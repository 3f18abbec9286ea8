import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { TAP_GUARD_DURATION_MS, TapGuard } from './TapGuard';

const onPress = jest.fn();
const createGuard = (layoutKey) => (
  <TapGuard layoutKey={layoutKey}>
    <Pressable role="button" onPress={onPress} />
  </TapGuard>
);
const waitForGuard = () => act(() => jest.advanceTimersByTime(TAP_GUARD_DURATION_MS));
const pressButton = () => fireEvent.press(screen.getByRole('button'));

beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
  render(createGuard('first'));
});

afterEach(() => jest.useRealTimers());

it('ignores a tap right after mounting', () => {
  pressButton();
  expect(onPress).not.toHaveBeenCalled();
});

it('passes a tap once the layout has settled', () => {
  waitForGuard();
  pressButton();
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('ignores a tap right after the layout changed', () => {
  waitForGuard();
  screen.rerender(createGuard('second'));
  pressButton();
  expect(onPress).not.toHaveBeenCalled();
});
