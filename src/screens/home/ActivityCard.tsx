import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../../server/src/domain/records';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { useIsImportingSteps } from '../../hooks/records/useHealthSync';
import { useAwards, usePointTotal } from '../../hooks/records/usePoints';
import { useVitalDays } from '../../hooks/records/useVitalDays';
import { useToday } from '../../hooks/useToday';
import { formatNumber } from '../../i18n/formatter';
import { getPeriodRange } from '../../lib/periods';
import { sumPoints } from '../../lib/points/awardDays';
import { StepsSummary } from './StepsSummary';

export function ActivityCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const today = useToday();
  const isImportingSteps = useIsImportingSteps() && profile.isSelf;
  const stepDays = useVitalDays(profile.id, 'steps', getPeriodRange('week', today));
  const todayAwards = useAwards(profile.id, { from: today, to: today });
  const pointTotal = usePointTotal(profile.id);
  if (!stepDays.data || !todayAwards.data || pointTotal.data === undefined) {
    return <QueryFallback queries={[stepDays, todayAwards, pointTotal]} />;
  }

  const todayPoints = sumPoints(todayAwards.data);
  const totalPoints = pointTotal.data;
  const openPoints = (): void => navigation.navigate('Points', { profile });

  if (stepDays.data.length === 0) {
    return (
      <RowCard>
        <ListRow
          icon={Award}
          title={t('activity.points', { today: todayPoints, total: formatNumber(totalPoints) })}
          subtitle={t(totalPoints === 0 ? 'activity.firstHint' : 'activity.historyHint')}
          onPress={openPoints}
        />
      </RowCard>
    );
  }

  return (
    <Card className="gap-3">
      <StepsSummary
        steps={stepDays.data.find((day) => day.date === today)?.value1 ?? 0}
        todayPoints={todayPoints}
        totalPoints={totalPoints}
        onPress={openPoints}
      />
      {!isImportingSteps && (
        <Button
          variant="tinted"
          icon={Footprints}
          label={t('activity.enterSteps')}
          onPress={() => navigation.navigate('VitalForm', { profile, type: 'steps' })}
        />
      )}
    </Card>
  );
}
