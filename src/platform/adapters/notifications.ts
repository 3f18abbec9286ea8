import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';

import { createMutex } from '../../lib/mutex';
import type { LocalNotification, NotificationPermission, Notifications } from '../services';

const CHANNEL_ID = 'medication-reminders';

type TapListener = (profileId: string | null) => void;

const tapListeners = new Set<TapListener>();

function getProfileId(notification: Notification | undefined): string | null {
  const profileId = notification?.data?.profileId;
  return typeof profileId === 'string' ? profileId : null;
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type !== EventType.PRESS) return;
  tapListeners.forEach((listener) => listener(getProfileId(detail.notification)));
}

/** Call once, outside of React: Android delivers events while no component is mounted. */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** On Android the library parses a title and a body as HTML, and they contain users' text. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, fireAt, title, body, profileId } = notification;
  // The library rejects a past time, which would also drop every later reminder.
  if (fireAt.getTime() <= Date.now()) return;
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: profileId === null ? {} : { profileId },
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        color: '#0066BF',
        visibility: AndroidVisibility.PRIVATE,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export function createNotifications(): Notifications {
  // Updates run in order, so an unfinished rebuild cannot schedule reminders after a sign-out.
  const runExclusively = createMutex();

  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifee.requestPermission()),
    async canScheduleExactly() {
      const settings = await notifee.getNotificationSettings();
      return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
    },
    replaceScheduled: (notifications, channelName) =>
      runExclusively(async () => {
        await notifee.createChannel({
          id: CHANNEL_ID,
          name: channelName,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        });
        await notifee.cancelTriggerNotifications();
        for (const notification of notifications) await scheduleNotification(notification);
      }),
    cancelAll: () => runExclusively(() => notifee.cancelAllNotifications()),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      void notifee.getInitialNotification().then((initial) => {
        if (initial && tapListeners.has(listener)) listener(getProfileId(initial.notification));
      });
      return () => void tapListeners.delete(listener);
    },
    // openNotificationSettings does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
