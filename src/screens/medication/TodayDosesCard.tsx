import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Profile } from '../../../server/src/domain/records';
import { RowCard } from '../../components/Card';
import { QueryFallback } from '../../components/QueryFallback';
import { TapGuard } from '../../components/TapGuard';
import { useDayPlan } from '../../hooks/records/useDoses';
import { useMedications } from '../../hooks/records/useMedications';
import { useToday } from '../../hooks/useToday';
import { useTabProfile } from '../shell/TabProfileProvider';
import { DayHeading } from './DayHeading';
import { DayPlanView } from './DayPlanView';
import { NoMedication } from './NoMedication';

/** A profile switch puts another person's dose buttons under the finger. */
function ProfileTapGuard({ children }: { children: ReactNode }): ReactElement {
  return <TapGuard layoutKey={useTabProfile().id}>{children}</TapGuard>;
}

export function TodayDosesCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('medication');
  const today = useToday();
  const medications = useMedications(profile.id);
  const plan = useDayPlan(profile.id, today);
  const [cardTop, setCardTop] = useState(0);

  if (!medications.data || !plan.data) return <QueryFallback queries={[medications, plan]} />;
  if (medications.data.length === 0) {
    return <NoMedication profile={profile} message={t('empty.message')} buttonVariant="tinted" />;
  }
  return (
    <View onLayout={(event) => setCardTop(event.nativeEvent.layout.y)}>
      <RowCard>
        <DayHeading title={t('today.title')} plan={plan.data} />
        <ProfileTapGuard>
          <DayPlanView key={today} profile={profile} plan={plan.data} cardTop={cardTop} isCompact />
        </ProfileTapGuard>
      </RowCard>
    </View>
  );
}
