import type { Person } from '../api/types';
import { t } from '../i18n/i18n';

/** The display name, "You" for the viewer, or "Former member" for a deleted account. */
export function getPersonName(person: Person | null, viewerId: string | null): string {
  if (!person) return t('common.formerMember');
  return person.id === viewerId ? t('common.you') : person.displayName;
}
