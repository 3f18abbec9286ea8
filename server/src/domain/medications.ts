import { validateOptionalText, validateRequiredText, type FieldIssue } from './issues.ts';
import type { Medication, Schedule } from './records.ts';

const MAX_MEDICATION_NAME_LENGTH = 60;
const MAX_DOSE_TEXT_LENGTH = 500;
export const MAX_TIME_COUNT = 12;

/** The rules that hold for the current schedule and for each past one. */
export function validateSchedule({ times, weekdays, doseText }: Schedule): FieldIssue[] {
  const issues = validateOptionalText('doseText', doseText, MAX_DOSE_TEXT_LENGTH);
  if (times.length > MAX_TIME_COUNT) {
    issues.push({ field: 'times', code: 'tooManyTimes', max: MAX_TIME_COUNT });
  } else if (new Set(times).size < times.length) {
    issues.push({ field: 'times', code: 'duplicateTime' });
  }
  if (weekdays?.length === 0) issues.push({ field: 'weekdays', code: 'weekdaysRequired' });
  return issues;
}

export function validateMedication(
  medication: Schedule & Pick<Medication, 'name' | 'asNeeded' | 'startDate' | 'endDate'>,
): FieldIssue[] {
  const { name, times, asNeeded, startDate, endDate } = medication;
  const issues = [
    ...validateRequiredText('name', name, MAX_MEDICATION_NAME_LENGTH),
    ...validateSchedule(medication),
  ];
  if (!asNeeded && times.length === 0) issues.push({ field: 'times', code: 'timesRequired' });
  if (asNeeded && times.length > 0) issues.push({ field: 'times', code: 'invalid' });
  if (endDate !== null && endDate < startDate) {
    issues.push({ field: 'endDate', code: 'endBeforeStart' });
  }
  return issues;
}
