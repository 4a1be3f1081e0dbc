import { setStringAsync } from 'expo-clipboard';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { showErrorToast, showToast } from '@/shared/ui/toast';

export type PactInvite = NonNullable<Pact['invite']>;

type InviteActions = {
  copyCode: () => void;
  copyLink: () => void;
  shareMessage: (message: string) => void;
};

export function useInviteActions({ code, url }: PactInvite): InviteActions {
  const { haptics, sharing } = useAdapters();

  function copyText(text: string, confirmation: string): void {
    haptics.playEffect('selection');
    setStringAsync(text).then(() => showToast(confirmation), showErrorToast);
  }

  return {
    copyCode: () => copyText(code, t('invite.codeCopied')),
    copyLink: () => copyText(url, t('invite.linkCopied')),
    shareMessage: (message) => void sharing.shareText(message).catch(showErrorToast),
  };
}
