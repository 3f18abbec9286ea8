import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { Text } from '../../components/Text';
import { FieldError, FieldLabel } from '../../components/TextField';
import type { Form } from '../../hooks/forms/useForm';
import { WEEKDAYS } from '../../lib/medication/scheduleText';
import { useTheme } from '../../themes/ThemeProvider';
import { FREQUENCIES, type MedicationValues } from './medicationSchema';
import { TimeFields } from './TimeFields';

function WeekdayFields({ form }: { form: Form<MedicationValues> }): ReactElement {
  const { t } = useTranslation('medication');
  const { isStacked } = useTheme();
  const { weekdays } = form.values;
  const toggleWeekday = (weekday: number): void =>
    form.setValue(
      'weekdays',
      weekdays.includes(weekday)
        ? weekdays.filter((other) => other !== weekday)
        : [...weekdays, weekday],
    );
  return (
    <View className="gap-2">
      <FieldLabel label={t('form.weekdays')} />
      <View className="-m-1 flex-row flex-wrap">
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} className={`p-1 ${isStacked ? 'w-1/2' : 'w-1/4'}`}>
            <Chip
              role="checkbox"
              isOnCard
              label={t(`weekdays.${weekday}`)}
              isSelected={weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          </View>
        ))}
      </View>
      <FieldError message={form.getError('weekdays')} />
    </View>
  );
}

interface ScheduleFieldsProps {
  form: Form<MedicationValues>;
  /** The usage text of the chosen prescription. */
  usage: string | null;
}

export function ScheduleFields({ form, usage }: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation('medication');
  const { frequency, times } = form.values;
  return (
    <Card className="gap-4">
      {usage && (
        <Banner icon={ClipboardList} tone="accent" message={t('prescription.usage', { usage })} />
      )}
      <View className="gap-2">
        <FieldLabel label={t('form.frequency')} />
        <ChipGroup
          isOnCard
          label={t('form.frequency')}
          options={FREQUENCIES.map((value) => ({ value, label: t(`form.frequencies.${value}`) }))}
          value={frequency}
          onChange={(value) => form.setValue('frequency', value)}
        />
      </View>
      {frequency === 'weekly' && <WeekdayFields form={form} />}
      {frequency === 'asNeeded' ? (
        <Text color="muted">{t('form.asNeededHint')}</Text>
      ) : (
        <TimeFields
          times={times}
          error={form.getError('times')}
          onChange={(value) => form.setValue('times', value)}
        />
      )}
    </Card>
  );
}
