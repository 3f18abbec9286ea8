import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/Button';
import { CenteredScreen } from '../../components/CenteredScreen';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { useSyncStatus } from '../../hooks/session/useSyncStatus';
import { formatNumber } from '../../i18n/formatter';
import { useTheme } from '../../themes/ThemeProvider';
import { OtherAddressButton } from './OtherAddressButton';

interface RestoringScreenProps {
  pulledCount: number;
  hasFailed: boolean;
  retry(): void;
}

export function RestoringScreen({
  pulledCount,
  hasFailed,
  retry,
}: RestoringScreenProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { colors } = useTheme();
  const { failure } = useSyncStatus();

  if (hasFailed) {
    return (
      <CenteredScreen>
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('restoring.pausedTitle')}
          message={t(failure === 'storage' ? 'common:errors.storage' : 'restoring.pausedMessage')}
        >
          <Button isLarge label={t('common:actions.retry')} onPress={retry} />
        </EmptyState>
        <OtherAddressButton />
      </CenteredScreen>
    );
  }
  return (
    <CenteredScreen>
      <EmptyState
        icon={CloudDownload}
        title={t('restoring.title')}
        message={t('restoring.message')}
      >
        <View className="min-h-touch flex-row items-center justify-center gap-gap">
          <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
          {pulledCount > 0 && (
            <Text weight="medium" color="accent" className="shrink">
              {t('restoring.progress', {
                count: pulledCount,
                formattedCount: formatNumber(pulledCount),
              })}
            </Text>
          )}
        </View>
      </EmptyState>
    </CenteredScreen>
  );
}
