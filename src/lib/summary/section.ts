import { countRowCharacters, SUMMARY_LIMITS } from '../../../server/src/domain/visitSummary';
import type {
  SummaryCell,
  SummaryColumn,
  SummaryContext,
  SummaryRow,
  SummarySection,
} from './types';

/** Stands for a value that cannot be calculated. */
export const NO_VALUE = '—';

export interface RowDraft {
  cells: (string | SummaryCell)[];
  note?: string | null;
}

interface SectionDraft
  extends
    Pick<SummarySection, 'kind' | 'title'>,
    Partial<Pick<SummarySection, 'figures' | 'chart' | 'notes'>> {
  columns?: SummaryColumn[];
  rows?: RowDraft[];
}

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // The cut must not leave half of a surrogate pair.
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

function createRow({ cells, note }: RowDraft): SummaryRow {
  return {
    cells: cells
      .map((cell) => (typeof cell === 'string' ? { text: cell, emphasis: null } : cell))
      .map((cell) => ({ ...cell, text: truncateText(cell.text, SUMMARY_LIMITS.cellLength) })),
    note: note ? truncateText(note, SUMMARY_LIMITS.noteLength) : null,
  };
}

function listRowsWithinLimits(drafts: RowDraft[]): SummaryRow[] {
  const rows: SummaryRow[] = [];
  let characterCount = 0;
  for (const row of drafts.slice(0, SUMMARY_LIMITS.rowCount).map(createRow)) {
    characterCount += countRowCharacters(row);
    if (characterCount > SUMMARY_LIMITS.tableLength) break;
    rows.push(row);
  }
  return rows;
}

/** Fits `draft` into the limits of the document. A note states how many rows were left out. */
export function createSection(draft: SectionDraft, context: SummaryContext): SummarySection {
  const { kind, title, figures = [], chart = null, notes = [], columns = [], rows = [] } = draft;
  const t = context.i18n.getFixedT(context.language, 'summary');
  const keptRows = listRowsWithinLimits(rows);
  const omittedCount = rows.length - keptRows.length;
  const omissionNotes = omittedCount > 0 ? [t('omittedRows', { count: omittedCount })] : [];
  return {
    kind,
    title,
    figures,
    chart,
    table: keptRows.length > 0 ? { columns, rows: keptRows } : null,
    notes: [...omissionNotes, ...notes].map((note) =>
      truncateText(note, SUMMARY_LIMITS.labelLength),
    ),
  };
}
