import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '../../../server/src/domain/records';
import { Badge } from '../../components/Badge';
import { useRecordSyncState } from '../../hooks/session/useSyncStatus';

interface SyncBadgeProps {
  resource: Resource;
  id: string;
  className?: string;
}

/** Marks a record that the server does not have yet. */
export function SyncBadge({ resource, id, className }: SyncBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useRecordSyncState(resource, id);
  if (status === 'synced') return null;
  return status === 'pending' ? (
    <Badge tone="warning" icon={CloudUpload} label={t('sync.pending')} className={className} />
  ) : (
    <Badge tone="danger" icon={TriangleAlert} label={t('sync.rejected')} className={className} />
  );
}
