import { useMutation } from '@tanstack/react-query';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RowContent } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useHealthSync } from '../../hooks/records/useHealthSync';
import {
  getHealthCondition,
  listTypesWithOutcome,
  needsAttention,
  type HealthSyncStatus,
} from '../../lib/health/status';
import { OpenSettingsButton } from './SystemButtons';
import { useStatusLabel } from './useHealthLabels';

/** The status and the actions of a connected, available store. */
export function ConnectionCard({ status }: { status: HealthSyncStatus }): ReactElement {
  const { t } = useTranslation('health');
  const healthSync = useHealthSync();
  const label = useStatusLabel(status);
  const request = useMutation({ mutationFn: () => healthSync.connect(), onError: useShowError() });
  const isWarning = needsAttention(getHealthCondition(status));
  return (
    <Card className="gap-gap">
      <View className="flex-row items-center gap-3 pb-1">
        <RowContent
          icon={HeartPulse}
          tone={isWarning ? 'warning' : 'success'}
          title={isWarning ? label : t('settings.connected')}
          subtitle={isWarning ? undefined : label}
        />
      </View>
      {status.progress !== null && (
        <ProgressBar label={t('settings.progress')} progress={status.progress} />
      )}
      <Button
        icon={RefreshCw}
        label={t('actions.sync')}
        isBusy={status.progress !== null}
        onPress={() => void healthSync.syncFully()}
      />
      {listTypesWithOutcome(status, 'unreadable').length > 0 && (
        <Button
          variant="tinted"
          label={t('actions.requestAccess')}
          isBusy={request.isPending}
          onPress={() => request.mutate()}
        />
      )}
      <OpenSettingsButton variant="tinted" />
    </Card>
  );
}
