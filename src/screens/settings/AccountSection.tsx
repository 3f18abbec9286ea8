import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ConfirmProvider';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toast';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useSignOut, useSignOutOthers } from '../../hooks/session/useAuth';
import { useSyncStatus } from '../../hooks/session/useSyncStatus';
import { countUnsentRecords } from '../sync/syncSummary';
import { SettingsSection } from './SettingsSection';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showError = useShowError();
  const signOut = useSignOut();
  const signOutOthers = useSignOutOthers();
  const unsentCount = countUnsentRecords(useSyncStatus());

  async function confirmSignOut(): Promise<void> {
    const hasUnsent = unsentCount > 0;
    const isConfirmed = await confirm({
      title: t('signOut.confirmTitle'),
      message: hasUnsent
        ? t('signOut.unsentMessage', { count: unsentCount })
        : t('signOut.confirmMessage'),
      confirmLabel: t(hasUnsent ? 'signOut.confirmUnsent' : 'signOut.title'),
      isDestructive: hasUnsent,
    });
    if (isConfirmed) await signOut.mutateAsync();
  }

  async function confirmSignOutOthers(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOutOthers.confirmTitle'),
      message: t('signOutOthers.confirmMessage'),
      confirmLabel: t('signOutOthers.title'),
    });
    if (!isConfirmed) return;
    await signOutOthers.mutateAsync();
    showToast({ message: t('signOutOthers.done') });
  }

  return (
    <SettingsSection title={t('sections.account')}>
      <ListRow
        icon={LogOut}
        tone="neutral"
        title={t('signOut.title')}
        onPress={() => void confirmSignOut().catch(showError)}
      />
      <ListRow
        icon={MonitorSmartphone}
        tone="neutral"
        title={t('signOutOthers.title')}
        subtitle={t('signOutOthers.subtitle')}
        onPress={() => void confirmSignOutOthers().catch(showError)}
      />
      <ListRow
        icon={Trash}
        tone="danger"
        title={t('deleteAccount.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsSection>
  );
}
