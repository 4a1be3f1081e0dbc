import { openCheckInSheet } from '@/features/pacts/model/checkInSheetStore';
import { useSocketEvent } from '@/shared/api/socketEvents';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { showBannerToast } from '@/shared/ui/toast';

/** Shows a friend's nudge over any screen. A tap opens the check-in sheet. */
export function useNudgeToasts(): void {
  useSocketEvent('nudge:new', ({ from, pact }) =>
    showBannerToast({
      leading: <PetAvatar species={from.species} size={40} />,
      text: t('nudges.received', { name: from.displayName, title: pact.title }),
      emphasis: from.displayName,
      actionTitle: t('nudges.checkIn'),
      onPress: () => openCheckInSheet(pact.id),
    }),
  );
}
