import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STEP_GOALS } from '../../../server/src/domain/points';
import type { Profile } from '../../../server/src/domain/records';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useHealthSyncStatus } from '../../hooks/records/useHealthSync';
import { useFormatter } from '../../hooks/useFormatter';
import { getHealthCondition } from '../../lib/health/status';
import { useHealthStoreName } from './useHealthLabels';

export function StepsEmptyCard({ profile }: { profile: Profile }): ReactElement | null {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const status = useHealthSyncStatus();
  const storeName = useHealthStoreName();
  if (profile.isSelf && !status.isLoaded) return null;

  // The health store holds the phone owner's data, so a family profile enters steps by hand.
  const condition = profile.isSelf ? getHealthCondition(status) : 'unsupported';
  const canConnect = condition === 'disconnected';

  function getMessage(): string {
    if (canConnect) return t('stepsCard.connect', { store: storeName });
    if (condition === 'connected') return t('stepsCard.waiting', { store: storeName });
    return t('stepsCard.manual', { steps: formatNumber(STEP_GOALS[0].steps) });
  }

  return (
    <EmptyState icon={Footprints} title={t('stepsCard.title')} message={getMessage()}>
      {canConnect && (
        <Button
          label={t('actions.connect', { store: storeName })}
          onPress={() => navigation.navigate('HealthIntroduction')}
        />
      )}
      <Button
        variant={canConnect ? 'plain' : 'tinted'}
        className={canConnect ? '-my-2' : ''}
        label={t('actions.enterSteps')}
        onPress={() => navigation.navigate('VitalForm', { profile, type: 'steps' })}
      />
    </EmptyState>
  );
}
