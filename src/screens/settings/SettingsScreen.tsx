import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import Palette from 'lucide-react-native/icons/palette';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useHealthSyncStatus } from '../../hooks/records/useHealthSync';
import { useSyncStatus } from '../../hooks/session/useSyncStatus';
import { usePreferences } from '../../hooks/usePreferences';
import type { ScreenProps } from '../../navigation/stack';
import { useStatusLabel, useHealthStoreName } from '../health/useHealthLabels';
import { getSyncSummary } from '../sync/syncSummary';
import { AccountCard } from './AccountCard';
import { AccountSection } from './AccountSection';
import { SettingsSection } from './SettingsSection';
import { TEXT_SIZE_NAMES } from './TextSizeScreen';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'medication', 'common']);
  const healthStoreName = useHealthStoreName();
  const healthStatusLabel = useStatusLabel(useHealthSyncStatus());
  const { accent, textScale } = usePreferences().preferences;
  const syncSummary = getSyncSummary(useSyncStatus());
  return (
    <Screen title={t('common:settings')}>
      <AccountCard />
      <SettingsSection title={t('sections.records')}>
        <ListRow
          icon={Heart}
          tone="danger"
          title={healthStoreName}
          subtitle={healthStatusLabel}
          onPress={() => navigation.navigate('HealthSettings')}
        />
        <ListRow
          icon={Bell}
          tone="success"
          title={t('medication:reminders.title')}
          onPress={() => navigation.navigate('ReminderSettings')}
        />
        <ListRow
          icon={CloudUpload}
          title={t('sync.title')}
          subtitle={t(`sync.states.${syncSummary}.title`)}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <ListRow
          icon={Share}
          title={t('export.title')}
          onPress={() => navigation.navigate('Export')}
        />
      </SettingsSection>
      <SettingsSection title={t('sections.display')}>
        <ListRow
          icon={ALargeSmall}
          title={t('textSize.title')}
          subtitle={t(`textSize.sizes.${TEXT_SIZE_NAMES[textScale]}`)}
          onPress={() => navigation.navigate('TextSize')}
        />
        <ListRow
          icon={Palette}
          tone="warning"
          title={t('appearance.title')}
          subtitle={t(`appearance.accents.${accent}`)}
          onPress={() => navigation.navigate('Appearance')}
        />
        <ListRow
          icon={Globe}
          tone="success"
          title={t('language.title')}
          subtitle={t('language.ownName')}
          onPress={() => navigation.navigate('Language')}
        />
      </SettingsSection>
      <SettingsSection title={t('sections.about')}>
        <ListRow
          icon={ShieldCheck}
          tone="neutral"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Info}
          tone="neutral"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </SettingsSection>
      <AccountSection />
    </Screen>
  );
}
