import { t } from '@/shared/i18n/i18n';

/** "No sugar", from either "sugar" or "no sugar". */
export function formatQuitTitle(subject: string): string {
  return t('newPact.quit.title', { subject: subject.replace(/^no\s+/i, '') });
}
