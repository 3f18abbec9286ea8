import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useHealthSync, useHealthSyncStatus } from '../../hooks/records/useHealthSync';
import { useSelfProfile } from '../../hooks/records/useProfiles';
import { getHealthCondition } from '../../lib/health/status';
import type { ScreenProps } from '../../navigation/stack';
import { ConnectionCard } from './ConnectionCard';
import { HealthNotice } from './HealthNotice';
import { StepsEmptyCard } from './StepsEmptyCard';
import { InstallButton, OpenSettingsButton } from './SystemButtons';
import { TypeOutcomeList } from './TypeOutcomeList';
import { useHealthStoreName } from './useHealthLabels';

export function HealthSettingsScreen({ navigation }: ScreenProps<'HealthSettings'>): ReactElement {
  const { t } = useTranslation('health');
  const profile = useSelfProfile();
  const healthSync = useHealthSync();
  const status = useHealthSyncStatus();
  const storeName = useHealthStoreName();
  const confirm = useConfirm();
  const showError = useShowError();
  const condition = getHealthCondition(status);
  const isLinked = status.link !== null;
  const isAvailable = status.availability === 'available';

  async function confirmAndDisconnect(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.disconnectTitle', { store: storeName }),
      message: t('settings.disconnectMessage'),
      confirmLabel: t('actions.disconnect'),
      cancelLabel: t('settings.stayConnected'),
      isDestructive: true,
    });
    if (isConfirmed) await healthSync.disconnect().catch(showError);
  }

  return (
    <Screen title={storeName} profileName={profile.name}>
      {condition === 'disconnected' && (
        <EmptyState
          icon={HeartPulse}
          title={t('status.disconnected')}
          message={t('settings.disconnectedDetail')}
        >
          <Button
            label={t('actions.requestAccess')}
            onPress={() => navigation.navigate('HealthIntroduction')}
          />
          {isAvailable && <OpenSettingsButton variant="tinted" />}
        </EmptyState>
      )}
      {condition !== 'disconnected' && condition !== 'connected' && (
        <HealthNotice condition={condition}>
          {condition === 'updateRequired' && <InstallButton />}
        </HealthNotice>
      )}
      {condition === 'unsupported' && <StepsEmptyCard profile={profile} />}
      {isLinked && isAvailable && (
        <>
          <ConnectionCard status={status} />
          <TypeOutcomeList outcomes={status.outcomes} />
        </>
      )}
      {isLinked && (
        <Button
          variant="danger"
          label={t('actions.disconnect')}
          onPress={() => void confirmAndDisconnect()}
        />
      )}
    </Screen>
  );
}
