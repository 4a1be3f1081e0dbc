import { create, isAxiosError, isCancel } from 'axios';

import { ApiError } from './ApiError';
import { useConnectivity } from './connectivity';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

type Authorization = { token: string; onUnauthorized: () => void };

let authorization: Authorization | null = null;
let abortController = new AbortController();

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

/** Sets the session of later requests. A new token aborts those in flight, so none crosses accounts. */
export function setAuthorization(nextAuthorization: Authorization | null): void {
  if (nextAuthorization?.token !== authorization?.token) {
    abortController.abort();
    abortController = new AbortController();
  }
  authorization = nextAuthorization;
}

httpClient.interceptors.request.use(
  (config) => {
    if (authorization) config.headers.setAuthorization(`Bearer ${authorization.token}`);
    config.signal ??= abortController.signal;
    return config;
  },
  null,
  { synchronous: true },
);

httpClient.interceptors.response.use(
  (response) => {
    useConnectivity.setState({ isServerReachable: true });
    return response;
  },
  (error: unknown) => {
    if (isCancel(error) || !isAxiosError<Partial<Schemas['Error']> | null>(error)) throw error;

    // A response without an error code comes from a proxy or a captive portal, not from the API.
    const { status = null, data } = error.response ?? {};
    useConnectivity.setState({ isServerReachable: data?.code !== undefined });
    if (data?.code === undefined) throw new ApiError('network_error', status, error.message);

    if (status === 401) authorization?.onUnauthorized();
    throw new ApiError(data.code, status, data.message ?? error.message);
  },
);
