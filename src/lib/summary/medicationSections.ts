import { getScheduleOn, isActiveOn, type Dose } from '../../../server/src/domain/doses';
import type { LocalDate, Medication, Schedule } from '../../../server/src/domain/records';
import { groupItems } from '../collections';
import { calculateAdherence } from '../medication/adherence';
import { createScheduleText } from '../medication/scheduleText';
import { listMedicationChanges } from './medicationChanges';
import type { SummaryRecords } from './records';
import { createSection, NO_VALUE, type RowDraft } from './section';
import type { SummaryContext, SummarySection } from './types';

/** A medication that ends today is listed among the changes instead. */
function isCurrent(medication: Medication, today: LocalDate): boolean {
  return isActiveOn(medication, today) && medication.endDate !== today;
}

function isAsNeededOn(medication: Medication, date: LocalDate): boolean {
  return getScheduleOn(medication, date).times.length === 0;
}

function describeSchedule(schedule: Schedule, { i18n, language }: SummaryContext): string {
  return createScheduleText(i18n.getFixedT(language, 'medication')).describeSchedule(schedule);
}

export function createMedicationSection(
  { medications, doses }: SummaryRecords,
  context: SummaryContext,
): SummarySection {
  const { i18n, language, formatter, now } = context;
  const t = i18n.getFixedT(language, 'summary', 'medications');

  function createRow(medication: Medication): RowDraft {
    const { id, name, endDate } = medication;
    const { percent, takenCount, skippedCount, unrecordedCount } = calculateAdherence(
      doses.filter((dose) => dose.medicationId === id),
      now,
    );
    const schedule = describeSchedule(getScheduleOn(medication, now.date), context);
    return {
      cells: [
        name,
        endDate ? t('until', { schedule, date: formatter.formatDate(endDate, 'full') }) : schedule,
        percent === null ? NO_VALUE : `${percent}%`,
        ...[takenCount, skippedCount, unrecordedCount].map(String),
      ],
    };
  }

  const rows = medications
    .filter((medication) => isCurrent(medication, now.date) && !isAsNeededOn(medication, now.date))
    .map(createRow);
  return createSection(
    {
      kind: 'medications',
      title: t('title'),
      columns: [
        { label: t('name'), role: 'title', width: 33 },
        { label: t('schedule'), role: 'text', width: 32 },
        { label: t('adherence'), role: 'value', width: 11.5 },
        { label: t('taken'), role: 'count', width: 8 },
        { label: t('skipped'), role: 'count', width: 9 },
        { label: t('unrecorded'), role: 'count', width: 12.5 },
      ],
      rows,
      notes: [t(rows.length > 0 ? 'note' : 'empty')],
    },
    context,
  );
}

/** `null` if no as-needed medication is current or was used in the period. */
export function createAsNeededSection(
  { medications, doses }: SummaryRecords,
  context: SummaryContext,
): SummarySection | null {
  const { i18n, language, formatter, now } = context;
  const t = i18n.getFixedT(language, 'summary');

  function describeDates(uses: Dose[]): string {
    const dates = groupItems(uses, (use) => use.date).map((dayUses) => {
      const date = formatter.formatDate(dayUses[0].date, 'day');
      const count = dayUses.length;
      return count > 1 ? t('asNeeded.dateWithCount', { date, count }) : date;
    });
    return t('asNeeded.dates', { dates: dates.join(t('listSeparator')) });
  }

  const rows = medications.flatMap((medication): RowDraft[] => {
    const uses = doses.filter(
      ({ medicationId, status, date }) =>
        medicationId === medication.id && status === 'taken' && isAsNeededOn(medication, date),
    );
    const isListed = isCurrent(medication, now.date) && isAsNeededOn(medication, now.date);
    const lastUse = uses.at(-1);
    if (!lastUse && !isListed) return [];
    const doseText =
      lastUse && !isListed ? lastUse.doseText : getScheduleOn(medication, now.date).doseText;
    const cells = [medication.name, doseText, t('times', { count: uses.length })];
    return [{ cells, note: lastUse && describeDates(uses) }];
  });
  if (rows.length === 0) return null;
  return createSection(
    {
      kind: 'asNeeded',
      title: t('asNeeded.title'),
      columns: [
        { label: t('medications.name'), role: 'title', width: 33 },
        { label: t('asNeeded.dose'), role: 'text', width: 50 },
        { label: t('asNeeded.uses'), role: 'value', width: 22 },
      ],
      rows,
    },
    context,
  );
}

/** `null` if nothing changed in the period. */
export function createChangeSection(
  { medications, range }: SummaryRecords,
  context: SummaryContext,
): SummarySection | null {
  const t = context.i18n.getFixedT(context.language, 'summary');
  const rows = listMedicationChanges(medications, range).map(
    ({ kind, date, name, before, after }): RowDraft => ({
      cells: [
        name,
        context.formatter.formatDate(date, 'day'),
        t(`medicationChanges.${kind}`),
        before ? describeSchedule(before, context) : '',
        after ? describeSchedule(after, context) : '',
      ],
    }),
  );
  if (rows.length === 0) return null;
  return createSection(
    {
      kind: 'medicationChanges',
      title: t('medicationChanges.title'),
      columns: [
        { label: t('medications.name'), role: 'title', width: 30 },
        { label: t('medicationChanges.date'), role: 'text', width: 11 },
        { label: t('medicationChanges.kind'), role: 'status', width: 10 },
        { label: t('medicationChanges.before'), role: 'detail', width: 25 },
        { label: t('medicationChanges.after'), role: 'detail', width: 25 },
      ],
      rows,
    },
    context,
  );
}
