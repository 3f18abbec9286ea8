import type { RecordByResource, Resource } from '../../server/src/domain/records';
import type { Language } from '../../src/i18n/resources';
import { createSummary, type SummarySource } from '../../src/lib/summary/createSummary';
import { readSummaryRecords } from '../../src/lib/summary/records';
import type { SummarySection, VisitSummary } from '../../src/lib/summary/types';
import { createTestStore } from '../support/createTestStore';
import { createTestI18n } from '../support/translator';
import { createProfile, PROFILE_ID } from './records';

interface SummaryOptions extends Partial<Omit<SummarySource, 'records'>> {
  records?: { [R in Resource]?: RecordByResource[R][] };
  language?: Language;
}

/** The summary of the 30 days up to 12:30 on 2026-06-15, from a store that holds `records`. */
export async function buildSummary(options: SummaryOptions = {}): Promise<VisitSummary> {
  const { records = {}, language = 'en', ...overrides } = options;
  const { store } = createTestStore();
  for (const [resource, list] of Object.entries({ profiles: [createProfile()], ...records })) {
    await store.saveRecords(resource as Resource, list);
  }
  const source = {
    profile: createProfile(),
    records: await readSummaryRecords(store, PROFILE_ID, { from: '2026-05-17', to: '2026-06-15' }),
    clinicalData: null,
    includesWishes: false,
    now: { date: '2026-06-15', time: '12:30' },
    ...overrides,
  };
  return createSummary(source, createTestI18n(), language);
}

export async function buildSection(
  kind: SummarySection['kind'],
  options: SummaryOptions,
): Promise<SummarySection | undefined> {
  return (await buildSummary(options)).sections.find((section) => section.kind === kind);
}

export function listRowTexts(section: SummarySection | undefined): string[][] {
  return section?.table?.rows.map(({ cells }) => cells.map(({ text }) => text)) ?? [];
}
