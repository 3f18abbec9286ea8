require('react-native-reanimated').setUpTests();
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The default of one second is too short for the first render of a screen on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

function ignoreMessages(level, pattern) {
  const log = console[level];
  console[level] = (...values) => pattern.test(values.join(' ')) || log(...values);
}

// The bottom sheet needs native view handles, and its backdrop sets state from an animation frame.
ignoreMessages('warn', /^Couldn't find the scrollable node handle id/);
ignoreMessages('error', /not wrapped in act[^]*BottomSheetBackdropComponent/);
