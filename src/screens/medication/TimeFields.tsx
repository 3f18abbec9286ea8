import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { createInstant, formatLocalTime } from '../../../server/src/domain/dates';
import { MAX_TIME_COUNT } from '../../../server/src/domain/medications';
import type { LocalTime } from '../../../server/src/domain/records';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { TimeRow } from '../../components/DateTimeRows';
import { Icon } from '../../components/Icon';
import { PickerDialog } from '../../components/PickerDialog';
import { Text } from '../../components/Text';
import { FieldError, FieldLabel } from '../../components/TextField';
import { useToday } from '../../hooks/useToday';
import { DAY_PERIODS, getDayPeriod, type DayPeriod } from '../../lib/medication/doseTiming';
import { useTheme } from '../../themes/ThemeProvider';

const PRESETS = {
  morning: { time: '08:00', icon: Sunrise },
  noon: { time: '12:00', icon: Sun },
  evening: { time: '19:00', icon: Sunset },
  bedtime: { time: '22:00', icon: Moon },
};
const INITIAL_PICKER_TIME = '15:00';

interface TimeFieldsProps {
  times: LocalTime[];
  error: string | undefined;
  onChange(times: LocalTime[]): void;
}

interface PresetTileProps {
  period: DayPeriod;
  isSelected: boolean;
  onPress(): void;
}

function PresetTile({ period, isSelected, onPress }: PresetTileProps): ReactElement {
  const { t } = useTranslation('medication');
  const { isStacked } = useTheme();
  const color = isSelected ? 'onAccent' : 'text';
  const layout = isStacked ? 'flex-row gap-2' : 'flex-1 gap-1';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      className={`items-center justify-center rounded-control py-2.5 active:opacity-70 ${layout} ${isSelected ? 'bg-accent' : 'bg-background'}`}
    >
      <Icon icon={PRESETS[period].icon} color={color} size={26} />
      <Text variant="caption" weight="medium" color={color} className="text-center">
        {t(`periods.${period}`)}
      </Text>
    </Pressable>
  );
}

export function TimeFields({ times, error, onChange }: TimeFieldsProps): ReactElement {
  const { t } = useTranslation('medication');
  const { isStacked } = useTheme();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const setTimes = (newTimes: LocalTime[]): void => onChange([...newTimes].sort());
  const hasPeriod = (period: DayPeriod): boolean => times.map(getDayPeriod).includes(period);
  const listOtherTimes = (index: number): LocalTime[] =>
    times.filter((_, otherIndex) => otherIndex !== index);

  function togglePeriod(period: DayPeriod): void {
    Keyboard.dismiss();
    if (hasPeriod(period)) setTimes(times.filter((time) => getDayPeriod(time) !== period));
    else setTimes([...times, PRESETS[period].time]);
  }

  return (
    <View className="gap-2">
      <FieldLabel label={t('form.times')} />
      <View className={`gap-2 ${isStacked ? '' : 'flex-row'}`}>
        {DAY_PERIODS.map((period) => (
          <PresetTile
            key={period}
            period={period}
            isSelected={hasPeriod(period)}
            onPress={() => togglePeriod(period)}
          />
        ))}
      </View>
      <View>
        {times.map((time, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <TimeRow
              label={t(`periods.${getDayPeriod(time)}`)}
              value={time}
              onChange={(newTime) => setTimes([...listOtherTimes(index), newTime])}
              onClear={() => setTimes(listOtherTimes(index))}
            />
          </Fragment>
        ))}
      </View>
      <FieldError message={error} />
      {times.length < MAX_TIME_COUNT && (
        <Button
          variant="tinted"
          icon={Plus}
          label={t('form.addTime')}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
        />
      )}
      {isPickerOpen && (
        <PickerDialog
          title={t('form.times')}
          mode="time"
          value={createInstant(today, INITIAL_PICKER_TIME)}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={(value) => {
            setIsPickerOpen(false);
            setTimes([...times, formatLocalTime(value)]);
          }}
        />
      )}
    </View>
  );
}
