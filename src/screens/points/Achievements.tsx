import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EqualColumns } from '../../components/AdaptiveRow';
import { Card } from '../../components/Card';
import { QueryFallback } from '../../components/QueryFallback';
import { StatisticTile } from '../../components/StatisticTile';
import { Text } from '../../components/Text';
import { useVitalDays } from '../../hooks/records/useVitalDays';
import { useToday } from '../../hooks/useToday';
import { formatNumber } from '../../i18n/formatter';
import { getMonthStart } from '../../lib/periods';
import type { Streaks } from '../../lib/points/streaks';
import { sumDayValues } from '../../lib/vitals/statistics';
import { VITAL_ICONS } from '../vitals/vitalIcons';
import { MilestoneCard } from './MilestoneCard';

interface AchievementsProps {
  profileId: string;
  total: number;
  streaks: Streaks;
}

export function Achievements({ profileId, total, streaks }: AchievementsProps): ReactElement {
  const { t } = useTranslation(['points', 'vitals']);
  const today = useToday();
  const thisMonth = { from: getMonthStart(today), to: today };
  const stepDays = useVitalDays(profileId, 'steps', thisMonth);
  const measuredDays = useVitalDays(profileId, 'bpSys_bpDia', thisMonth);
  if (!stepDays.data || !measuredDays.data)
    return <QueryFallback queries={[stepDays, measuredDays]} />;

  const formatDayCount = (count: number): { value: string; unit: string } => ({
    value: formatNumber(count),
    unit: t('achievements.dayUnit', { count }),
  });
  return (
    <>
      <Card className="gap-gap">
        <Text role="heading" variant="heading">
          {t('achievements.thisMonth')}
        </Text>
        <EqualColumns>
          <StatisticTile
            icon={VITAL_ICONS.steps.icon}
            label={t('achievements.steps')}
            value={formatNumber(sumDayValues(stepDays.data))}
            unit={t('vitals:units.steps')}
          />
          <StatisticTile
            icon={VITAL_ICONS.bpSys_bpDia.icon}
            label={t('achievements.measuredDays')}
            {...formatDayCount(measuredDays.data.length)}
          />
        </EqualColumns>
        <Text role="heading" variant="heading" className="pt-1">
          {t('achievements.streaks')}
        </Text>
        <EqualColumns>
          <StatisticTile
            icon={Flame}
            label={t('achievements.currentStreak')}
            {...formatDayCount(streaks.current)}
          />
          <StatisticTile
            icon={Trophy}
            label={t('achievements.bestStreak')}
            {...formatDayCount(streaks.best)}
          />
        </EqualColumns>
      </Card>
      <MilestoneCard kind="points" bestValue={total} currentValue={total} />
      <MilestoneCard kind="streak" bestValue={streaks.best} currentValue={streaks.current} />
    </>
  );
}
