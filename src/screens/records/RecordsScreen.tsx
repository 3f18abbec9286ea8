import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDays } from '../../../server/src/domain/dates';
import { IconButton } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useToday } from '../../hooks/useToday';
import type { TabParams } from '../../navigation/stack';
import { MealList } from '../meals/MealList';
import { MedicationList } from '../medication/MedicationList';
import { useTabProfile } from '../shell/TabProfileProvider';
import { TabScreen } from '../shell/TabScreen';
import { VitalList } from '../vitals/VitalList';

const SEGMENT_NAMES = ['vitals', 'medication', 'meals'] as const;

export function RecordsScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParams, 'Records'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useTabProfile();
  const today = useToday();
  const { segment = 'vitals', mealDaysAgo = 0 } = route.params ?? {};

  function openForm(): void {
    if (segment === 'vitals') navigation.navigate('VitalForm', { profile });
    else if (segment === 'medication') navigation.navigate('MedicationForm', { profile });
    else navigation.navigate('MealForm', { profile, date: addDays(today, -mealDaysAgo) });
  }

  return (
    <TabScreen>
      <View className="flex-row items-center gap-gap px-screen pb-gap">
        <SegmentedControl
          className="flex-1"
          label={t('recordSegmentsLabel')}
          options={SEGMENT_NAMES.map((value) => ({ value, label: t(`recordSegments.${value}`) }))}
          value={segment}
          onChange={(value) => tabNavigation.setParams({ segment: value, mealDaysAgo: 0 })}
        />
        <IconButton
          icon={Plus}
          variant="primary"
          label={t(`addRecord.${segment}`)}
          onPress={openForm}
        />
      </View>
      {segment === 'vitals' && <VitalList key={profile.id} profile={profile} />}
      {segment === 'medication' && <MedicationList key={profile.id} profile={profile} />}
      {segment === 'meals' && (
        <MealList
          key={profile.id}
          profile={profile}
          daysAgo={mealDaysAgo}
          onDaysAgoChange={(daysAgo) => tabNavigation.setParams({ mealDaysAgo: daysAgo })}
        />
      )}
    </TabScreen>
  );
}
