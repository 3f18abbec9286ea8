import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useHealthSync, useHealthSyncStatus } from '../../hooks/records/useHealthSync';
import { getHealthCondition, isPartialAccessDismissed } from '../../lib/health/status';
import { HealthNotice } from './HealthNotice';
import { InstallButton, OpenSettingsButton } from './SystemButtons';

/** For conditions that only the user can resolve. The chip reports a failed sync. */
export function HealthAccessBanner(): ReactElement | null {
  const { t } = useTranslation('health');
  const healthSync = useHealthSync();
  const status = useHealthSyncStatus();
  const showError = useShowError();
  const condition = getHealthCondition(status);

  if (condition === 'partial' && !isPartialAccessDismissed(status)) {
    return (
      <HealthNotice condition={condition}>
        <OpenSettingsButton />
        <Button
          variant="surface"
          label={t('actions.keepPartial')}
          onPress={() => void healthSync.dismissPartialAccess().catch(showError)}
        />
      </HealthNotice>
    );
  }
  if (condition === 'denied' || condition === 'noData' || condition === 'updateRequired') {
    return (
      <HealthNotice condition={condition}>
        {condition === 'updateRequired' ? <InstallButton /> : <OpenSettingsButton />}
        <Button
          variant="surface"
          label={t('actions.skip')}
          onPress={() => void healthSync.disconnect().catch(showError)}
        />
      </HealthNotice>
    );
  }
  return null;
}
