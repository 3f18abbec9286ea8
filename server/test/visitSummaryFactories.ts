import type { SummaryRow, SummarySection, VisitSummary } from '../src/visit-summary/schema.ts';

export function createRow(text: string, note: string | null = null): SummaryRow {
  return { cells: [{ text, emphasis: null }], note };
}

/** A section with a table of one column, labelled `Item`. */
export function createTableSection(rows: SummaryRow[]): SummarySection {
  const table = { columns: [{ label: 'Item', role: 'title' as const, width: 50 }], rows };
  return { kind: 'tests', title: 'Results', figures: [], chart: null, table, notes: [] };
}

export function createSummary(overrides: Partial<VisitSummary> = {}): VisitSummary {
  return {
    language: 'ja',
    title: '受診用まとめ',
    personName: '山田 花',
    details: [{ label: '生年月日', value: '1948年4月1日' }],
    sections: [createTableSection([createRow('HbA1c')])],
    footnote: 'あゆみで作成',
    ...overrides,
  };
}
