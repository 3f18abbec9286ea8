import { isAxiosError, isCancel } from 'axios';
import { z } from 'zod';

import { ISSUE_CODES, type FieldIssue } from '../../server/src/domain/issues';

/** `unreachable` covers a network failure, a timeout and the statuses 502 to 504. */
type ApiErrorKind = 'unreachable' | 'aborted' | 'http';

const GATEWAY_STATUSES = [502, 503, 504];

const fieldErrorsSchema = z
  .array(
    z.object({
      field: z.string(),
      // A newer server can send a code for which this version has no translation.
      code: z.enum(ISSUE_CODES).catch('invalid'),
      min: z.number().optional(),
      max: z.number().optional(),
    }),
  )
  .catch([]);

interface ApiErrorDetails {
  status?: number;
  problemType?: string;
  issues?: FieldIssue[];
  retryAfterSeconds?: number;
}

/** A failed request. It holds no URL or body, because those contain personal data. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** `null` without a response. */
  readonly status: number | null;
  /** The `type` of the problem document. */
  readonly problemType: string | null;
  /** The field errors of a 422. */
  readonly issues: FieldIssue[];
  readonly retryAfterSeconds: number | null;

  constructor(kind: ApiErrorKind, details: ApiErrorDetails = {}) {
    const { status, problemType, issues, retryAfterSeconds } = details;
    super(`API request failed (kind ${kind}, status ${status ?? 'none'})`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status ?? null;
    this.problemType = problemType ?? null;
    this.issues = issues ?? [];
    this.retryAfterSeconds = retryAfterSeconds ?? null;
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export function isUnreachable(error: unknown): error is ApiError {
  return error instanceof ApiError && error.kind === 'unreachable';
}

export function parseFieldErrors(errors: unknown): FieldIssue[] {
  return fieldErrorsSchema.parse(errors);
}

export function classifyStatus(status: number): ApiErrorKind {
  return GATEWAY_STATUSES.includes(status) ? 'unreachable' : 'http';
}

/** Converts an error of axios to an `ApiError`, and returns any other error unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (isCancel(error)) return new ApiError('aborted');
  if (!isAxiosError<{ type?: string; errors?: unknown } | null>(error)) return error;
  if (!error.response?.status) return new ApiError('unreachable');
  const { status, data, headers } = error.response;
  const retryAfterSeconds = Number(headers['retry-after']);
  return new ApiError(classifyStatus(status), {
    status,
    problemType: data?.type,
    issues: parseFieldErrors(data?.errors),
    retryAfterSeconds: retryAfterSeconds > 0 ? retryAfterSeconds : undefined,
  });
}
