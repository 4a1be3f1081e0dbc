import { LIMITS } from '@/shared/api/limits.gen';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** Catches an incomplete address without a request. The server applies the full syntax. */
export function isPlausibleEmail(email: string): boolean {
  return email.length <= LIMITS.emailLength && EMAIL_PATTERN.test(email);
}
