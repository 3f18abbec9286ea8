import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useHealthSync, useHealthSyncStatus } from '../../hooks/records/useHealthSync';
import { getHealthCondition, needsAttention } from '../../lib/health/status';
import { useTheme } from '../../themes/ThemeProvider';
import { useStatusLabel, useHealthStoreName } from './useHealthLabels';

export function HealthSyncChip(): ReactElement | null {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const healthSync = useHealthSync();
  const status = useHealthSyncStatus();
  const label = useStatusLabel(status);
  const storeName = useHealthStoreName();
  const condition = getHealthCondition(status);
  if (!status.isLoaded || condition === 'unsupported') return null;

  const action = condition === 'disconnected' ? 'connect' : 'sync';
  const isSyncing = status.progress !== null;
  const isWarning = !isSyncing && needsAttention(condition);
  const color = isWarning ? 'warning' : 'accent';

  function handlePress(): void {
    if (action === 'connect') navigation.navigate('HealthIntroduction');
    else void healthSync.syncFully();
  }

  return (
    <Pressable
      role="button"
      aria-label={t(`chipLabel.${action}`, { status: label, store: storeName })}
      aria-busy={isSyncing}
      disabled={isSyncing}
      onPress={handlePress}
      className="min-h-touch max-w-full justify-center active:opacity-70"
    >
      <View className="min-h-10 flex-row items-center gap-1.5 rounded-3xl bg-surface px-3.5 py-1">
        {isSyncing ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon icon={isWarning ? CircleAlert : RefreshCw} color={color} size={17} />
        )}
        <Text variant="caption" weight="medium" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
