import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import { t } from '@/shared/i18n/i18n';
import { ChatBubble } from '@/shared/ui/ChatBubble';
import { ChatRun } from '@/shared/ui/ChatRun';
import { Column } from '@/shared/ui/Stack';

import { groupRuns, type Message } from '../model/buildConversation';
import { TypingIndicator } from './TypingIndicator';

type Props = { messages: Message[]; isTyping?: boolean };

export function MessageRuns({ messages, isTyping = false }: Props): ReactNode {
  const { petName, species } = usePetIdentity();
  const runs = groupRuns(messages);
  if (isTyping && runs.at(-1)?.side !== 'incoming') runs.push({ side: 'incoming', texts: [] });

  return (
    <Column gap="md">
      {runs.map(({ side, texts }, runIndex) => {
        const bubbles = texts.map((text) => <ChatBubble key={text} side={side} text={text} />);
        return side === 'outgoing' ? (
          <View
            key={runIndex}
            accessible
            aria-label={t('petChat.replyLabel', { text: texts.join(' ') })}
            style={styles.outgoing}
          >
            {bubbles}
          </View>
        ) : (
          <ChatRun key={runIndex} species={species}>
            {bubbles}
            {isTyping && runIndex === runs.length - 1 && <TypingIndicator petName={petName} />}
          </ChatRun>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  outgoing: { paddingLeft: 64 },
});
