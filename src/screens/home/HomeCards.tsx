import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Profile } from '../../../server/src/domain/records';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { HealthAccessBanner } from '../health/HealthAccessBanner';
import { HealthSyncChip } from '../health/HealthSyncChip';
import { TodayMealsCard } from '../meals/TodayMealsCard';
import { TodayDosesCard } from '../medication/TodayDosesCard';
import { ActivityCard } from './ActivityCard';
import { BloodPressureCard } from './BloodPressureCard';
import { StepsPrompt } from './StepsPrompt';

export const HomeCards = memo(function HomeCards({ profile }: { profile: Profile }): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatter();
  return (
    <View className="gap-gap">
      <View className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-gap gap-y-1">
        <Text role="heading" variant="title" className="pl-1">
          {formatDate(today, 'dayWithWeekday')}
        </Text>
        {profile.isSelf && <HealthSyncChip />}
      </View>
      {profile.isSelf && <HealthAccessBanner />}
      <ActivityCard profile={profile} />
      <StepsPrompt profile={profile} position="top" />
      <TodayDosesCard profile={profile} />
      <BloodPressureCard profile={profile} />
      <TodayMealsCard profile={profile} />
      <StepsPrompt profile={profile} position="bottom" />
    </View>
  );
});
