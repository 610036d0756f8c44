import type { Session } from '@fanstead/domain/schemas/auth';
import { ApiError, hasErrorCode } from './apiError';
import type { SendRequest } from './httpClient';
import { readJson, writeJson } from './jsonStorage';
import type { KeyValueStorage } from './platform/platformServices';

const STORAGE_KEY = 'tokens';

type Tokens = Pick<Session, 'accessToken' | 'refreshToken'>;

export interface TokenManager {
  getAccessToken: () => string | null;
  /** Resolves to whether secure storage held tokens. */
  restoreTokens: () => Promise<boolean>;
  saveTokens: (tokens: Tokens) => Promise<void>;
  /** Replaces `rejectedToken`. Concurrent callers share one request, and none is sent if it was already replaced. */
  refreshAccessToken: (rejectedToken: string | null) => Promise<void>;
  /** Erases the tokens and asks the server to revoke them, without waiting for its answer. */
  revokeTokens: () => Promise<void>;
}

interface Dependencies {
  secureStorage: KeyValueStorage;
  sendRequest: SendRequest;
  /** Called when the server rejects the refresh token. No other failure ends the session. */
  onSessionExpired: () => Promise<void>;
}

export function createTokenManager({ secureStorage, sendRequest, onSessionExpired }: Dependencies): TokenManager {
  let tokens: Tokens | null = null;
  const refreshesByTokens = new Map<Tokens, Promise<void>>();

  function saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    tokens = { accessToken, refreshToken };
    return writeJson(secureStorage, STORAGE_KEY, tokens);
  }

  function postRefreshToken<T>(url: string, { refreshToken }: Tokens): Promise<T> {
    return sendRequest({ method: 'POST', url, data: { refreshToken } });
  }

  // `tokens` differs from `expiredTokens` if the user signed out during the request.
  async function requestNewTokens(expiredTokens: Tokens): Promise<void> {
    try {
      const session = await postRefreshToken<Session>('/auth/refresh', expiredTokens);
      if (tokens === expiredTokens) await saveTokens(session);
    } catch (error) {
      if (tokens === expiredTokens && hasErrorCode(error, 'unauthenticated')) await onSessionExpired();
      throw error;
    } finally {
      refreshesByTokens.delete(expiredTokens);
    }
  }

  return {
    getAccessToken: () => tokens?.accessToken ?? null,
    saveTokens,
    async restoreTokens() {
      tokens = await readJson<Tokens>(secureStorage, STORAGE_KEY);
      return tokens !== null;
    },
    async refreshAccessToken(rejectedToken) {
      if (tokens === null) throw new ApiError('unauthenticated', 'No refresh token is stored');
      if (tokens.accessToken !== rejectedToken) return;
      const refresh = refreshesByTokens.get(tokens) ?? requestNewTokens(tokens);
      refreshesByTokens.set(tokens, refresh);
      await refresh;
    },
    async revokeTokens() {
      // Sign-out must also work offline. The unrevoked token then expires on the server.
      if (tokens !== null) postRefreshToken('/auth/logout', tokens).catch(() => undefined);
      tokens = null;
      await secureStorage.removeItem(STORAGE_KEY);
    },
  };
}
