import { t } from '../i18n/i18n';
import { formatList } from './formatList';

const MAX_NAME_COUNT = 3;

/** Joins names as "A, B and C", or as "A, B and 3 others" when there are more than three. */
export function formatShortList(names: readonly string[]): string {
  if (names.length <= MAX_NAME_COUNT) return formatList(names);
  const shownNames = names.slice(0, MAX_NAME_COUNT - 1);
  const count = names.length - shownNames.length;
  return formatList([...shownNames, t('common.others', { count })]);
}
