import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { useHealthSyncStatus } from '../../hooks/useHealthSync';
import { useServices } from '../../hooks/useServices';
import { listTypesWithOutcome, type HealthCondition } from '../../lib/health/status';
import { useVitalText } from '../vitals/useVitalText';
import { GrantSteps } from './GrantSteps';
import { useStoreName } from './useHealthLabels';

interface HealthNoticeProps {
  condition: Exclude<HealthCondition, 'connected' | 'disconnected'>;
  /** Buttons. */
  children?: ReactNode;
}

/** Says what prevents the import and how to resolve it. */
export function HealthNotice({ condition, children }: HealthNoticeProps): ReactElement {
  const { t } = useTranslation('health');
  const { kind } = useServices().healthStore;
  const { getName } = useVitalText();
  const store = useStoreName();
  const types = listTypesWithOutcome(useHealthSyncStatus(), 'unreadable')
    .map((type) => getName(type))
    .join(t('listSeparator'));
  const detail =
    condition === 'noData'
      ? t(`banner.noDataDetail.${kind}`)
      : t(`banner.${condition}Detail`, { types });
  // Apple Health reports a denial as an absence of data.
  const mayBeDenied = condition === 'denied' || (condition === 'noData' && kind === 'appleHealth');
  return (
    <Banner icon={CircleAlert} message={t(`banner.${condition}`, { store })}>
      <Text>{detail}</Text>
      {mayBeDenied && <GrantSteps />}
      {children}
    </Banner>
  );
}
