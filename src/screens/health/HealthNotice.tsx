import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useHealthSyncStatus } from '../../hooks/records/useHealthSync';
import { useServices } from '../../hooks/useServices';
import type { HealthCondition } from '../../lib/health/status';
import { useTheme } from '../../themes/ThemeProvider';
import { useVitalText } from '../vitals/useVitalText';
import { HEALTH_DISPLAY_ORDER } from './displayOrder';
import { GrantSteps } from './GrantSteps';
import { useHealthStoreName } from './useHealthLabels';

interface HealthNoticeProps {
  condition: Exclude<HealthCondition, 'connected' | 'disconnected'>;
  /** Buttons. */
  children?: ReactNode;
}

/** Says what prevents the import and how to resolve it. */
export function HealthNotice({ condition, children }: HealthNoticeProps): ReactElement {
  const { t } = useTranslation('health');
  const { isStacked } = useTheme();
  const { kind } = useServices().healthStore;
  const { getName } = useVitalText();
  const storeName = useHealthStoreName();
  const { outcomes } = useHealthSyncStatus();
  const types = HEALTH_DISPLAY_ORDER.filter((type) => outcomes[type] === 'unreadable')
    .map((type) => getName(type))
    .join(t('listSeparator'));
  const detail =
    condition === 'noData'
      ? t(`banner.noDataDetail.${kind}`)
      : t(`banner.${condition}Detail`, { types });
  // Apple Health reports a denial as an absence of data.
  const mayBeDenied = condition === 'denied' || (condition === 'noData' && kind === 'appleHealth');
  return (
    <View role="alert" className="gap-gap rounded-card bg-warningTint p-4">
      <View className="flex-row items-center gap-gap">
        {!isStacked && <Icon icon={CircleAlert} color="warning" size={26} />}
        <Text weight="bold" color="warning" className="flex-1">
          {t(`banner.${condition}`, { store: storeName })}
        </Text>
      </View>
      <Text>{detail}</Text>
      {mayBeDenied && <GrantSteps />}
      {children}
    </View>
  );
}
