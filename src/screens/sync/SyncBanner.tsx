import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Banner } from '../../components/Banner';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOffline, rejectedRecords } = useSyncStatus();

  if (isOffline) return <Banner icon={WifiOff} message={t('sync.offline')} />;
  if (rejectedRecords.length === 0) return null;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('SyncStatus')}
      className="active:opacity-70"
    >
      <Banner
        icon={TriangleAlert}
        tone="danger"
        message={t('sync.rejectedBanner', { count: rejectedRecords.length })}
      />
    </Pressable>
  );
}
