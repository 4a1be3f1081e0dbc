import type { ReactNode } from 'react';

import { StepHeading } from '@/features/session/ui/StepHeading';
import { Column } from '@/shared/ui/Stack';

type Props = { title: string; message: string };

/** The centred heading of a gift or a postcard. Screen readers announce it when it changes. */
export function MomentHeading({ title, message }: Props): ReactNode {
  return (
    <Column aria-live="polite">
      <StepHeading title={title} message={message} align="center" />
    </Column>
  );
}
