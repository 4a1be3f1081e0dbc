import type { ReactNode } from 'react';

import { HelpShortcut } from '@/features/help/ui/HelpShortcut';
import { canAskForHelp } from '@/features/pact-types/quit/canAskForHelp';
import { PactCard } from '@/features/pacts/ui/PactCard';
import type { Pact } from '@/shared/api/types';

type Props = { pact: Pact; now: Date };

export function HomePactCard({ pact, now }: Props): ReactNode {
  const card = <PactCard pact={pact} now={now} />;
  return canAskForHelp(pact) ? <HelpShortcut pact={pact}>{card}</HelpShortcut> : card;
}
