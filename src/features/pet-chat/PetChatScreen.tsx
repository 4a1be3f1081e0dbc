import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/typography';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { useThread } from './model/useThread';
import { ChatThread } from './ui/ChatThread';
import { ThreadSkeleton } from './ui/ThreadSkeleton';

export function PetChatScreen(): ReactNode {
  const { petName, species } = usePetIdentity();
  const { query, rows, latestChat } = useThread();
  const title = (
    <Row>
      <PetAvatar species={species} size={32} />
      <Text
        variant="heading"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.name}
      >
        {petName}
      </Text>
    </Row>
  );
  return (
    <Screen header={<Header title={title} />}>
      {latestChat ? (
        <ChatThread key={latestChat.id} query={query} rows={rows} latestChat={latestChat} />
      ) : (
        <ScrollContent contentContainerStyle={styles.fallback}>
          <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  // The thread grows upwards from the bottom, so its skeleton starts there too.
  fallback: { justifyContent: 'flex-end' },
});
