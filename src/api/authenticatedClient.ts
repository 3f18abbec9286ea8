import { isAxiosError, type AxiosAdapter, type AxiosInstance, type AxiosResponse } from 'axios';

import { createClient, type ClientOptions } from './client';
import { createTokenManager, type TokenManagerOptions } from './tokenManager';

export interface AuthenticatedClient {
  client: AxiosInstance;
  getAccessToken(): Promise<string>;
}

function isUnauthorized(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

/** Sends the access token. After a 401 it refreshes and retries once; a second 401 is final. */
export function createAuthenticatedClient(
  options: ClientOptions & Omit<TokenManagerOptions, 'client'>,
): AuthenticatedClient {
  const { getAccessToken, replaceAccessToken } = createTokenManager({
    ...options,
    client: createClient(options),
  });

  const httpAdapter: AxiosAdapter = async (config) => {
    const sendRequest = (token: string): Promise<AxiosResponse> =>
      options.httpAdapter({
        ...config,
        headers: config.headers.concat({ Authorization: `Bearer ${token}` }),
      });

    const accessToken = await getAccessToken();
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
    try {
      return await sendRequest(await replaceAccessToken(accessToken));
    } catch (error) {
      if (isUnauthorized(error)) options.onSessionExpired();
      throw error;
    }
  };

  return { client: createClient({ ...options, httpAdapter }), getAccessToken };
}
