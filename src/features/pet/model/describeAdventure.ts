import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatTimeUntil } from '@/shared/time/format';

/** "Sandy Cove · back in 1 h 30 min". */
export function describeAdventure(
  { destination, returnsAt }: Schemas['Adventure'],
  now: Date,
): string {
  return t('pet.adventure', {
    destination: t(`postcards.destinations.${destination}.name`),
    duration: formatTimeUntil(returnsAt, now),
  });
}
