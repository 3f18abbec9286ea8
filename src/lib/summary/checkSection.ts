import { CHECK_DEFINITIONS } from '../../../server/src/domain/checks';
import { getLocalDate } from '../../../server/src/domain/dates';
import { CHECK_KINDS, type CheckResult } from '../../../server/src/domain/records';
import type { SummaryRecords } from './records';
import { createSection, type RowDraft } from './section';
import type { SummaryContext, SummarySection } from './types';

const BAND_EMPHASES = { robust: null, prefrail: 'caution', frail: 'high' } as const;

function formatScore({ kind, score }: CheckResult): string {
  return `${score} / ${CHECK_DEFINITIONS[kind].items.length}`;
}

export function createCheckSection(
  { checks }: SummaryRecords,
  context: SummaryContext,
): SummarySection {
  const { i18n, language, formatter } = context;
  const t = i18n.getFixedT(language, 'summary', 'checks');
  const translateCheck = i18n.getFixedT(language, 'checks');
  const formatCheckDate = ({ takenAt }: CheckResult): string =>
    formatter.formatDate(getLocalDate(takenAt), 'full');

  const rows = CHECK_KINDS.flatMap((kind): RowDraft[] => {
    const [latest, previous] = checks.filter((check) => check.kind === kind).reverse();
    if (!latest) return [];
    const cells = [
      translateCheck(`kinds.${kind}.name`),
      formatScore(latest),
      { text: translateCheck(`bands.${latest.band}.name`), emphasis: BAND_EMPHASES[latest.band] },
      formatCheckDate(latest),
      previous ? `${previous.score} (${formatCheckDate(previous)})` : '',
    ];
    return [{ cells }];
  });
  return createSection(
    {
      kind: 'checks',
      title: t('title'),
      columns: [
        { label: t('name'), role: 'title', width: 30 },
        { label: t('score'), role: 'value', width: 11 },
        { label: t('band'), role: 'status', width: 20 },
        { label: t('date'), role: 'detail', width: 18 },
        { label: t('previous'), role: 'detail', width: 22 },
      ],
      rows,
      notes: rows.length > 0 ? [] : [t('empty')],
    },
    context,
  );
}
