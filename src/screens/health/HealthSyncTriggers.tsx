import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/Toast';
import { useHealthSync } from '../../hooks/records/useHealthSync';
import { useActiveProfile } from '../../hooks/records/useProfiles';
import { useServices } from '../../hooks/useServices';

/** Imports at launch and on resume, and announces the points that an import earns. */
export function HealthSyncTriggers(): null {
  const { t } = useTranslation('health');
  const { lifecycle, haptics } = useServices();
  const { isSelf } = useActiveProfile();
  const healthSync = useHealthSync();
  const message = t('imported');

  useEffect(() => {
    void healthSync.syncIfDue();
    return lifecycle.subscribeToForeground(() => void healthSync.syncIfDue());
  }, [healthSync, lifecycle]);

  useEffect(() => {
    // Over a family member's screen, the points would look like theirs.
    if (!isSelf) return undefined;
    return healthSync.subscribeToPoints((earnedPoints) => {
      haptics.playFeedback('success');
      showToast({ message, earnedPoints });
    });
  }, [healthSync, haptics, isSelf, message]);

  return null;
}
