import type { ReactNode } from 'react';

import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { useRoutePact } from './model/useRoutePact';
import { DayGridSkeleton } from './ui/GridSkeleton';
import { PactDetailView } from './ui/PactDetailView';
import { PactFallbackScreen } from './ui/PactFallbackScreen';

function PactDetailSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <Skeleton height={25} width="55%" />
      <Skeleton height={35} width="70%" />
      <Skeleton height={170} />
      <DayGridSkeleton memberCount={4} />
    </Column>
  );
}

export function PactDetailScreen(): ReactNode {
  const routePact = useRoutePact();
  const { pact, detail, query } = routePact;
  if (!pact) return <PactFallbackScreen routePact={routePact} skeleton={<PactDetailSkeleton />} />;
  return <PactDetailView key={pact.id} pact={pact} detail={detail} detailQuery={query} />;
}
