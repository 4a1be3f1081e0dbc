import { t } from '../i18n/i18n';

/** Joins items as "A, B and C". */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return t('common.list', { head: items.slice(0, -1).join(', '), last: items.at(-1) });
}
