import type { Schemas } from './types';

type ApiErrorCode = Schemas['ErrorCode'] | 'network_error';

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly status: number | null,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when the server judged the request and said no, so that a retry gives the same answer. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.code === 'network_error') return false;
  return error.status !== null && error.status < 500 && ![401, 429].includes(error.status);
}
