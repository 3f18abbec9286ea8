import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vital } from '../../../server/src/domain/records';
import { Badge } from '../../components/Badge';
import { useServices } from '../../hooks/useServices';
import { SyncBadge } from '../sync/SyncBadge';

/** The source of an imported record, and the mark of a record that is not sent yet. */
export function VitalBadges({ vital }: { vital: Vital }): ReactElement {
  const { t } = useTranslation('vitals');
  const { healthStore } = useServices();
  return (
    <>
      {vital.source === 'healthStore' && (
        <Badge icon={Smartphone} label={t(`source.${healthStore.kind}`)} />
      )}
      <SyncBadge resource="vitals" id={vital.id} />
    </>
  );
}
