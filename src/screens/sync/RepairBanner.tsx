import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useIsOffline } from '../../hooks/session/useSyncStatus';

/** Shown while `useIsRepairPending`, because a dose whose log is missing can be taken twice. */
export function RepairBanner(): ReactElement {
  const { t } = useTranslation();
  return useIsOffline() ? (
    <Banner icon={WifiOff} tone="danger" message={t('sync.repairingOffline')} />
  ) : (
    <Banner icon={RefreshCw} tone="danger" message={t('sync.repairing')} />
  );
}
