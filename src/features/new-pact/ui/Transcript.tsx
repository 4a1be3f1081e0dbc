import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Species } from '@/shared/art/pet/types';
import { GUTTER, space } from '@/shared/theme/metrics';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { ChatBubble } from '@/shared/ui/ChatBubble';
import { ChatRun } from '@/shared/ui/ChatRun';
import { Column } from '@/shared/ui/Stack';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

import type { Chat } from '../model/buildChat';
import { AnswerBubble } from './AnswerBubble';
import { DraftCard } from './DraftCard';

type Props = {
  chat: Chat;
  species: Species | null;
  editedStepId: string | null;
  /** The pet's last message, after a failed attempt to create the pact. */
  errorText: string | null;
  /** Stops answers from being edited. */
  isLocked: boolean;
  onEdit: (stepId: string) => void;
};

export function Transcript({
  chat: { answeredSteps, currentStep },
  species,
  editedStepId,
  errorText,
  isLocked,
  onEdit,
}: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const isTextLarge = useIsTextLarge();
  useAnnouncement(errorText ?? currentStep.prompts.join(' '));

  // Runs when a message arrives, and when the panel or the keyboard changes the visible height.
  function scrollToLatest(): void {
    if (editedStepId === null) scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      onContentSizeChange={scrollToLatest}
      onLayout={scrollToLatest}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {[...answeredSteps, currentStep].map((step) => (
        <Column key={step.id} gap="sm">
          <ChatRun species={species}>
            {step.prompts.map((prompt) => (
              <ChatBubble key={prompt} side="incoming" text={prompt} />
            ))}
            {step.kind === 'suggestion' && !isTextLarge && <DraftCard draft={step.draft} />}
          </ChatRun>
          {step.kind === 'suggestion' && isTextLarge && <DraftCard draft={step.draft} />}
          {step.kind === 'confirm' && <DraftCard draft={step.draft} isFinal />}
          {step.answerText !== undefined && (
            <AnswerBubble
              text={step.answerText}
              isEditing={step.id === editedStepId}
              hasHint={step === answeredSteps.at(-1)}
              isDisabled={isLocked}
              onPress={() => onEdit(step.id)}
            />
          )}
        </Column>
      ))}
      {errorText && (
        <ChatRun species={species}>
          <ChatBubble side="incoming" text={errorText} />
        </ChatRun>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: GUTTER, paddingVertical: space.md },
});
