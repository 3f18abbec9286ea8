import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Divider, RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import type { HealthSyncStatus, TypeOutcome } from '../../lib/health/status';
import type { Tone } from '../../themes/tones';
import { useVitalText } from '../vitals/useVitalText';
import { VITAL_ICONS } from '../vitals/vitalIcons';
import { HEALTH_DISPLAY_ORDER } from './displayOrder';

const OUTCOME_TONES: Record<TypeOutcome, Tone> = {
  imported: 'success',
  empty: 'neutral',
  unreadable: 'warning',
  failed: 'danger',
};

function OutcomeBadge({ outcome }: { outcome: TypeOutcome }): ReactElement {
  const { t } = useTranslation('health');
  return (
    <Badge
      tone={OUTCOME_TONES[outcome]}
      icon={outcome === 'imported' ? Check : undefined}
      label={t(`settings.outcomes.${outcome}`)}
    />
  );
}

export function TypeOutcomeList({ outcomes }: Pick<HealthSyncStatus, 'outcomes'>): ReactElement {
  const { t } = useTranslation('health');
  const { getName } = useVitalText();
  const { kind } = useServices().healthStore;
  return (
    <>
      <Text role="heading" variant="heading" className="px-1 pt-2">
        {t('settings.typesHeading')}
      </Text>
      <RowCard>
        {HEALTH_DISPLAY_ORDER.map((type, index) => (
          <Fragment key={type}>
            {index > 0 && <Divider />}
            <ListRow
              title={getName(type)}
              {...VITAL_ICONS[type]}
              trailing={outcomes[type] && <OutcomeBadge outcome={outcomes[type]} />}
            />
          </Fragment>
        ))}
      </RowCard>
      {kind === 'appleHealth' && Object.values(outcomes).includes('empty') && (
        <Text variant="caption" color="muted" className="px-1">
          {t('settings.emptyHint')}
        </Text>
      )}
    </>
  );
}
