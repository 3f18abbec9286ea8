import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDays } from '../../../server/src/domain/dates';
import type { LocalDate, Profile } from '../../../server/src/domain/records';
import { Card, Divider } from '../../components/Card';
import { PeriodPager } from '../../components/PeriodPager';
import { QueryFallback } from '../../components/QueryFallback';
import { Text } from '../../components/Text';
import { useDoses } from '../../hooks/records/useDoses';
import { useFormatter } from '../../hooks/useFormatter';
import { calculateAdherence } from '../../lib/medication/adherence';
import { getMonthStart } from '../../lib/periods';
import { AdherenceMark } from './AdherenceMark';
import { CalendarMonth } from './CalendarMonth';
import { MonthAdherence } from './MonthAdherence';
import { useNow } from './useNow';

function CalendarLegend(): ReactElement {
  const { t } = useTranslation('medication');
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {(['all', 'partial', 'none'] as const).map((adherence) => (
        <View key={adherence} className="max-w-full flex-row items-center gap-1.5">
          <AdherenceMark adherence={adherence} size={16} />
          <Text variant="caption" color="muted" className="shrink">
            {t(`calendar.marks.${adherence}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function HistoryCalendar({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('medication');
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const now = useNow();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const from = getMonthStart(selectedDate ?? now.date);
  const range = { from, to: addDays(getMonthStart(from, 1), -1) };
  const doses = useDoses(profile.id, range);

  if (doses.isError) return <QueryFallback queries={[doses]} />;
  return (
    <Card className="gap-2">
      <PeriodPager
        title={formatDate(range.from, 'month')}
        previous={{
          label: t('calendar.previous'),
          onPress: () => setSelectedDate(addDays(range.from, -1)),
        }}
        next={{
          label: t('calendar.next'),
          isDisabled: range.to >= now.date,
          onPress: () => setSelectedDate(addDays(range.to, 1)),
        }}
      />
      <CalendarMonth
        firstDate={range.from}
        today={now.date}
        doses={doses.data ?? []}
        onDayPress={(date) => navigation.navigate('DayDoses', { profile, date })}
      />
      <CalendarLegend />
      <Text variant="caption" color="muted" className="pb-1">
        {t('calendar.hint')}
      </Text>
      <Divider />
      <View className="min-h-20 justify-center pt-1">
        {doses.data && <MonthAdherence adherence={calculateAdherence(doses.data, now)} />}
      </View>
    </Card>
  );
}
