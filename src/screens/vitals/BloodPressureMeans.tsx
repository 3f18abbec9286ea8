import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EqualColumns } from '../../components/AdaptiveRow';
import { QueryFallback } from '../../components/QueryFallback';
import { StatisticTile } from '../../components/StatisticTile';
import { useVitals } from '../../hooks/records/useVitals';
import type { DateRange } from '../../lib/storage/types';
import { calculateBloodPressureMeans } from '../../lib/vitals/bloodPressure';

const DAY_PERIODS = [
  { period: 'morning', icon: Sunrise },
  { period: 'evening', icon: Moon },
] as const;

interface BloodPressureMeansProps {
  profileId: string;
  range: DateRange;
}

export function BloodPressureMeans({ profileId, range }: BloodPressureMeansProps): ReactElement {
  const { t } = useTranslation('vitals');
  const query = useVitals(profileId, 'bpSys_bpDia', range);
  if (!query.data) return <QueryFallback queries={[query]} />;

  const means = calculateBloodPressureMeans(query.data);
  return (
    <EqualColumns>
      {DAY_PERIODS.map(({ period, icon }) => {
        const mean = means[period];
        return (
          <StatisticTile
            key={period}
            icon={icon}
            label={t(`detail.${period}`)}
            value={mean ? `${mean.systolic}/${mean.diastolic}` : '–'}
            unit={mean ? t('units.bpSys_bpDia') : ''}
            detail={mean ? t('detail.readingCount', { count: mean.count }) : t('detail.noReadings')}
          />
        );
      })}
    </EqualColumns>
  );
}
