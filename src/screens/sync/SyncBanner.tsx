import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Banner } from '../../components/Banner';
import { useSyncSelector } from '../../hooks/session/useSyncStatus';

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useSyncSelector((status) => status.isOffline);
  const rejectedCount = useSyncSelector((status) => status.rejectedRecords.length);
  const isRepairPending = useSyncSelector((status) => status.isRepairPending);

  // First, because a dose whose log is missing can be taken twice.
  if (isRepairPending) {
    return isOffline ? (
      <Banner icon={WifiOff} tone="danger" message={t('sync.repairingOffline')} />
    ) : (
      <Banner icon={RefreshCw} tone="danger" message={t('sync.repairing')} />
    );
  }
  if (isOffline) return <Banner icon={WifiOff} message={t('sync.offline')} />;
  if (rejectedCount === 0) return null;
  const message = t('sync.rejectedBanner', { count: rejectedCount });
  return (
    <Pressable
      role="button"
      aria-label={message}
      onPress={() => navigation.navigate('SyncStatus')}
      className="active:opacity-70"
    >
      <Banner icon={TriangleAlert} tone="danger" message={message} />
    </Pressable>
  );
}
