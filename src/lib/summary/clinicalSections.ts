import type { TestResult } from '../../../server/src/domain/clinical';
import { addDays, getLocalDate } from '../../../server/src/domain/dates';
import type { ClinicalData } from '../clinical/cache';
import { describeDeputy, listWishTopics } from '../clinical/careWishes';
import { listRevisions } from '../clinical/grouping';
import { formatRange } from '../clinical/referenceRange';
import { formatValueWithUnit, hasSameUnit, isNarrative } from '../clinical/testHistory';
import { createSection, type RowDraft } from './section';
import type { SummaryContext, SummarySection } from './types';

/** Twice the usual longest supply of 90 days. */
const RECENT_PRESCRIPTION_DAY_COUNT = 180;
const FLAG_EMPHASES = { H: 'high', L: 'low', N: null, unknown: null } as const;

/** Names the patient as the network does, so that a doctor notices a wrong link. */
function describeSource(data: ClinicalData, { i18n, language, formatter }: SummaryContext): string {
  const date = formatter.formatDate(getLocalDate(data.fetchedAt), 'full');
  return i18n.getFixedT(language, 'summary')('source', { name: data.patientName, date });
}

export function createTestSection(data: ClinicalData, context: SummaryContext): SummarySection {
  const { i18n, language, formatter } = context;
  const t = i18n.getFixedT(language, 'summary', 'tests');
  const translateClinical = i18n.getFixedT(language, 'clinical');

  function describePrevious(result: TestResult, previous: TestResult | undefined): string {
    if (!previous || isNarrative(previous)) return '';
    const value = hasSameUnit(result, previous) ? previous.value : formatValueWithUnit(previous);
    const month = formatter.formatDate(previous.testDate, 'monthShort');
    return t('previousValue', { value, month, year: previous.testDate.slice(0, 4) });
  }

  function createRow(result: TestResult, previous: TestResult | undefined): RowDraft {
    const flag = result.flag ?? 'unknown';
    const emphasis = FLAG_EMPHASES[flag];
    return {
      cells: [
        result.item,
        { text: isNarrative(result) ? t('below') : result.value, emphasis },
        result.unit ?? '',
        { text: translateClinical(`flags.${flag}`), emphasis },
        formatRange(result, translateClinical) ?? '',
        formatter.formatDate(result.testDate, 'full'),
        describePrevious(result, previous),
      ],
      note: isNarrative(result) ? result.value : null,
    };
  }

  const rows = listRevisions(
    data.tests,
    (result) => result.item,
    (result) => result.testDate,
  ).flatMap(({ current, earlier }) => current.map((result) => createRow(result, earlier[0])));
  return createSection(
    {
      kind: 'tests',
      title: t('title'),
      columns: [
        { label: t('item'), role: 'title', width: 21 },
        { label: t('value'), role: 'value', width: 9.5 },
        { label: t('unit'), role: 'unit', width: 13 },
        { label: t('flag'), role: 'status', width: 10.5 },
        { label: t('range'), role: 'detail', width: 12.5 },
        { label: t('date'), role: 'detail', width: 15.5 },
        { label: t('previous'), role: 'detail', width: 18 },
      ],
      rows,
      notes: [rows.length > 0 ? describeSource(data, context) : t('empty')],
    },
    context,
  );
}

export function createPrescriptionSection(
  data: ClinicalData,
  context: SummaryContext,
): SummarySection {
  const { i18n, language, formatter, now } = context;
  const t = i18n.getFixedT(language, 'summary', 'prescriptions');
  const translateClinical = i18n.getFixedT(language, 'clinical');
  const count = RECENT_PRESCRIPTION_DAY_COUNT;
  const oldestDate = addDays(now.date, -count);
  // One drug from two institutions stays two rows, because a doctor needs to see the duplicate.
  const rows = listRevisions(
    data.prescriptions.filter(({ prescribedOn }) => prescribedOn >= oldestDate),
    ({ drugName, institution }) => drugName + (institution ?? ''),
    ({ prescribedOn }) => prescribedOn,
  )
    .flatMap(({ current }) => current)
    .map(({ drugName, dose, usage, days, prescribedOn, institution }) => ({
      cells: [
        drugName,
        [dose, usage].filter(Boolean).join(' / '),
        days === null ? '' : translateClinical('prescriptions.days', { count: days }),
        formatter.formatDate(prescribedOn, 'full'),
        institution ?? '',
      ],
    }));
  return createSection(
    {
      kind: 'prescriptions',
      title: t('title'),
      columns: [
        { label: t('drug'), role: 'title', width: 27 },
        { label: t('usage'), role: 'text', width: 27.5 },
        { label: t('days'), role: 'status', width: 9 },
        { label: t('date'), role: 'detail', width: 16 },
        { label: t('institution'), role: 'detail', width: 20.5 },
      ],
      rows,
      notes:
        rows.length > 0
          ? [t('note', { count }), describeSource(data, context)]
          : [t('empty', { count })],
    },
    context,
  );
}

/** Holds each topic's current wish only. */
export function createWishSection(data: ClinicalData, context: SummaryContext): SummarySection {
  const { i18n, language, formatter } = context;
  const t = i18n.getFixedT(language, 'summary', 'careWishes');
  const translateClinical = i18n.getFixedT(language, 'clinical');
  const deputy = describeDeputy(data.careWishes, translateClinical, formatter);
  const wishRows = listWishTopics(data.careWishes)
    .flatMap(({ current }) => current)
    .map(({ topic, choice, recordedOn, freeText }) => ({
      cells: [topic, choice, formatter.formatDate(recordedOn, 'full')],
      note: freeText,
    }));
  return createSection(
    {
      kind: 'careWishes',
      title: translateClinical('wishes.title'),
      columns: [
        { label: t('topic'), role: 'title', width: 30 },
        { label: t('choice'), role: 'text', width: 50 },
        { label: t('date'), role: 'detail', width: 20 },
      ],
      rows: [{ cells: [translateClinical('wishes.deputy'), deputy, ''] }, ...wishRows],
      notes: [describeSource(data, context)],
    },
    context,
  );
}
