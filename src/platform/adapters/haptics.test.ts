import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test("plays the system's success pattern", () => {
  haptics.playFeedback('success');

  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});
