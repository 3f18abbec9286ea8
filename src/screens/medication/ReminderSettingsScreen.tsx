import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Profile } from '../../../server/src/domain/records';
import { AppLogo } from '../../components/AppLogo';
import { Card, Divider, RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/ChoiceRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useMedicationsByStatus } from '../../hooks/records/useMedications';
import { useProfiles, useSelfProfile } from '../../hooks/records/useProfiles';
import { useRemindersEnabled, useSetRemindersEnabled } from '../../hooks/records/useReminders';
import { formatTime } from '../../i18n/formatter';
import { NotificationAccessBanner } from './NotificationAccessBanner';

const EXAMPLE_TIME = '08:00';

function ProfileSwitch({ profile }: { profile: Profile }): ReactElement | null {
  const { t } = useTranslation('medication');
  const showError = useShowError();
  const isEnabled = useRemindersEnabled(profile.id).data;
  const setEnabled = useSetRemindersEnabled(profile.id);
  const medications = useMedicationsByStatus(profile.id).data?.current;
  if (isEnabled === undefined || !medications) return null;

  const times = [...new Set(medications.flatMap((medication) => medication.times))].sort();
  return (
    <SwitchRow
      title={profile.name}
      subtitle={times.map(formatTime).join(t('schedule.listSeparator')) || t('reminders.noTimes')}
      isOn={isEnabled}
      onChange={(isOn) => void setEnabled(isOn).catch(showError)}
    />
  );
}

function NotificationExample(): ReactElement {
  const { t } = useTranslation('medication');
  const { name } = useSelfProfile();
  return (
    <Card className="gap-3">
      <Text role="heading" variant="heading">
        {t('reminders.example')}
      </Text>
      <View className="flex-row items-center gap-3 rounded-control bg-background p-3">
        <AppLogo size={40} />
        <View className="flex-1">
          <Text weight="medium">{t('reminders.notificationTitle')}</Text>
          <Text variant="caption" color="muted">
            {t('reminders.notificationBody', { name, time: formatTime(EXAMPLE_TIME) })}
          </Text>
        </View>
      </View>
      <Text color="muted">{t('reminders.privacy')}</Text>
      <Text color="muted">{t('reminders.limit')}</Text>
    </Card>
  );
}

export function ReminderSettingsScreen(): ReactElement {
  const { t } = useTranslation('medication');
  const profiles = useProfiles();
  return (
    <Screen title={t('reminders.title')}>
      <NotificationAccessBanner />
      {profiles.data ? (
        <RowCard>
          <Text role="heading" variant="heading" className="pb-1 pt-2.5">
            {t('reminders.profiles')}
          </Text>
          {profiles.data.map((profile, index) => (
            <Fragment key={profile.id}>
              {index > 0 && <Divider />}
              <ProfileSwitch profile={profile} />
            </Fragment>
          ))}
        </RowCard>
      ) : (
        <QueryFallback queries={[profiles]} />
      )}
      <NotificationExample />
    </Screen>
  );
}
