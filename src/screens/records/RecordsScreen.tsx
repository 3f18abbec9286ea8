import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { TabParams } from '../../navigation/stack';
import { MealList } from '../meals/MealList';
import { MedicationList } from '../medication/MedicationList';
import { useTabProfile } from '../shell/TabProfileProvider';
import { TabScreen } from '../shell/TabScreen';
import { VitalList } from '../vitals/VitalList';

const SEGMENT_NAMES = ['vitals', 'medication', 'meals'] as const;
const SEGMENTS = {
  vitals: { List: VitalList, formRoute: 'VitalForm' },
  medication: { List: MedicationList, formRoute: 'MedicationForm' },
  meals: { List: MealList, formRoute: 'MealForm' },
} as const;

export function RecordsScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParams, 'Records'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useTabProfile();
  const segment = route.params?.segment ?? 'vitals';
  const { List, formRoute } = SEGMENTS[segment];
  return (
    <TabScreen>
      <View className="flex-row items-center gap-gap px-screen pb-gap">
        <SegmentedControl
          className="flex-1"
          label={t('recordSegmentsLabel')}
          options={SEGMENT_NAMES.map((value) => ({ value, label: t(`recordSegments.${value}`) }))}
          value={segment}
          onChange={(value) => tabNavigation.setParams({ segment: value })}
        />
        <IconButton
          icon={Plus}
          variant="primary"
          label={t(`addRecord.${segment}`)}
          onPress={() => navigation.navigate(formRoute, { profile })}
        />
      </View>
      <List key={profile.id} profile={profile} />
    </TabScreen>
  );
}
