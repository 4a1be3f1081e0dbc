import { ApiError } from './ApiError';

export type ProRequiredCode = Extract<ApiError['code'], `pro_required_${string}`>;

/** True when the server refused because of a limit that Pro lifts. The status alone never decides. */
export function isProRequiredError(error: unknown): error is ApiError & { code: ProRequiredCode } {
  return error instanceof ApiError && error.code.startsWith('pro_required_');
}
