import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldIssue } from '../../../server/src/domain/issues';
import { ApiError, hasStatus } from '../../api/errors';
import { formatNumber } from '../../i18n/formatter';
import { StoreError } from '../../lib/storage/errors';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

interface Messages {
  describeIssue(issue: FieldIssue): string;
  describeRateLimit(retryAfterSeconds: number | null): string;
  describeError(error: unknown): string;
  /** For a sign-in code request, where 503 means that the mail was not accepted. */
  describeMailError(error: unknown): string;
}

function createMessages(t: TFunction): Messages {
  function describeIssue({ code, min = 0, max = 0 }: FieldIssue): string {
    return t(`issues.${code}`, { min: formatNumber(min), max: formatNumber(max) });
  }

  function describeRateLimit(retryAfterSeconds: number | null): string {
    const count = Math.ceil((retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS) / 60);
    return t('errors.rateLimited', { count });
  }

  function describeError(error: unknown): string {
    if (error instanceof StoreError && error.code === 'writeFailed') return t('errors.storage');
    if (error instanceof StoreError && error.code === 'parentDeleted') {
      return t('errors.parentDeleted');
    }
    if (!(error instanceof ApiError)) return t('errors.unexpected');
    if (error.status === 429) return describeRateLimit(error.retryAfterSeconds);
    if (error.kind === 'unreachable') {
      return t(error.status === null ? 'errors.offline' : 'errors.unavailable');
    }
    return error.issues[0] ? describeIssue(error.issues[0]) : t('errors.unexpected');
  }

  function describeMailError(error: unknown): string {
    return hasStatus(error, 503) ? t('errors.mailNotSent') : describeError(error);
  }

  return { describeIssue, describeRateLimit, describeError, describeMailError };
}

/** Turns failures into the user's language. Messages of the server and of libraries never show. */
export function useMessages(): Messages {
  const { t } = useTranslation();
  return useMemo(() => createMessages(t), [t]);
}
