import { memo, type ReactNode } from 'react';

import { getPactType } from '@/features/pact-types/pactTypes';
import { PactCard } from '@/features/pacts/ui/PactCard';
import type { Pact } from '@/shared/api/types';

type Props = { pact: Pact; now: Date };

export const HomePactCard = memo(function HomePactCard({ pact, now }: Props): ReactNode {
  const { CardFrame } = getPactType(pact.terms.habit.type);
  const card = <PactCard pact={pact} now={now} />;
  return CardFrame ? <CardFrame pact={pact}>{card}</CardFrame> : card;
});
