import { useMutation } from '@tanstack/react-query';

import type { ProfileChange } from '@/features/session/model/useCurrentUser';
import { t } from '@/shared/i18n/i18n';
import { clearDraft, saveDraft } from '@/shared/storage/drafts';
import { showToast } from '@/shared/ui/toast';

import { profileMutation } from './profileMutation';

/** Shows the name at once. When the request fails, the name is saved as the draft `draftKey`. */
export function useRename(
  draftKey: string,
  createChange: (name: string) => ProfileChange,
): (name: string) => void {
  const { mutate } = useMutation({
    ...profileMutation,
    meta: { describeFailure: (reason) => t('me.editName.failed', { reason }) },
    onSuccess: () => {
      clearDraft(draftKey);
      showToast(t('me.editName.saved'));
    },
    onError: (_error, change) =>
      saveDraft(draftKey, 'pet' in change ? change.pet.name : change.displayName),
  });
  return (name) => mutate(createChange(name));
}
