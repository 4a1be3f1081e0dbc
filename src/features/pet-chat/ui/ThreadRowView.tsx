import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import { PostcardView } from '@/features/postcards/ui/PostcardView';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { formatRelativeDate } from '@/shared/time/format';
import { ChatBubble } from '@/shared/ui/ChatBubble';
import { ChatRun } from '@/shared/ui/ChatRun';
import { Pill } from '@/shared/ui/Pill';

import type { ThreadRow } from '../model/threadRows';
import { useConversation } from '../model/useConversation';
import { MessageRuns } from './MessageRuns';

function EarlierChat({ chat }: { chat: Schemas['PetChat'] }): ReactNode {
  return <MessageRuns messages={useConversation(chat).messages} />;
}

type Props = { row: ThreadRow; now: Date };

export const ThreadRowView = memo(function ThreadRowView({ row, now }: Props): ReactNode {
  const { species } = usePetIdentity();
  if (row.type === 'chat') return <EarlierChat chat={row.chat} />;
  if (row.type === 'date') {
    return (
      <View accessible role="heading" style={styles.date}>
        <Pill text={formatRelativeDate(row.date, now)} />
      </View>
    );
  }
  return (
    <ChatRun species={species}>
      <ChatBubble side="incoming" text={t('petChat.postcardLine')} />
      <PostcardView postcard={row.postcard} isCompact />
    </ChatRun>
  );
});

const styles = StyleSheet.create({
  date: { alignItems: 'center', paddingTop: space.md },
});
