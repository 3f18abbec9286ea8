import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimestamp, getLocalDate, getLocalTime } from '../../../server/src/domain/dates';
import { showToast } from '../../components/Toast';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useSetActiveProfile } from '../../hooks/records/useProfiles';
import { useSession } from '../../hooks/session/useSession';
import { useServices } from '../../hooks/useServices';
import { formatTime } from '../../i18n/formatter';
import { startReminderScheduler } from '../../lib/reminders/scheduler';
import { findTappedDate } from '../../lib/reminders/tappedDate';

function useReminderScheduler(): void {
  const { t } = useTranslation('medication');
  const services = useServices();
  const { store, signal } = useSession();
  const explainDenial = useEffectEvent(() =>
    showToast({ kind: 'info', message: t('reminders.deniedToast') }),
  );
  useEffect(
    () =>
      startReminderScheduler({
        store,
        signal,
        services,
        channelName: t('reminders.channelName'),
        describeReminder: ({ profile: { name }, time, needsRenewal }) => ({
          title: t('reminders.notificationTitle'),
          body: t(needsRenewal ? 'reminders.renewalBody' : 'reminders.notificationBody', {
            name,
            time: formatTime(time),
          }),
        }),
        onDenied: explainDenial,
      }),
    [store, signal, services, t],
  );
}

function useReminderTaps(): void {
  const navigation = useNavigation();
  const { notifications, clock } = useServices();
  const { store } = useSession();
  const setActiveProfile = useSetActiveProfile();
  const showError = useShowError();

  async function openDoses(profileId: string | null): Promise<void> {
    const profile = (await store.listProfiles()).find(({ id }) => id === profileId);
    if (!profile) return;
    const timestamp = formatTimestamp(clock.getTime());
    const now = { date: getLocalDate(timestamp), time: getLocalTime(timestamp) };
    const date = await findTappedDate(store, profile.id, now);
    setActiveProfile(profile.id).catch(showError);
    navigation.navigate('DayDoses', { profile, date });
  }

  // Not a dependency of the subscription: each new one receives the launching tap again.
  const handleTap = useEffectEvent((profileId: string | null) => {
    openDoses(profileId).catch(showError);
  });
  useEffect(() => notifications.subscribeToTaps(handleTap), [notifications]);
}

export function ReminderTriggers(): null {
  useReminderScheduler();
  useReminderTaps();
  return null;
}
