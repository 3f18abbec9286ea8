import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { FieldIssue } from '../../server/src/domain/issues';
import type { RecordByResource, Resource } from '../../server/src/domain/records';
import type { Clock } from '../../src/platform/services';
import { createProblem, type ApiRequest, type ApiResponse } from './http';
import { handleRequest } from './router';
import { getOrCreateAccount, type Patient, type ServerState } from './serverState';

export { SIGN_IN_CODE } from './authRoutes';

export const TEST_EMAIL = 'taro@example.com';

/** An omitted field matches every request. `path` matches as a prefix. */
interface RequestFilter {
  method?: string;
  path?: string;
}

interface Failure extends RequestFilter {
  status: number;
  errors?: FieldIssue[];
}

/** The routes that the app calls, in memory. Every address signs in with `SIGN_IN_CODE`. */
export interface InMemoryApi {
  adapter: AxiosAdapter;
  /** Every request that reached the API. */
  requests: ApiRequest[];
  isReachable: boolean;
  /** The time between handling a request and its response. It is subject to the timeout. */
  delayMs: number;
  /** Stores `records` without validation, as if another device had written them. */
  seed<R extends Resource>(email: string, resource: R, records: RecordByResource[R][]): void;
  listRecords<R extends Resource>(email: string, resource: R): RecordByResource[R][];
  addLinkCode(code: string, patient: Partial<Patient>): void;
  revokeLinkCode(code: string): void;
  /** Answers the next matching request with `status`, without handling it. */
  failNext(failure: Failure): void;
  /** Handles the next matching request, and then fails as a lost connection does. */
  dropNextResponse(filter?: RequestFilter): void;
  /** Answers each write of `id` with a 422. Empty `issues` accept it again. */
  rejectRecord(id: string, issues: FieldIssue[]): void;
  expireAccessTokens(): void;
  revokeSessions(): void;
  /** Makes every existing cursor a 410. */
  resetEpoch(): void;
}

function parseRequest(config: InternalAxiosRequestConfig): ApiRequest {
  const [path = '', queryString] = (config.url ?? '').split('?');
  const parameters = [...new URLSearchParams(queryString), ...Object.entries(config.params ?? {})];
  const query = Object.fromEntries(
    parameters.flatMap(([name, value]) => ((value ?? null) === null ? [] : [[name, `${value}`]])),
  );
  const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
  return { method: (config.method ?? 'get').toUpperCase(), path, query, body };
}

/** Removes and returns the first of `filters` that matches `request`. */
function takeMatch<T extends RequestFilter>(filters: T[], request: ApiRequest): T | undefined {
  const index = filters.findIndex(
    ({ method = request.method, path = '' }) =>
      method.toUpperCase() === request.method && request.path.startsWith(path),
  );
  return index < 0 ? undefined : filters.splice(index, 1)[0];
}

async function waitForDelay(delayMs: number, config: InternalAxiosRequestConfig): Promise<void> {
  const timeoutMs = config.timeout || Infinity;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(endWait, Math.min(delayMs, timeoutMs));
    config.signal?.addEventListener?.('abort', endWait);
    function endWait(): void {
      clearTimeout(timer);
      config.signal?.removeEventListener?.('abort', endWait);
      resolve();
    }
  });
  if (config.signal?.aborted) throw new CanceledError();
  if (delayMs >= timeoutMs)
    throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED, config);
}

function createAxiosResponse(
  { status, data, headers }: ApiResponse,
  config: InternalAxiosRequestConfig,
  now: Date,
): AxiosResponse {
  const text = data === undefined ? '' : JSON.stringify(data);
  const allHeaders = { date: now.toUTCString(), ...headers };
  return { status, statusText: '', data: text, headers: allHeaders, config };
}

export function createInMemoryApi(clock: Clock): InMemoryApi {
  const state: ServerState = {
    clock,
    accountsByEmail: new Map(),
    deletedAccountIds: new Set(),
    sessions: [],
    patientsByLinkCode: new Map(),
    issuesByRecordId: new Map(),
    epoch: 1,
  };
  const failures: Failure[] = [];
  const droppedResponses: RequestFilter[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!api.isReachable) throw networkError;
    const request = parseRequest(config);
    api.requests.push(request);
    const failure = takeMatch(failures, request);
    const accessToken = String(config.headers.Authorization).replace('Bearer ', '');
    const result = failure
      ? createProblem(failure.status, failure.errors)
      : handleRequest(state, request, accessToken);
    const response = createAxiosResponse(result, config, clock.getTime());
    if (api.delayMs > 0) await waitForDelay(api.delayMs, config);
    if (takeMatch(droppedResponses, request)) throw networkError;
    if (config.validateStatus?.(response.status) ?? true) return response;
    throw new AxiosError(`Status ${response.status}`, undefined, config, undefined, response);
  };

  const api: InMemoryApi = {
    adapter,
    requests: [],
    isReachable: true,
    delayMs: 0,
    seed: (email, resource, records) =>
      records.forEach((record) => getOrCreateAccount(state, email).putRecord(resource, record)),
    listRecords: (email, resource) => state.accountsByEmail.get(email)?.listRecords(resource) ?? [],
    addLinkCode(code, patient) {
      const emptyPatient = { patientName: 'Hana', tests: [], prescriptions: [], careWishes: [] };
      state.patientsByLinkCode.set(code, { ...emptyPatient, ...patient });
    },
    revokeLinkCode: (code) => state.patientsByLinkCode.delete(code),
    failNext: (failure) => failures.push(failure),
    dropNextResponse: (filter = {}) => droppedResponses.push(filter),
    rejectRecord: (id, issues) => state.issuesByRecordId.set(id, issues),
    expireAccessTokens: () => state.sessions.forEach(({ accessTokens }) => accessTokens.clear()),
    revokeSessions: () => state.sessions.splice(0),
    resetEpoch: () => (state.epoch += 1),
  };
  return api;
}
