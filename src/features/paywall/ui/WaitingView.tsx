import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { ActionBar } from '@/shared/ui/ActionBar';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

type Props = { outcome: 'pending' | 'unconfirmed'; isRetrying: boolean; onRetry: () => void };

/** Replaces the offer while a purchase is under way, so that it cannot be made twice. */
export function WaitingView({ outcome, isRetrying, onRetry }: Props): ReactNode {
  const title = t(`paywall.waiting.${outcome}`);
  useAnnouncement(title);
  const doneButton = { title: t('common.done'), onPress: navigateBack };
  const footer =
    outcome === 'pending' ? (
      <ActionBar primary={doneButton} />
    ) : (
      <ActionBar
        primary={{ title: t('common.retry'), isLoading: isRetrying, onPress: onRetry }}
        secondary={doneButton}
      />
    );
  return (
    <Screen
      hasGradient
      header={<Header navigation="close" title={t('paywall.title')} />}
      footer={footer}
    >
      <ScrollContent>
        <EmptyState
          illustration={outcome === 'pending' ? 'mail' : 'shield'}
          title={title}
          message={t(`paywall.outcome.${outcome}`)}
        />
      </ScrollContent>
    </Screen>
  );
}
