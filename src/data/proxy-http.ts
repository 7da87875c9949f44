import axios, { isAxiosError, type AxiosError, type AxiosInstance } from 'axios';
import axiosRetry from 'axios-retry';
import type { FailureReason } from './transaction-source';

const TIMEOUT_MS = 15_000;
const RETRY_DELAYS_MS = [1000, 4000];

export const isBusyOrFailing = ({ response }: AxiosError): boolean =>
  !!response && (response.status === 429 || response.status >= 500);

/** Every request to the proxy shares this timeout and these retries. A body that is not JSON rejects. */
export function createProxyHttp(proxyUrl: string): AxiosInstance {
  const http = axios.create({
    baseURL: proxyUrl,
    timeout: TIMEOUT_MS,
    responseType: 'text',
    // An error's body is left unread: a gateway's HTML must not hide its status.
    transformResponse: (body: string, _headers, status) => (status === 200 ? JSON.parse(body) : body),
    transitional: { clarifyTimeoutError: true },
  });
  axiosRetry(http, {
    retries: RETRY_DELAYS_MS.length,
    retryCondition: isBusyOrFailing,
    retryDelay: (retry) => RETRY_DELAYS_MS[retry - 1]!,
    shouldResetTimeout: true,
  });
  return http;
}

/** Why a request, or the reading of its reply, threw `error`. */
export function failureReasonOf(error: unknown): FailureReason {
  if (!isAxiosError(error)) return 'bad-reply';
  if (error.code === 'ETIMEDOUT') return 'timeout';
  const status = error.response?.status;
  if (!status) return 'offline';
  if (status === 401) return 'unauthorised';
  if (status === 409) return 'origin-changed';
  return status === 200 ? 'bad-reply' : 'server';
}
