import type { LocalNotification, Services, Unsubscribe } from '../../platform/services';
import { createMutex } from '../mutex';
import type { Store } from '../storage/store';
import type { StoreChange, Topic } from '../storage/types';
import { PERMISSION_ANSWER_KEY, REMINDERS_ENABLED_NAME } from './documents';
import { readNotificationAccess, requestNotificationPermission } from './permission';
import { planReminders, type Reminder } from './reminderPlan';

const TOPICS: Topic[] = ['profiles', 'medications', 'dose-logs'];
const DOCUMENT_NAMES = [REMINDERS_ENABLED_NAME, PERMISSION_ANSWER_KEY.name];

interface SchedulerOptions {
  store: Store;
  /** After the abort, nothing is scheduled; the session itself cancels what already is. */
  signal: AbortSignal;
  services: Pick<Services, 'notifications' | 'clock' | 'lifecycle'>;
  channelName: string;
  describeReminder(reminder: Reminder): Pick<LocalNotification, 'title' | 'body'>;
  /** The user refused the prompt that the first reminder opened. */
  onDenied(): void;
}

function affectsReminders({ topic, documentName }: StoreChange): boolean {
  return TOPICS.includes(topic) || DOCUMENT_NAMES.some((name) => name === documentName);
}

/** Keeps the phone's scheduled notifications equal to the plan, until the result is called. */
export function startReminderScheduler(options: SchedulerOptions): Unsubscribe {
  const { store, signal, services, channelName, describeReminder, onDenied } = options;
  const { notifications, clock, lifecycle } = services;
  const runExclusively = createMutex();
  let isStopped = false;
  let isQueued = false;
  let scheduledJson: string | null = null;
  const isActive = (): boolean => !isStopped && !signal.aborted;

  function createNotification(reminder: Reminder): LocalNotification {
    const { profile, date, time, fireAt } = reminder;
    const id = `${profile.id}/${date}/${time}`;
    return { id, fireAt, profileId: profile.id, ...describeReminder(reminder) };
  }

  async function rebuildSchedule(): Promise<void> {
    isQueued = false;
    const reminders = await planReminders(store, clock.getTime());
    const { permission, hasPrompted } = await readNotificationAccess(store, notifications);
    if (!isActive()) return;
    if (permission === 'undetermined' && !hasPrompted && reminders.length > 0) {
      // Storing the answer triggers the next rebuild.
      if ((await requestNotificationPermission(store, notifications)) === 'denied') onDenied();
      return;
    }
    const planned = permission === 'granted' ? reminders.map(createNotification) : [];
    const plannedJson = JSON.stringify(planned);
    if (plannedJson === scheduledJson) return;
    scheduledJson = null;
    await notifications.replaceScheduled(planned, channelName);
    scheduledJson = plannedJson;
  }

  function requestRebuild(): void {
    if (isQueued) return;
    isQueued = true;
    runExclusively(rebuildSchedule).catch((error: unknown) => {
      // The next change or return to the foreground tries again.
      if (isActive()) console.error('Rebuilding the reminders failed', error);
    });
  }

  const unsubscribeFromStore = store.subscribe((changes) => {
    if (changes.some(affectsReminders)) requestRebuild();
  });
  const unsubscribeFromForeground = lifecycle.subscribeToForeground(() => {
    // Android drops the alarms when the user changes the exact-alarm permission.
    scheduledJson = null;
    requestRebuild();
  });
  requestRebuild();

  return () => {
    isStopped = true;
    unsubscribeFromStore();
    unsubscribeFromForeground();
  };
}
