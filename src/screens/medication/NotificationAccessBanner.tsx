import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useShowError } from '../../hooks/forms/useFeedback';
import {
  useNotificationAccess,
  useRequestNotificationPermission,
} from '../../hooks/records/useReminders';
import { useServices } from '../../hooks/useServices';

/** What keeps reminders from ringing on time, with the button that fixes it. */
export function NotificationAccessBanner(): ReactElement | null {
  const { t } = useTranslation('medication');
  const { notifications } = useServices();
  const showError = useShowError();
  const access = useNotificationAccess().data;
  const requestPermission = useRequestNotificationPermission();
  if (!access) return null;

  const renderButton = (label: string, runAction: () => Promise<unknown>): ReactElement => (
    <Button variant="surface" label={label} onPress={() => void runAction().catch(showError)} />
  );
  if (access.permission === 'undetermined') {
    return (
      <Banner icon={Bell} tone="accent" message={t('reminders.undetermined')}>
        {renderButton(t('reminders.allow'), requestPermission)}
      </Banner>
    );
  }
  if (access.permission === 'denied') {
    return (
      <Banner icon={BellOff} message={t('reminders.denied')}>
        {renderButton(t('reminders.openSettings'), notifications.openSettings)}
      </Banner>
    );
  }
  if (access.canScheduleExactly) return null;
  return (
    <Banner icon={AlarmClock} message={t('reminders.inexact')}>
      {renderButton(t('reminders.openSettings'), notifications.openExactAlarmSettings)}
    </Banner>
  );
}
