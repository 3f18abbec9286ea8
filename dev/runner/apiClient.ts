import { CONSENT_VERSION } from '../../server/src/domain/privacyPolicy';
import type { RecordByResource, Resource } from '../../server/src/domain/records';
import type { Backend } from './backend';

const MAX_BATCH_SIZE = 500;
const MAX_PAGE_SIZE = 1_000;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export type ListQuery = Partial<Record<'profileId' | 'from' | 'to', string>>;

/** One session on the public API. Every method rejects unless the server accepts the request. */
export interface ApiClient {
  tokens: Tokens;
  sendRequest<Result>(method: string, path: string, body?: unknown): Promise<Result>;
  /** Fields that the server derives or defaults may be omitted. */
  putRecords<R extends Resource>(
    resource: R,
    records: Partial<RecordByResource[R]>[],
  ): Promise<void>;
  listRecords<R extends Resource>(resource: R, query?: ListQuery): Promise<RecordByResource[R][]>;
}

async function sendJson<Result>(
  url: string,
  method: string,
  body: unknown,
  accessToken?: string,
): Promise<Result> {
  const headers = new Headers();
  if (body !== undefined) headers.set('Content-Type', 'application/json');
  if (accessToken) headers.set('Authorization', `Bearer ${accessToken}`);
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Result;
}

function createApiClient(apiUrl: string, tokens: Tokens): ApiClient {
  const sendRequest: ApiClient['sendRequest'] = (method, path, body) =>
    sendJson(apiUrl + path, method, body, tokens.accessToken);

  return {
    tokens,
    sendRequest,
    async putRecords(resource, records) {
      for (let start = 0; start < records.length; start += MAX_BATCH_SIZE) {
        const items = records.slice(start, start + MAX_BATCH_SIZE);
        const { results } = await sendRequest<{ results: { status: number }[] }>(
          'PUT',
          `/${resource}`,
          { items },
        );
        const rejection = results.find(({ status }) => status !== 200);
        if (rejection) throw new Error(`PUT /${resource} rejected ${JSON.stringify(rejection)}`);
      }
    },
    async listRecords<R extends Resource>(resource: R, query: ListQuery = {}) {
      type Page = { items: RecordByResource[R][]; nextCursor: string | null };
      const records: Page['items'] = [];
      const parameters = new URLSearchParams({ ...query, limit: String(MAX_PAGE_SIZE) });
      for (;;) {
        const page = await sendRequest<Page>('GET', `/${resource}?${parameters}`);
        records.push(...page.items);
        if (page.nextCursor === null) return records;
        parameters.set('cursor', page.nextCursor);
      }
    },
  };
}

/** Signs in as any user does, with the code from the mailbox. A new address creates an account. */
export async function signIn({ api, mailbox }: Backend, email: string): Promise<ApiClient> {
  await sendJson(`${api.url}/auth/request-code`, 'POST', { email });
  const tokens = await sendJson<Tokens>(`${api.url}/auth/verify-code`, 'POST', {
    email,
    code: mailbox.getLatestCode(email),
    consentVersion: CONSENT_VERSION,
  });
  return createApiClient(api.url, tokens);
}
