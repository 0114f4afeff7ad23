import {SECOND_MS} from '@lidwell/core';
import axios, {isAxiosError, type AxiosInstance} from 'axios';

import type {Services} from '../../app/services';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export type ApiClient = AxiosInstance;

type ClientOptions = Pick<Services, 'serverUrl' | 'httpAdapter'> & {
  getToken: () => string | null;
  /** Called when the server rejects the current token. */
  onUnauthorized: () => void;
};

export const formatAuthorization = (token: string): string => `Bearer ${token}`;

export const getHttpStatus = (error: unknown): number | undefined =>
  isAxiosError(error) ? error.response?.status : undefined;

export const createApiClient = ({
  serverUrl,
  httpAdapter,
  getToken,
  onUnauthorized,
}: ClientOptions): ApiClient => {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: httpAdapter,
  });

  client.interceptors.request.use(request => {
    const token = getToken();
    if (token !== null) {
      request.headers.Authorization ??= formatAuthorization(token);
    }
    return request;
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    const token = getToken();
    // A late 401 for a previous token must not end the current session.
    const usedCurrentToken =
      token !== null &&
      isAxiosError(error) &&
      error.config?.headers.Authorization === formatAuthorization(token);
    if (usedCurrentToken && getHttpStatus(error) === 401) {
      onUnauthorized();
    }
    throw error;
  });

  return client;
};
