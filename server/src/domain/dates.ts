import type { LocalDate, LocalTime, Timestamp } from './records.ts';

export const MIN_DATE: LocalDate = '1900-01-01';
export const MAX_DATE: LocalDate = '9999-12-31';
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

const DAY_MS = 86_400_000;
const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const TIMESTAMP_PATTERN =
  /^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

function toUtcMidnight(date: LocalDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

function fromUtcMidnight(epochMs: number): LocalDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function countDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month) - Date.UTC(year, month - 1)) / DAY_MS;
}

/** True for an existing calendar date from `MIN_DATE` on. */
export function isLocalDate(text: string): boolean {
  if (!DATE_PATTERN.test(text) || text < MIN_DATE) return false;
  // Date.parse would accept February 30 and roll it over.
  const dayCount = countDaysInMonth(Number(text.slice(0, 4)), Number(text.slice(5, 7)));
  return Number(text.slice(8)) <= dayCount;
}

export function isLocalTime(text: string): boolean {
  return TIME_PATTERN.test(text);
}

export function isTimestamp(text: string): boolean {
  return TIMESTAMP_PATTERN.test(text) && isLocalDate(getLocalDate(text));
}

/** The date as written, independent of the time zone of the running process. */
export function getLocalDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10);
}

/** The time of day as written, independent of the time zone of the running process. */
export function getLocalTime(timestamp: Timestamp): LocalTime {
  return timestamp.slice(11, 16);
}

/** Formats `instant` to the second, with the UTC offset of the running process. */
export function formatTimestamp(instant: Date): Timestamp {
  const offsetMinutes = -Math.round(instant.getTimezoneOffset());
  const wallClock = new Date(instant.getTime() + offsetMinutes * 60_000).toISOString().slice(0, 19);
  const sign = offsetMinutes < 0 ? '-' : '+';
  const hours = padTwoDigits(Math.floor(Math.abs(offsetMinutes) / 60));
  const minutes = padTwoDigits(Math.abs(offsetMinutes) % 60);
  return `${wallClock}${sign}${hours}:${minutes}`;
}

/** The date of `instant` in the time zone of the running process. */
export function formatLocalDate(instant: Date): LocalDate {
  return getLocalDate(formatTimestamp(instant));
}

/** The time of day of `instant` in the time zone of the running process. */
export function formatLocalTime(instant: Date): LocalTime {
  return getLocalTime(formatTimestamp(instant));
}

/** The instant at which the clock of the running process shows `date` and `time`. */
export function createInstant(date: LocalDate, time: LocalTime): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hour, minute);
}

export function compareTimestamps(left: Timestamp, right: Timestamp): number {
  return Date.parse(left) - Date.parse(right);
}

export function isInFuture(timestamp: Timestamp, nowMs: number): boolean {
  return Date.parse(timestamp) > nowMs + MAX_CLOCK_SKEW_MS;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromUtcMidnight(toUtcMidnight(date) + dayCount * DAY_MS);
}

/** The number of days from `from` to `to`: 0 for the same date, negative if `to` is earlier. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (toUtcMidnight(to) - toUtcMidnight(from)) / DAY_MS;
}

/** Every date from `from` to `to`, both inclusive. */
export function listDates(from: LocalDate, to: LocalDate): LocalDate[] {
  const length = Math.max(0, countDaysBetween(from, to) + 1);
  return Array.from({ length }, (_, index) => addDays(from, index));
}

/** 1 (Monday) to 7 (Sunday). */
export function getIsoWeekday(date: LocalDate): number {
  return new Date(toUtcMidnight(date)).getUTCDay() || 7;
}

export function calculateAge(birthDate: LocalDate, today: LocalDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}
