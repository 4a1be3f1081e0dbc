import type { ReactNode } from 'react';

import { EmphasisText } from '@/shared/ui/EmphasisText';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = {
  title: string;
  message: string;
  /** The part of `message` that is set in bold. */
  emphasis?: string;
  align?: 'center';
};

/** The title and explanation of one step of sign-in or onboarding. */
export function StepHeading({ title, message, emphasis = '', align }: Props): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="display" role="heading" align={align}>
        {title}
      </Text>
      <EmphasisText
        variant="paragraph"
        tone="neutral"
        align={align}
        text={message}
        emphasis={emphasis}
      />
    </Column>
  );
}
