import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { addDays } from '../../../server/src/domain/dates';
import { countDoses } from '../../../server/src/domain/doses';
import type { Profile } from '../../../server/src/domain/records';
import { Icon } from '../../components/Icon';
import { PopIn } from '../../components/PopIn';
import { Text } from '../../components/Text';
import { listPlanDoses, type DayPlan } from '../../lib/medication/dayPlan';

const NOTICE_CLASS_NAME =
  'my-1.5 min-h-touch flex-row items-center gap-gap rounded-control px-3 py-2.5';

interface YesterdayNoticeProps {
  profile: Profile;
  plan: DayPlan;
}

export function YesterdayNotice({ profile, plan }: YesterdayNoticeProps): ReactElement | null {
  const { t } = useTranslation('medication');
  const navigation = useNavigation();
  if (plan.previousPendingCount === 0) return null;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('DayDoses', { profile, date: addDays(plan.date, -1) })}
      className={`${NOTICE_CLASS_NAME} bg-warningTint active:opacity-70`}
    >
      <Icon icon={History} color="warning" />
      <Text weight="medium" color="warning" className="flex-1">
        {t('today.yesterday', { count: plan.previousPendingCount })}
      </Text>
      <Icon icon={ChevronRight} color="warning" size={20} />
    </Pressable>
  );
}

export function FinishedDayNotice({ plan }: { plan: DayPlan }): ReactElement | null {
  const { t } = useTranslation('medication');
  const { scheduled, pending, taken } = countDoses(listPlanDoses(plan));
  if (scheduled === 0 || pending > 0) return null;
  const isAllTaken = taken === scheduled;
  const color = isAllTaken ? 'success' : 'muted';
  return (
    <View className={`${NOTICE_CLASS_NAME} ${isAllTaken ? 'bg-successTint' : 'bg-background'}`}>
      <PopIn>
        <Icon icon={isAllTaken ? CircleCheckBig : ListChecks} color={color} size={30} />
      </PopIn>
      <Text weight="medium" color={color} className="flex-1">
        {t(isAllTaken ? 'today.allTaken' : 'today.allRecorded')}
      </Text>
    </View>
  );
}
