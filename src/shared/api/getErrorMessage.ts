import { t } from '../i18n/i18n';
import { ApiError } from './ApiError';

/** The user's words for `code`. A code that a newer server added gets the general message. */
export function describeErrorCode(code: ApiError['code']): string {
  const key: `errors.${ApiError['code']}` = `errors.${code}`;
  return t([key, 'errors.internal_error']);
}

export function getErrorMessage(error: unknown): string {
  return describeErrorCode(error instanceof ApiError ? error.code : 'internal_error');
}
