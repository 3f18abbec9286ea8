import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../../src/platform/services';
import { createEmitter, updateState, type State } from './state';

export interface NotificationsState {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  allowsExactAlarms: boolean;
  scheduled: (Omit<LocalNotification, 'fireAt'> & { fireAtMs: number })[];
  openedSettings: 'notifications' | 'exactAlarms' | null;
}

export const INITIAL_NOTIFICATIONS_STATE: NotificationsState = {
  permission: 'undetermined',
  promptAnswer: 'granted',
  allowsExactAlarms: true,
  scheduled: [],
  openedSettings: null,
};

export interface NotificationsStandIn extends Notifications {
  state: State<NotificationsState>;
  updateState(changes: Partial<NotificationsState>): void;
  listScheduled(): LocalNotification[];
  /** A tap with no subscriber is the launch tap: the next subscriber receives it. */
  simulateTap(profileId: string | null): void;
}

export function createNotificationsStandIn(state: State<NotificationsState>): NotificationsStandIn {
  const taps = createEmitter();
  const undeliveredTaps: (string | null)[] = [];

  return {
    getPermission: async () => state.getValue().permission,
    async requestPermission() {
      const { permission, promptAnswer } = state.getValue();
      if (permission === 'undetermined') updateState(state, { permission: promptAnswer });
      return state.getValue().permission;
    },
    canScheduleExactly: async () => state.getValue().allowsExactAlarms,
    replaceScheduled: async (notifications) =>
      updateState(state, {
        scheduled: notifications.map(({ fireAt, ...content }) => ({
          ...content,
          fireAtMs: fireAt.getTime(),
        })),
      }),
    cancelAll: async () => updateState(state, { scheduled: [] }),
    subscribeToTaps(listener) {
      const deliverTaps = (): void =>
        undeliveredTaps.splice(0).forEach((profileId) => listener(profileId));
      deliverTaps();
      return taps.subscribe(deliverTaps);
    },
    openSettings: async () => updateState(state, { openedSettings: 'notifications' }),
    openExactAlarmSettings: async () => updateState(state, { openedSettings: 'exactAlarms' }),

    state,
    updateState: (changes) => updateState(state, changes),
    listScheduled: () =>
      state.getValue().scheduled.map(({ fireAtMs, ...content }) => ({
        ...content,
        fireAt: new Date(fireAtMs),
      })),
    simulateTap(profileId) {
      undeliveredTaps.push(profileId);
      taps.emit();
    },
  };
}
