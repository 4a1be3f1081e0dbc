import type { ReactNode } from 'react';

import { HelpShortcut } from '@/features/help/ui/HelpShortcut';

import type { CardFrameProps } from '../PactTypeDefinition';
import { canAskForHelp } from './canAskForHelp';

export function QuitCardFrame({ pact, children }: CardFrameProps): ReactNode {
  return canAskForHelp(pact) ? <HelpShortcut pact={pact}>{children}</HelpShortcut> : children;
}
