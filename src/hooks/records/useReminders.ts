import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getRemindersEnabledKey, PERMISSION_ANSWER_KEY } from '../../lib/reminders/documents';
import {
  readNotificationAccess,
  requestNotificationPermission,
  type NotificationAccess,
} from '../../lib/reminders/permission';
import type { NotificationPermission } from '../../platform/services';
import { useWriteDocument } from '../store/useDocument';
import { useStoreQuery, useStoreWrite, type StoreWrite } from '../store/useStoreQuery';
import { useServices } from '../useServices';

/** Follows changes that the user makes in the phone's settings. */
export function useNotificationAccess(): UseQueryResult<NotificationAccess> {
  const { notifications, lifecycle } = useServices();
  const query = useStoreQuery({
    key: ['notificationAccess'],
    profileId: null,
    topics: ['documents'],
    documentName: PERMISSION_ANSWER_KEY.name,
    read: (store) => readNotificationAccess(store, notifications),
  });
  const { refetch } = query;
  useEffect(() => {
    void refetch();
    return lifecycle.subscribeToForeground(() => void refetch());
  }, [lifecycle, refetch]);
  return query;
}

export function useRequestNotificationPermission(): StoreWrite<void, NotificationPermission> {
  const { notifications } = useServices();
  return useStoreWrite((store) => requestNotificationPermission(store, notifications));
}

export function useRemindersEnabled(profileId: string): UseQueryResult<boolean> {
  const key = getRemindersEnabledKey(profileId);
  return useStoreQuery({
    key: ['remindersEnabled'],
    profileId,
    topics: ['documents'],
    documentName: key.name,
    read: async (store) => (await store.readDocument(key)) ?? true,
  });
}

export function useSetRemindersEnabled(profileId: string): StoreWrite<boolean | null> {
  return useWriteDocument(getRemindersEnabledKey(profileId));
}
