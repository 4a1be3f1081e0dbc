import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SafetySheet } from '@/features/safety/ui/SafetySheet';
import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import type { Cheer } from '@/shared/api/types';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { ChatBubble } from '@/shared/ui/ChatBubble';
import { MessageCard } from '@/shared/ui/MessageCard';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { useSentReplies } from '../model/useSentReplies';

type Props = { messages: readonly Cheer[]; missCount: number };

const PET_SEAL = '💛';

function getTitle(messages: readonly Cheer[], petName: string): string {
  const [sender, otherSender] = new Map(messages.map(({ from }) => [from.id, from])).values();
  if (!sender) return t('missedDay.petTitle', { name: petName });
  if (otherSender) return t('missedDay.friendsTitle');
  return t('missedDay.friendTitle', { name: sender.displayName });
}

/** The pet, the title and the friends' messages. Without a message, the pet speaks. */
export function MissMessages({ messages, missCount }: Props): ReactNode {
  const pet = useCurrentUser().data?.pet;
  const replies = useSentReplies();
  const isTextLarge = useIsTextLarge();
  const [menuMessageId, setMenuMessageId] = useState<string | null>(null);
  const menuMessage = messages.find(({ id }) => id === menuMessageId);
  if (!pet) return null;

  return (
    <>
      <Column gap="xs" style={styles.hero}>
        <AnimatedPet species={pet.species} size={152} reactionKey={messages.length} />
        <Text variant="display" align="center" role="heading" style={!isTextLarge && styles.title}>
          {getTitle(messages, pet.name)}
        </Text>
      </Column>
      {messages.length === 0 && (
        <MessageCard
          species={pet.species}
          caption={pet.name}
          text={t('missedDay.petMessage', { count: missCount })}
          seal={PET_SEAL}
        />
      )}
      {messages.map(({ id, from, text, seal }) => (
        <MessageCard
          key={id}
          species={from.species}
          caption={from.displayName}
          text={text || t('missedDay.wordlessMessage')}
          seal={seal}
          menu={{ hint: t('missedDay.messageMenuHint'), onOpen: () => setMenuMessageId(id) }}
        />
      ))}
      {replies.map(({ id, text, seal }) => (
        <ChatBubble key={id} side="outgoing" text={`${seal} ${text}`.trim()} />
      ))}
      {menuMessage && (
        <SafetySheet
          person={menuMessage.from}
          subject={{ kind: 'cheer', cheerId: menuMessage.id }}
          onClose={() => setMenuMessageId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: space.xl, paddingBottom: space.xs },
  title: { maxWidth: 250 },
});
