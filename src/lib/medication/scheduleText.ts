import type { TFunction } from 'i18next';

import type { Schedule } from '../../../server/src/domain/records';
import { formatTime } from '../../i18n/formatter';

/** ISO weekdays, Sunday first as on the calendar. */
export const WEEKDAYS = [7, 1, 2, 3, 4, 5, 6] as const;

export interface ScheduleText {
  /** Such as "Once a day at 8:00", "Every Mon, Thu at 8:00" or "As needed". */
  describeFrequency(schedule: Schedule): string;
  /** The dose text, if there is one, and the frequency. */
  describeSchedule(schedule: Schedule): string;
}

export function createScheduleText(t: TFunction<'medication'>): ScheduleText {
  function describeFrequency({ times, weekdays }: Schedule): string {
    if (times.length === 0) return t('schedule.asNeeded');
    const timesText = times.map(formatTime).join(t('schedule.listSeparator'));
    if (weekdays === null) return t('schedule.daily', { count: times.length, times: timesText });
    const weekdaysText = WEEKDAYS.filter((weekday) => weekdays.includes(weekday))
      .map((weekday) => t(`weekdays.${weekday}`))
      .join(t('schedule.weekdaySeparator'));
    return t('schedule.weekly', { weekdays: weekdaysText, times: timesText });
  }

  function describeSchedule(schedule: Schedule): string {
    return [schedule.doseText, describeFrequency(schedule)].filter(Boolean).join(t('separator'));
  }

  return { describeFrequency, describeSchedule };
}
