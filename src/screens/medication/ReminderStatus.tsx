import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../../server/src/domain/records';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useNotificationAccess, useRemindersEnabled } from '../../hooks/records/useReminders';

/** Whether the profile's reminders ring. It leads to the settings, which say how to fix that. */
export function ReminderStatus({ profile }: { profile: Profile }): ReactElement | null {
  const { t } = useTranslation('medication');
  const navigation = useNavigation();
  const access = useNotificationAccess().data;
  const isEnabled = useRemindersEnabled(profile.id).data;
  if (!access || isEnabled === undefined) return null;

  const enabledStatus = access.permission === 'granted' ? 'on' : 'blocked';
  const status = isEnabled ? enabledStatus : 'off';
  return (
    <RowCard>
      <ListRow
        icon={status === 'on' ? Bell : BellOff}
        tone={({ on: 'accent', off: 'neutral', blocked: 'warning' } as const)[status]}
        title={t('reminders.title')}
        subtitle={t(`reminders.statuses.${status}`)}
        onPress={() => navigation.navigate('ReminderSettings')}
      />
    </RowCard>
  );
}
