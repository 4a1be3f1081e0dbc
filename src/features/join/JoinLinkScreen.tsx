import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { parseInviteCode } from '@/features/invites/model/inviteCode';
import { savePendingInviteCode } from '@/features/invites/model/pendingInvite';
import { useSessionStore } from '@/features/session/model/sessionStore';
import { t } from '@/shared/i18n/i18n';
import { getStartPath } from '@/shared/navigation/getStartPath';
import { showErrorToast, showToast } from '@/shared/ui/toast';

function leaveScreen(): void {
  const { session } = useSessionStore.getState();
  if (!session) showToast(t('join.signInFirst'));

  if (router.canGoBack()) router.back();
  else router.replace(getStartPath(session));
}

/**
 * The target of a pact's or a personal link, reachable in every session stage. It saves the code and leaves;
 * `usePendingInvite` opens the invitation as soon as the user is signed in and has a pet.
 */
export function JoinLinkScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  useEffect(() => {
    // A malformed code is kept as it is, for Join to report as unknown.
    void savePendingInviteCode(parseInviteCode(code) ?? code)
      .catch(showErrorToast)
      .then(leaveScreen);
  }, [code]);
  return null;
}
