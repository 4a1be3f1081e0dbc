import type { ReactNode } from 'react';

import type { Poll } from '@/features/polls/model/poll';
import { useUserId } from '@/features/session/model/sessionStore';
import { t } from '@/shared/i18n/i18n';
import { getPersonName } from '@/shared/text/getPersonName';
import { ChatBubble } from '@/shared/ui/ChatBubble';
import { ChatRun } from '@/shared/ui/ChatRun';
import { Notice } from '@/shared/ui/Notice';
import { Text } from '@/shared/ui/Text';

type Props = { poll: Poll };

export function PollReason({ poll: { openedBy, reason } }: Props): ReactNode {
  const userId = useUserId();
  if (!openedBy || reason === null) {
    return <Notice icon="chatbubble-outline" text={t('votes.unknownOpener')} />;
  }
  return (
    <ChatRun species={openedBy.species}>
      <Text variant="captionStrong" tone="neutral">
        {t('votes.reason', { name: getPersonName(openedBy, userId) })}
      </Text>
      <ChatBubble text={reason} side="incoming" />
    </ChatRun>
  );
}
