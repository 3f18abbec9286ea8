import type { FieldIssue } from '../../server/src/domain/issues';

export interface ApiRequest {
  /** In upper case. */
  method: string;
  /** Without the query string. */
  path: string;
  query: Record<string, string>;
  body: unknown;
}

export interface ApiResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

export const NO_CONTENT: ApiResponse = { status: 204 };

export function createOkResponse(data: unknown): ApiResponse {
  return { status: 200, data };
}

export function createProblem(status: number, issues?: FieldIssue[]): ApiResponse {
  const errors = issues?.map((issue) => ({ ...issue, message: issue.code }));
  const headers = status === 429 ? { 'retry-after': '60' } : undefined;
  return { status, headers, data: { status, title: `Status ${status}`, errors } };
}

/** One page of `items`. The cursor is the index of the page's first item. */
export function selectPage<T>(
  items: T[],
  { cursor = '0', limit = '200' }: Record<string, string>,
): { items: T[]; nextCursor: string | null } {
  const endIndex = Number(cursor) + Number(limit);
  const nextCursor = endIndex < items.length ? String(endIndex) : null;
  return { items: items.slice(Number(cursor), endIndex), nextCursor };
}
