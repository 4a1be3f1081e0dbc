import type { ReactNode } from 'react';

import { PactTypePill } from '@/features/pacts/ui/PactTypePill';
import { getPollBadge, type Poll } from '@/features/polls/model/poll';
import { Pill } from '@/shared/ui/Pill';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

type Props = { poll: Poll; now: Date; title: string; message: string };

export function PollHeading({ poll, now, title, message }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <Column gap="sm">
      <Row wrap>
        <PactTypePill type={poll.pact.habit.type} text={poll.pact.title} />
        <Pill {...getPollBadge(poll, now)} />
      </Row>
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text tone="neutral">{message}</Text>
    </Column>
  );
}
