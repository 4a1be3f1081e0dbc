import type { ReactNode } from 'react';

import { canStartRound } from '@/features/pacts/model/canStartRound';
import { usePactActionButton } from '@/features/pacts/model/usePactActionButton';
import { LIMITS } from '@/shared/api/limits.gen';
import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { useNow } from '@/shared/time/useNow';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { getOpenPactButton } from './model/getOpenPactButton';
import { isParticipating } from './model/pactPredicates';
import { useRoutePact } from './model/useRoutePact';
import { useStartRound } from './model/useStartRound';
import { OwnerOnlyState } from './ui/OwnerOnlyState';
import { PactFallbackScreen } from './ui/PactFallbackScreen';
import { StartRoundForm } from './ui/StartRoundForm';

function StartRoundSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <Skeleton height={44} width="75%" />
      <Skeleton height={86} />
      <Skeleton height={130} />
    </Column>
  );
}

/** Says why no round can start. */
function StartRoundRefusal({ pact }: { pact: Pact }): ReactNode {
  const getActionButton = usePactActionButton(pact);
  if (!pact.isOwner) return <OwnerOnlyState pact={pact} />;
  if (isParticipating(pact) && pact.memberCount < LIMITS.minMembers) {
    return (
      <EmptyState
        illustration="friends"
        title={t('pactDetail.start.needsFriendTitle')}
        message={t('errors.not_enough_members')}
        action={getActionButton('invite')}
      />
    );
  }
  return (
    <EmptyState
      illustration="calendar"
      title={t('pactDetail.start.unavailableTitle')}
      message={t(isParticipating(pact) ? 'errors.round_in_progress' : 'errors.pact_ended')}
      action={getOpenPactButton(pact.id)}
    />
  );
}

function StartRoundView({ pact, requestCount }: { pact: Pact; requestCount: number }): ReactNode {
  const mutation = useStartRound(pact.id);
  const canStart = canStartRound(pact, useNow());
  // The new round arrives before the screen closes, and must not read as a refusal.
  const isStarting = mutation.isPending || mutation.isSuccess;
  const header = <Header navigation="close" title={t('pacts.action.startRound')} />;

  if (canStart || isStarting) {
    return (
      <StartRoundForm
        header={header}
        pact={pact}
        requestCount={requestCount}
        isStarting={isStarting}
        onStart={mutation.mutate}
      />
    );
  }
  return (
    <Screen header={header}>
      <ScrollContent>
        <StartRoundRefusal pact={pact} />
      </ScrollContent>
    </Screen>
  );
}

export function StartRoundScreen(): ReactNode {
  const routePact = useRoutePact();
  const { pact, detail } = routePact;
  if (!pact) return <PactFallbackScreen routePact={routePact} skeleton={<StartRoundSkeleton />} />;
  return <StartRoundView pact={pact} requestCount={detail?.joinRequests.length ?? 0} />;
}
