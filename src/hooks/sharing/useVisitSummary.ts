import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '../../../server/src/domain/dates';
import type { Profile } from '../../../server/src/domain/records';
import { isUnreachable } from '../../api/errors';
import type { Language } from '../../i18n/resources';
import { createSummary, type SummarySource } from '../../lib/summary/createSummary';
import { readSummaryRecords } from '../../lib/summary/records';
import { useClinicalCache } from '../records/useClinical';
import { useIsOffline } from '../session/useSyncStatus';
import { useStoreQuery } from '../store/useStoreQuery';
import { useCurrentTime, useToday } from '../useToday';
import { useFileShare } from './useFileShare';

interface SummaryOptions {
  /** The length of the period, which ends today. */
  dayCount: number;
  includesWishes: boolean;
}

/** Reads the device only. `source` is `null` until each of `queries` has data. */
export function useSummarySource(
  profile: Profile,
  { dayCount, includesWishes }: SummaryOptions,
): { source: SummarySource | null; queries: UseQueryResult<unknown>[] } {
  const date = useToday();
  const time = useCurrentTime();
  const range = { from: addDays(date, 1 - dayCount), to: date };
  const recordQuery = useStoreQuery({
    key: ['summaryRecords', range],
    profileId: profile.id,
    topics: ['medications', 'dose-logs', 'vitals', 'checks'],
    read: (store) => readSummaryRecords(store, profile.id, range),
    keepPreviousData: true,
  });
  const { cache, query: cacheQuery } = useClinicalCache(profile.id);
  const records = cacheQuery.data === undefined ? undefined : recordQuery.data;
  const clinicalData = cache?.data ?? null;

  const source = useMemo(
    () =>
      records ? { profile, records, clinicalData, includesWishes, now: { date, time } } : null,
    [profile, records, clinicalData, includesWishes, date, time],
  );
  return { source, queries: [recordQuery, cacheQuery] };
}

interface SummaryShare {
  /** Has the server lay out the PDF, and opens the share sheet with it. */
  shareSummary(language: Language, onSuccess: () => void): void;
  isPending: boolean;
  needsConnection: boolean;
  error: Error | null;
}

export function useSummaryShare(source: SummarySource): SummaryShare {
  const { i18n } = useTranslation();
  const isOffline = useIsOffline();
  const { mutate, isPending, error } = useFileShare();

  function shareSummary(language: Language, onSuccess: () => void): void {
    const body = createSummary(source, i18n, language);
    const fileName = `${body.title}_${source.now.date}.pdf`;
    mutate(
      { method: 'POST', path: '/visit-summary', body, fileName, mimeType: 'application/pdf' },
      { onSuccess },
    );
  }

  return { shareSummary, isPending, needsConnection: isOffline || isUnreachable(error), error };
}
