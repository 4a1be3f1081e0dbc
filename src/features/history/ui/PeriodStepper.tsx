import type { ReactNode } from 'react';

import { IconButton } from '@/shared/ui/IconButton';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

type Step = { label: string; isDisabled?: boolean; onPress: () => void };

type Props = { title: string; previous: Step; next: Step };

/** Names a week or a year between the buttons that lead to its neighbours. */
export function PeriodStepper({ title, previous, next }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <Row>
      <IconButton icon="chevron-back" variant="muted" {...previous} />
      <Column fill>
        <Text variant="label" role="heading" align="center" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </Column>
      <IconButton icon="chevron-forward" variant="muted" {...next} />
    </Row>
  );
}
