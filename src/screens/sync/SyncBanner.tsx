import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Banner } from '../../components/Banner';
import {
  useIsOffline,
  useIsRepairPending,
  useSyncSelector,
} from '../../hooks/session/useSyncStatus';
import { RepairBanner } from './RepairBanner';

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const rejectedCount = useSyncSelector((status) => status.rejectedRecords.length);
  const isRepairPending = useIsRepairPending();

  if (isRepairPending) return <RepairBanner />;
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
