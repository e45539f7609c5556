import { ERROR_CODES } from '@fanlight/contracts/errorCodes';
import { create as createAxios } from 'axios';
import { normalizeError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

const SESSION_END_REASONS_BY_CODE = {
  [ERROR_CODES.accountDeleted]: 'deleted',
  [ERROR_CODES.accountSuspended]: 'suspended',
};

/** The app's one HTTP client. It adds the access token, and refreshes an expired one below every feature. */
export function createHttpClient({ apiUrl, tokenStore, onSessionRefused, onReachabilityChange }) {
  const axiosClient = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  let abortController = new AbortController();
  let pendingRefresh = null;

  async function sendOnce(request, bearerToken) {
    const { signal } = abortController;
    const headers = bearerToken ? { Authorization: `Bearer ${bearerToken}` } : {};
    try {
      const response = await axiosClient.request({ ...request, headers, signal });
      onReachabilityChange(true);
      return response.data;
    } catch (error) {
      const apiError = normalizeError(error);
      if (!signal.aborted) {
        onReachabilityChange(apiError.status !== null && apiError.status <= 500);
      }
      if (bearerToken && apiError.code in SESSION_END_REASONS_BY_CODE) {
        onSessionRefused(SESSION_END_REASONS_BY_CODE[apiError.code]);
      }
      throw apiError;
    }
  }

  async function exchangeRefreshToken() {
    const { refreshToken } = tokenStore.getTokens();
    try {
      await tokenStore.saveTokens(
        await sendOnce({ method: 'POST', url: '/auth/refresh', data: { refreshToken } }),
      );
    } catch (error) {
      if (error.code in SESSION_END_REASONS_BY_CODE) {
        onSessionRefused(SESSION_END_REASONS_BY_CODE[error.code]);
      } else if (error.code === ERROR_CODES.unauthenticated) {
        onSessionRefused('expired');
      }
      throw normalizeError(error);
    }
  }

  /** Concurrent callers share one exchange. */
  function refreshTokens() {
    pendingRefresh ??= exchangeRefreshToken().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  /** Takes an axios request. Resolves to the response body, or rejects with an API error. */
  async function sendRequest(request) {
    const sentToken = tokenStore.getTokens()?.accessToken;
    try {
      return await sendOnce(request, sentToken);
    } catch (error) {
      if (error.code !== ERROR_CODES.unauthenticated || !tokenStore.getTokens()) {
        throw error;
      }
      if (tokenStore.getTokens().accessToken === sentToken) {
        await refreshTokens();
      }
      return sendOnce(request, tokenStore.getTokens()?.accessToken);
    }
  }

  /** Called when a session ends, so that none of its responses reaches the next one. */
  function abortRequests() {
    abortController.abort();
    abortController = new AbortController();
  }

  return { sendRequest, refreshTokens, abortRequests };
}
