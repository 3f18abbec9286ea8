import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Profile } from '../../../server/src/domain/records';
import { RowCard } from '../../components/Card';
import { QueryFallback } from '../../components/QueryFallback';
import { Text } from '../../components/Text';
import { useDayPlan } from '../../hooks/useDoses';
import { useMedications } from '../../hooks/useMedications';
import { useToday } from '../../hooks/useToday';
import { DayPlanView } from './DayPlanView';
import { DayProgress } from './DayProgress';
import { NoMedication } from './NoMedication';

export function TodayDosesCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('medication');
  const today = useToday();
  const medications = useMedications(profile.id);
  const plan = useDayPlan(profile.id, today);

  if (!medications.data || !plan.data) return <QueryFallback queries={[medications, plan]} />;
  if (medications.data.length === 0) {
    return <NoMedication profile={profile} message={t('empty.message')} buttonVariant="tinted" />;
  }
  return (
    <RowCard>
      <View className="flex-row flex-wrap items-center justify-between gap-x-gap pt-2">
        <Text role="heading" variant="heading">
          {t('today.title')}
        </Text>
        <DayProgress plan={plan.data} />
      </View>
      <DayPlanView key={today} profile={profile} plan={plan.data} isCompact />
    </RowCard>
  );
}
