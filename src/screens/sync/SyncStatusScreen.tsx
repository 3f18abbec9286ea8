import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTimestamp } from '../../../server/src/domain/dates';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/session/useSession';
import { useSyncStatus } from '../../hooks/session/useSyncStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { SettingsSection } from '../settings/SettingsSection';
import { RejectedRecordCard } from './RejectedRecordCard';
import { getSyncSummary } from './syncSummary';

const SUMMARY_ICONS = {
  synced: { icon: CloudCheck, tone: 'success' },
  pending: { icon: CloudUpload, tone: 'accent' },
  offline: { icon: WifiOff, tone: 'warning' },
  server: { icon: CloudOff, tone: 'warning' },
  repairing: { icon: RefreshCw, tone: 'warning' },
  storage: { icon: TriangleAlert, tone: 'danger' },
  rejected: { icon: TriangleAlert, tone: 'danger' },
} as const;

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { sync } = useSession();
  const { formatDayAndTime, formatNumber } = useFormatter();
  const status = useSyncStatus();
  const summary = getSyncSummary(status);
  return (
    <ListScreen
      title={t('sync.title')}
      footer={
        <Button
          isLarge
          icon={RefreshCw}
          label={t('sync.syncNow')}
          isBusy={status.isSyncing}
          onPress={() => void sync.syncNow()}
        />
      }
      list={{
        data: status.rejectedRecords,
        keyExtractor: ({ record }) => record.id,
        renderItem: ({ item }) => <RejectedRecordCard rejected={item} />,
        ListHeaderComponent: (
          <View className="gap-gap">
            <EmptyState
              {...SUMMARY_ICONS[summary]}
              title={t(`sync.states.${summary}.title`)}
              message={t(`sync.states.${summary}.message`)}
            />
            <SettingsSection>
              <ListRow
                title={t('sync.pendingCount')}
                trailing={<Text weight="medium">{formatNumber(status.pendingCount)}</Text>}
              />
              {status.lastSyncedAt && (
                <ListRow
                  title={t('sync.lastSynced')}
                  trailing={
                    <Text weight="medium">
                      {formatDayAndTime(formatTimestamp(status.lastSyncedAt))}
                    </Text>
                  }
                />
              )}
            </SettingsSection>
          </View>
        ),
      }}
    />
  );
}
