import type { ReactNode } from 'react';

import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { onboardingDraftStore } from './model/onboardingDraft';
import { DisplayNameStep } from './ui/DisplayNameStep';
import { HatchedStep } from './ui/HatchedStep';
import { HatchStep } from './ui/HatchStep';
import { PetNameStep } from './ui/PetNameStep';
import { SpeciesStep } from './ui/SpeciesStep';
import { SwitchAccount } from './ui/SwitchAccount';

function StepSkeleton(): ReactNode {
  return (
    <Column gap="lg">
      <Skeleton height={36} width="80%" />
      <Skeleton height={22} width="60%" />
      <Skeleton height={52} />
    </Column>
  );
}

export function OnboardingScreen(): ReactNode {
  const query = useCurrentUser();
  const draft = onboardingDraftStore.useValue();
  const user = query.data;

  if (!user) {
    return (
      <Screen hasGradient hidesOfflineBanner header={<Header navigation="none" />}>
        <ScrollContent>
          <QueryFallback query={query} skeleton={<StepSkeleton />} />
          <SwitchAccount email={null} />
        </ScrollContent>
      </Screen>
    );
  }

  // The account decides before the draft, so a pet hatched on another device is not overwritten.
  if (user.displayName !== null && user.pet !== null) {
    return <HatchedStep displayName={user.displayName} pet={user.pet} />;
  }

  switch (draft.step) {
    case 'displayName':
      return <DisplayNameStep draft={draft} user={user} />;
    case 'species':
      return <SpeciesStep draft={draft} />;
    case 'petName':
      return <PetNameStep draft={draft} />;
    case 'hatch':
      return <HatchStep draft={draft} />;
  }
}
