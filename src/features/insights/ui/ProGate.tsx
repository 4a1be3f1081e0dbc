import { useEffect, type ReactNode } from 'react';

import { openPaywall } from '@/features/billing/model/openPaywall';
import { useIsPro } from '@/features/billing/model/useIsPro';
import { invalidateCurrentUser, useCurrentUser } from '@/features/session/model/useCurrentUser';
import { t } from '@/shared/i18n/i18n';
import { EmptyState } from '@/shared/ui/EmptyState';
import { QueryFallback } from '@/shared/ui/QueryFallback';

const BENEFITS_BY_LOCK = { month: 'reports', year: 'reports', moodClues: 'moodClues' } as const;

type Props = {
  lock: keyof typeof BENEFITS_BY_LOCK;
  /** Shown while the user's plan loads. */
  skeleton: ReactNode;
  /** True when the server has refused the content for lack of Pro. */
  isRefused?: boolean;
  children: ReactNode;
};

/** Replaces a screen's content with an offer of Pro, after a direct link or a lapse. */
export function ProGate({ lock, skeleton, isRefused, children }: Props): ReactNode {
  const userQuery = useCurrentUser();
  const isPro = useIsPro();

  // Otherwise the Paywall would read the outdated plan, and say that the user has Pro.
  useEffect(() => {
    if (isRefused) void invalidateCurrentUser();
  }, [isRefused]);

  if (!userQuery.data) return <QueryFallback query={userQuery} skeleton={skeleton} />;
  if (isPro && !isRefused) return children;
  return (
    <EmptyState
      illustration="lock"
      title={t(`reports.locks.${lock}.title`)}
      message={t(`reports.locks.${lock}.message`)}
      action={{
        title: t('reports.locks.action'),
        onPress: () => openPaywall(BENEFITS_BY_LOCK[lock]),
      }}
    />
  );
}
