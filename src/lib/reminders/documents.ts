import { z } from 'zod';

import type { NotificationPermission } from '../../platform/services';
import type { DocumentKey } from '../storage/types';

export const REMINDERS_ENABLED_NAME = 'reminders-enabled';

/** Absent means enabled. Each phone of an account has its own setting. */
export function getRemindersEnabledKey(profileId: string): DocumentKey<boolean> {
  return { name: REMINDERS_ENABLED_NAME, profileId, schema: z.boolean() };
}

/** The result of the last permission prompt; absent until this phone has shown one. */
export const PERMISSION_ANSWER_KEY: DocumentKey<NotificationPermission> = {
  name: 'notification-permission-answer',
  profileId: null,
  schema: z.enum(['undetermined', 'granted', 'denied']),
};
