import axios, { isAxiosError, type AxiosAdapter, type AxiosInstance } from 'axios';

import { ApiError, convertAxiosError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ClientOptions {
  apiBaseUrl: string;
  httpAdapter: AxiosAdapter;
  /** Aborts every request of the client. */
  signal?: AbortSignal;
  /** Called after each request that was not aborted. */
  onReachability?(isReachable: boolean): void;
  onDateHeader?(value: string): void;
}

/** A client whose failed requests reject with an `ApiError`. */
export function createClient(options: ClientOptions): AxiosInstance {
  const { apiBaseUrl, httpAdapter, signal, onReachability, onDateHeader } = options;
  const client = axios.create({
    baseURL: apiBaseUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });

  function reportDate(value: unknown): void {
    if (typeof value === 'string') onDateHeader?.(value);
  }

  client.interceptors.request.use((config) => ({ signal, ...config }));
  client.interceptors.response.use(
    (response) => {
      reportDate(response.headers.date);
      onReachability?.(true);
      return response;
    },
    (cause: unknown) => {
      if (isAxiosError(cause)) reportDate(cause.response?.headers.date);
      const error = convertAxiosError(cause);
      if (error instanceof ApiError && error.kind !== 'aborted') {
        onReachability?.(error.kind !== 'unreachable');
      }
      throw error;
    },
  );
  return client;
}
