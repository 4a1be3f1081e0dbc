import { useState, type ReactNode } from 'react';

import { SafetySheet } from '@/features/safety/ui/SafetySheet';
import { useUserId } from '@/features/session/model/sessionStore';
import { t } from '@/shared/i18n/i18n';
import { formatTime } from '@/shared/time/format';
import { ChatBubble } from '@/shared/ui/ChatBubble';
import { MessageCard } from '@/shared/ui/MessageCard';
import { Column } from '@/shared/ui/Stack';

import type { HelpReply } from '../api/helpApi';

type Props = { replies: readonly HelpReply[] };

/** The newest reply comes first, so that it arrives in view without a scroll. */
export function ReplyBubbles({ replies }: Props): ReactNode {
  const userId = useUserId();
  const [menuReplyId, setMenuReplyId] = useState<string | null>(null);
  const menuReply = replies.find(({ id }) => id === menuReplyId);
  return (
    <Column gap="md">
      {[...replies].reverse().map(({ id, from, seal, text, createdAt }) =>
        from.id === userId ? (
          <ChatBubble key={id} side="outgoing" text={`${seal} ${text}`.trim()} />
        ) : (
          <MessageCard
            key={id}
            species={from.species}
            caption={t('help.replyCaption', {
              name: from.displayName,
              time: formatTime(createdAt),
            })}
            text={text || t('help.wordlessReply')}
            seal={seal}
            menu={{ hint: t('help.replyMenuHint'), onOpen: () => setMenuReplyId(id) }}
          />
        ),
      )}
      {menuReply && (
        <SafetySheet
          person={menuReply.from}
          subject={{ kind: 'helpReply', helpReplyId: menuReply.id }}
          onClose={() => setMenuReplyId(null)}
        />
      )}
    </Column>
  );
}
