import { useTranslation } from 'react-i18next';

import { formatLocalTime } from '../../../server/src/domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { getHealthCondition, type HealthSyncStatus } from '../../lib/health/status';

export function useHealthStoreName(): string {
  const { t } = useTranslation('health');
  return t(`storeNames.${useServices().healthStore.kind}`);
}

export function useStatusLabel(status: HealthSyncStatus): string {
  const { t } = useTranslation('health');
  const { formatTime } = useFormatter();
  const { progress, lastSyncedAt } = status;
  const condition = getHealthCondition(status);
  if (progress !== null) return t('status.syncing', { percent: Math.round(progress * 100) });
  if (condition !== 'connected' && condition !== 'partial') return t(`status.${condition}`);
  if (lastSyncedAt === null) return t('status.syncing', { percent: 0 });
  return t('status.synced', { time: formatTime(formatLocalTime(lastSyncedAt)) });
}
