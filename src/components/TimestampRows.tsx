import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createInstant,
  formatTimestamp,
  getLocalDate,
  getLocalTime,
} from '../../server/src/domain/dates';
import type { LocalDate, LocalTime, Timestamp } from '../../server/src/domain/records';
import { useToday } from '../hooks/useToday';
import { Divider } from './Card';
import { DateRow, TimeRow } from './DateTimeRows';

interface TimestampRowsProps {
  value: Timestamp;
  onChange(value: Timestamp): void;
  error?: string;
}

/** The date and the time of a past event, as two rows of a `RowCard`. */
export function TimestampRows({ value, onChange, error }: TimestampRowsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const date = getLocalDate(value);
  const time = getLocalTime(value);
  const changeValue = (newDate: LocalDate, newTime: LocalTime): void =>
    onChange(formatTimestamp(createInstant(newDate, newTime)));
  return (
    <>
      <DateRow
        label={t('dates.date')}
        value={date}
        maximumDate={today}
        onChange={(newDate) => changeValue(newDate, time)}
      />
      <Divider />
      <TimeRow
        label={t('dates.time')}
        value={time}
        error={error}
        onChange={(newTime) => changeValue(date, newTime)}
      />
    </>
  );
}
