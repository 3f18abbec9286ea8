import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDays, MIN_DATE } from '../../../server/src/domain/dates';
import { RowCard } from '../../components/Card';
import { PeriodPager } from '../../components/PeriodPager';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useDayPlan } from '../../hooks/records/useDoses';
import { useIsRepairPending } from '../../hooks/session/useSyncStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/stack';
import { RepairBanner } from '../sync/RepairBanner';
import { DayHeading } from './DayHeading';
import { DayPlanView } from './DayPlanView';

export function DayDosesScreen({ route, navigation }: ScreenProps<'DayDoses'>): ReactElement {
  const { t } = useTranslation('medication');
  const { profile, date } = route.params;
  const { formatDate, formatDay } = useFormatter();
  const today = useToday();
  const plan = useDayPlan(profile.id, date);
  const isRepairPending = useIsRepairPending();
  const moveDate = (dayCount: number): void =>
    navigation.setParams({ date: addDays(date, dayCount) });
  return (
    <Screen title={t('day.title')} profileName={profile.name}>
      {isRepairPending && <RepairBanner />}
      <RowCard>
        <View className="pt-2">
          <PeriodPager
            title={formatDate(date, 'dayWithWeekday')}
            previous={{
              label: t('day.previous'),
              isDisabled: date <= MIN_DATE,
              onPress: () => moveDate(-1),
            }}
            next={{ label: t('day.next'), isDisabled: date >= today, onPress: () => moveDate(1) }}
          />
        </View>
      </RowCard>
      {plan.data ? (
        <RowCard>
          <DayHeading title={t('day.heading', { day: formatDay(date) })} plan={plan.data} />
          <DayPlanView
            key={`${profile.id}/${date}`}
            profile={profile}
            plan={plan.data}
            isCompact={false}
          />
        </RowCard>
      ) : (
        <QueryFallback queries={[plan]} />
      )}
    </Screen>
  );
}
