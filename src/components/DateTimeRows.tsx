import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import {
  createInstant,
  formatLocalDate,
  formatLocalTime,
  MIN_DATE,
} from '../../server/src/domain/dates';
import type { LocalDate, LocalTime } from '../../server/src/domain/records';
import { useFormatter } from '../hooks/useFormatter';
import { useToday } from '../hooks/useToday';
import { IconButton } from './Button';
import { Icon, type IconComponent } from './Icon';
import { PickerDialog, type PickerDialogProps } from './PickerDialog';
import { Text } from './Text';
import { FieldError } from './TextField';

interface PickerRowProps {
  icon: IconComponent;
  label: string;
  valueText: string;
  error?: string;
  picker: Omit<PickerDialogProps, 'title' | 'onDismiss'>;
  onClear?(): void;
}

function PickerRow({
  icon,
  label,
  valueText,
  error,
  picker,
  onClear,
}: PickerRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className={error ? 'pb-2' : ''}>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={`${label}: ${valueText}`}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
          className="min-h-14 flex-1 flex-row items-center gap-gap py-2 active:opacity-60"
        >
          <Icon icon={icon} color="muted" />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
            <Text>{label}</Text>
            <Text weight="medium" color="accent">
              {valueText}
            </Text>
          </View>
          {!onClear && <Icon icon={ChevronRight} color="muted" />}
        </Pressable>
        {onClear && (
          <IconButton
            icon={X}
            variant="plain"
            label={`${label}: ${t('actions.clear')}`}
            onPress={onClear}
          />
        )}
      </View>
      <FieldError message={error} />
      {isOpen && (
        <PickerDialog
          {...picker}
          title={label}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(value) => {
            setIsOpen(false);
            picker.onConfirm(value);
          }}
        />
      )}
    </View>
  );
}

interface DateRowProps {
  label: string;
  value: LocalDate | null;
  onChange(date: LocalDate): void;
  /** Makes the date optional. */
  onClear?(): void;
  /** Shown when `value` is `null`. */
  emptyText?: string;
  /** Where the picker opens when `value` is `null`; today by default. */
  initialDate?: LocalDate;
  maximumDate?: LocalDate;
  prefersWheels?: boolean;
  error?: string;
}

export function DateRow({ label, value, maximumDate, ...props }: DateRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const today = useToday();
  return (
    <PickerRow
      icon={CalendarDays}
      label={label}
      valueText={value ? formatDay(value) : (props.emptyText ?? t('notSet'))}
      error={props.error}
      onClear={value ? props.onClear : undefined}
      picker={{
        mode: 'date',
        value: createInstant(value ?? props.initialDate ?? today, '12:00'),
        minimumDate: createInstant(MIN_DATE, '00:00'),
        maximumDate: maximumDate ? createInstant(maximumDate, '23:59') : undefined,
        prefersWheels: props.prefersWheels,
        onConfirm: (date) => props.onChange(formatLocalDate(date)),
      }}
    />
  );
}

interface TimeRowProps {
  label: string;
  value: LocalTime;
  onChange(time: LocalTime): void;
  onClear?(): void;
  error?: string;
}

export function TimeRow({ label, value, onChange, onClear, error }: TimeRowProps): ReactElement {
  const { formatTime } = useFormatter();
  const today = useToday();
  return (
    <PickerRow
      icon={Clock}
      label={label}
      valueText={formatTime(value)}
      error={error}
      onClear={onClear}
      picker={{
        mode: 'time',
        value: createInstant(today, value),
        onConfirm: (date) => onChange(formatLocalTime(date)),
      }}
    />
  );
}
