import type { NotificationPermission, Notifications } from '../../platform/services';
import type { Store } from '../storage/store';
import { PERMISSION_ANSWER_KEY } from './documents';

export interface NotificationAccess {
  permission: NotificationPermission;
  hasPrompted: boolean;
  canScheduleExactly: boolean;
}

export async function readNotificationAccess(
  store: Store,
  notifications: Notifications,
): Promise<NotificationAccess> {
  const [permission, answer, canScheduleExactly] = await Promise.all([
    notifications.getPermission(),
    store.readDocument(PERMISSION_ANSWER_KEY),
    notifications.canScheduleExactly(),
  ]);
  const hasPrompted = answer !== null;
  // Android reports `denied` before its first prompt too.
  const isUndetermined = permission === 'denied' && !hasPrompted;
  return {
    permission: isUndetermined ? 'undetermined' : permission,
    hasPrompted,
    canScheduleExactly,
  };
}

export async function requestNotificationPermission(
  store: Store,
  notifications: Notifications,
): Promise<NotificationPermission> {
  const permission = await notifications.requestPermission();
  await store.writeDocument(PERMISSION_ANSWER_KEY, permission);
  return permission;
}
