import {
  createInstant,
  formatTimestamp,
  getLocalDate,
  getLocalTime,
} from '../../../server/src/domain/dates';
import type { LocalDate, LocalTime, MealType, Timestamp } from '../../../server/src/domain/records';

const TYPICAL_TIMES: Record<MealType, LocalTime> = {
  breakfast: '07:30',
  lunch: '12:00',
  snack: '15:00',
  dinner: '18:30',
};

/** The meal that someone who records at `time` has most likely just eaten. */
export function getMealTypeAt(time: LocalTime): MealType {
  if (time < '04:00' || time >= '22:00') return 'snack';
  if (time < '11:00') return 'breakfast';
  if (time < '14:30') return 'lunch';
  return time < '17:00' ? 'snack' : 'dinner';
}

/** `now` for the current meal and for one that is still ahead; otherwise its typical time. */
export function suggestEatenAt(mealType: MealType, date: LocalDate, now: Timestamp): Timestamp {
  const time = getLocalTime(now);
  const isOver = mealType !== getMealTypeAt(time) && TYPICAL_TIMES[mealType] < time;
  if (date === getLocalDate(now) && !isOver) return now;
  return formatTimestamp(createInstant(date, TYPICAL_TIMES[mealType]));
}
