import { Linking, Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';

import { createNotifications, registerNotificationHandlers } from './notifications';

jest.mock('react-native', () => ({ Platform: {}, Linking: { openSettings: jest.fn() } }));
jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  AlarmType: { SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 },
  AndroidCategory: { REMINDER: 'reminder' },
  AndroidImportance: { HIGH: 4 },
  AndroidNotificationSetting: { NOT_SUPPORTED: -1, DISABLED: 0, ENABLED: 1 },
  AndroidVisibility: { PRIVATE: 0 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    cancelAllNotifications: jest.fn(),
    cancelTriggerNotifications: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const library = jest.mocked(notifee);
let scheduled;

const createReminder = (overrides) => ({
  id: 'morning',
  fireAt: new Date(Date.now() + 3_600_000),
  title: 'Medication',
  body: 'Amlodipine',
  profileId: 'taro',
  ...overrides,
});

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  scheduled = [];
  library.createTriggerNotification.mockImplementation(async (item) => scheduled.push(item));
  library.cancelTriggerNotifications.mockImplementation(async () => (scheduled = []));
  library.cancelAllNotifications.mockImplementation(async () => (scheduled = []));
  library.getInitialNotification.mockResolvedValue(null);
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports the status %s as %s', async (name, expected) => {
  const authorizationStatus = AuthorizationStatus[name];
  library.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await createNotifications().getPermission()).toBe(expected);
});

test('reports that exact alarms are not allowed', async () => {
  library.getNotificationSettings.mockResolvedValue({ android: { alarm: 0 } });

  expect(await createNotifications().canScheduleExactly()).toBe(false);
});

test('replaces the earlier schedule', async () => {
  const notifications = createNotifications();
  await notifications.replaceScheduled([createReminder()], 'Reminders');
  await notifications.replaceScheduled([createReminder({ id: 'evening' })], 'Reminders');

  expect(scheduled).toMatchObject([{ id: 'evening', data: { profileId: 'taro' } }]);
});

test('skips a reminder whose time has passed', async () => {
  const past = createReminder({ id: 'past', fireAt: new Date(Date.now() - 1) });

  await createNotifications().replaceScheduled([past, createReminder()], 'Reminders');

  expect(scheduled).toMatchObject([{ id: 'morning' }]);
});

test('leaves nothing scheduled when cancelAll follows an unfinished rebuild', async () => {
  const notifications = createNotifications();

  await Promise.all([
    notifications.replaceScheduled([createReminder()], 'Reminders'),
    notifications.cancelAll(),
  ]);

  expect(scheduled).toEqual([]);
});

test.each([
  ['android', '&lt;b>A&amp;B'],
  ['ios', '<b>A&B'],
])('keeps markup in a medication name as text on %s', async (platform, expected) => {
  Platform.OS = platform;

  await createNotifications().replaceScheduled([createReminder({ body: '<b>A&B' })], 'Reminders');

  expect(scheduled[0].body).toBe(expected);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a tap from %s', async (source) => {
  const listener = jest.fn();
  registerNotificationHandlers();
  createNotifications().subscribeToTaps(listener);
  const [emitEvent] = library[source].mock.lastCall;
  const detail = { notification: { data: { profileId: 'hana' } } };

  await emitEvent({ type: EventType.DISMISSED, detail });
  await emitEvent({ type: EventType.PRESS, detail });

  expect(listener.mock.calls).toEqual([['hana']]);
});

test('reports the tap that launched the app', async () => {
  library.getInitialNotification.mockResolvedValue({
    notification: { data: { profileId: 'hana' } },
    pressAction: { id: 'default' },
  });

  const profileId = await new Promise((resolve) => createNotifications().subscribeToTaps(resolve));

  expect(profileId).toBe('hana');
});

test('opens the settings of the app on iOS', async () => {
  Platform.OS = 'ios';

  await createNotifications().openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
