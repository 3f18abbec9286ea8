import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CHECK_AWARD_INTERVAL_DAYS, POINTS_BY_REASON } from '../../../server/src/domain/points';
import { POINT_REASONS } from '../../../server/src/domain/records';
import { Badge } from '../../components/Badge';
import { Divider, RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAwards } from '../../hooks/records/usePoints';
import { useToday } from '../../hooks/useToday';
import { REASON_ICONS } from './reasonIcons';

export function RulesCard({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation('points');
  const today = useToday();
  const { data: todayAwards } = useAwards(profileId, { from: today, to: today });
  return (
    <RowCard>
      {POINT_REASONS.map((reason) => (
        <Fragment key={reason}>
          <ListRow
            {...REASON_ICONS[reason]}
            title={t(`rules.titles.${reason}`)}
            subtitle={t(`rules.details.${reason}`, { days: CHECK_AWARD_INTERVAL_DAYS })}
            trailing={
              <Text variant="heading" color="accent">{`+${POINTS_BY_REASON[reason]}`}</Text>
            }
          >
            {todayAwards?.some((award) => award.reason === reason) && (
              <Badge tone="success" icon={Check} label={t('rules.earnedToday')} />
            )}
          </ListRow>
          <Divider />
        </Fragment>
      ))}
      <Text variant="caption" color="muted" className="py-2.5">
        {t('rules.note')}
      </Text>
    </RowCard>
  );
}
