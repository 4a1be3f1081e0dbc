import { useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { GUTTER, space } from '@/shared/theme/metrics';
import { toDateString } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';
import { BottomPanel } from '@/shared/ui/BottomPanel';
import { Notice } from '@/shared/ui/Notice';
import { Text } from '@/shared/ui/Text';

import type { ThreadRow } from '../model/threadRows';
import { useConversation } from '../model/useConversation';
import type { Thread } from '../model/useThread';
import { useTypedMessages } from '../model/useTypedMessages';
import { MessageRuns } from './MessageRuns';
import { ReplyChoices } from './ReplyChoices';
import { ThreadRowView } from './ThreadRowView';
import { ThreadStart } from './ThreadStart';

type Props = Omit<Thread, 'latestChat'> & { latestChat: Schemas['PetChat'] };

/** Mount one per `latestChat`, which is the only chat that takes replies. */
export function ChatThread({ query, rows, latestChat }: Props): ReactNode {
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const now = useNow();
  const { petName } = usePetIdentity();
  const { messages, openTurn } = useConversation(latestChat);
  const { visibleMessages, isTyping } = useTypedMessages(messages);
  const isToday = latestChat.date >= toDateString(now);

  function loadNextPage(): void {
    if (query.hasNextPage && query.fetchStatus === 'idle' && !query.isError)
      void query.fetchNextPage();
  }

  function renderPanel(): ReactNode {
    if (isTyping) return null;
    // An earlier chat takes no reply, or its mood question would overwrite that day's mood.
    if (isToday && openTurn)
      return <ReplyChoices chat={latestChat} turn={openTurn} onReply={scrollToLatest} />;
    if (isToday) {
      return (
        <Text tone="neutral" align="center">
          {t('petChat.finished', { pet: petName })}
        </Text>
      );
    }
    if (query.isFetching) return null;
    return (
      <Notice
        icon="cloud-offline-outline"
        text={t('petChat.notLoaded', { pet: petName })}
        action={{ title: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }

  function scrollToLatest(): void {
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        tabIndex={0}
        data={rows}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.key === latestChat.id ? (
              <MessageRuns messages={visibleMessages} isTyping={isTyping} />
            ) : (
              <ThreadRowView row={row} now={now} />
            )}
          </View>
        )}
        ListFooterComponent={<ThreadStart query={query} />}
        onEndReached={loadNextPage}
        initialNumToRender={6}
        windowSize={7}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      <BottomPanel>
        <View style={[styles.panel, openTurn && styles.panelWithChoices]}>{renderPanel()}</View>
      </BottomPanel>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: space.md },
  row: { paddingTop: space.md },
  panel: { minHeight: 44, justifyContent: 'center', gap: space.sm },
  // The height of two choices, reserved so that the thread does not jump when they appear.
  panelWithChoices: { minHeight: 112 },
});
