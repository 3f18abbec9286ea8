import type { AxiosInstance } from 'axios';
import { jwtDecode } from 'jwt-decode';

import type { Clock } from '../platform/services';
import { refreshTokens, type Tokens } from './auth';
import { ApiError, hasStatus } from './errors';

const REFRESH_MARGIN_MS = 60_000;

export interface TokenStorage {
  /** `null` means that there are no tokens. A rejection means that they are unreadable now. */
  readTokens(): Promise<Tokens | null>;
  writeTokens(tokens: Tokens): Promise<void>;
}

interface TokenManager {
  /** A token that is valid for at least another minute. */
  getAccessToken(): Promise<string>;
  /** A token other than `rejectedToken`. Concurrent callers share one refresh. */
  replaceAccessToken(rejectedToken: string): Promise<string>;
}

export interface TokenManagerOptions {
  /** An unauthenticated client. */
  client: AxiosInstance;
  tokenStorage: TokenStorage;
  /** The server's time, to which the expiry refers. */
  clock: Clock;
  onSessionExpired(): void;
}

export function getAccountId(accessToken: string): string {
  const { sub } = jwtDecode(accessToken);
  if (!sub) throw new Error('The access token has no sub claim');
  return sub;
}

export function createTokenManager(options: TokenManagerOptions): TokenManager {
  const { client, tokenStorage, clock, onSessionExpired } = options;
  let tokens: Tokens | null = null;
  let hasUnstoredTokens = false;
  let runningRefresh: Promise<string> | null = null;

  async function loadTokens(): Promise<Tokens> {
    if (tokens) return tokens;
    const storedTokens = await tokenStorage.readTokens();
    if (!storedTokens) {
      onSessionExpired();
      throw new ApiError('http', { status: 401 });
    }
    // A concurrent caller may have refreshed the tokens during the read.
    return (tokens ??= storedTokens);
  }

  async function storeTokens(newTokens: Tokens): Promise<void> {
    try {
      await tokenStorage.writeTokens(newTokens);
      hasUnstoredTokens = false;
    } catch {
      // The tokens work from memory, and the next request repeats the write.
      hasUnstoredTokens = true;
    }
  }

  async function refreshAccessToken(refreshToken: string): Promise<string> {
    try {
      const newTokens = await refreshTokens(client, refreshToken);
      await storeTokens(newTokens);
      tokens = newTokens;
      return newTokens.accessToken;
    } catch (error) {
      if (hasStatus(error, 401)) onSessionExpired();
      throw error;
    } finally {
      runningRefresh = null;
    }
  }

  async function replaceAccessToken(rejectedToken: string): Promise<string> {
    const { accessToken, refreshToken } = await loadTokens();
    if (accessToken !== rejectedToken) return accessToken;
    return (runningRefresh ??= refreshAccessToken(refreshToken));
  }

  async function getAccessToken(): Promise<string> {
    const currentTokens = await loadTokens();
    if (hasUnstoredTokens && !runningRefresh) await storeTokens(currentTokens);
    const { accessToken } = currentTokens;
    const expiryMs = (jwtDecode(accessToken).exp ?? 0) * 1000;
    const isFresh = expiryMs - clock.getTime().getTime() > REFRESH_MARGIN_MS;
    return isFresh ? accessToken : replaceAccessToken(accessToken);
  }

  return { getAccessToken, replaceAccessToken };
}
