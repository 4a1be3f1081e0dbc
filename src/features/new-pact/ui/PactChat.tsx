import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { User } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { DiscardGuard } from '@/shared/ui/DiscardGuard';
import { Screen } from '@/shared/ui/Screen';
import { Column } from '@/shared/ui/Stack';

import { buildChat, type ChatState } from '../model/buildChat';
import { describeCreateError } from '../model/describeCreateError';
import { useCreatePact } from '../model/useCreatePact';
import { AnswerPanel } from './AnswerPanel';
import { ChatHeader } from './ChatHeader';
import { StepInput } from './StepInput';
import { Transcript } from './Transcript';

type Props = { user: User };

export function PactChat({ user }: Props): ReactNode {
  const { haptics } = useAdapters();
  const creation = useCreatePact();
  const [state, setState] = useState<ChatState>({ answers: {} });
  const [editedStepId, setEditedStepId] = useState<string | null>(null);
  const [availableHeight, setAvailableHeight] = useState<number>();
  const chat = buildChat(state, user.plan);
  const editedStep = chat.answeredSteps.find((step) => step.id === editedStepId);

  function updateState(changes: Partial<ChatState>): void {
    Keyboard.dismiss();
    haptics.playEffect('selection');
    creation.reset();
    setEditedStepId(null);
    setState({ ...state, ...changes, answers: { ...state.answers, ...changes.answers } });
  }

  const inputProps = { plan: user.plan, creation, onChange: updateState };
  return (
    <Screen
      header={<ChatHeader stepNumber={chat.answeredSteps.length + 1} stepCount={chat.stepCount} />}
    >
      <Column fill onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}>
        <Transcript
          chat={chat}
          species={user.pet?.species ?? null}
          editedStepId={editedStepId}
          errorText={creation.error && describeCreateError(creation.error)}
          isLocked={creation.isPending}
          onEdit={setEditedStepId}
        />
        <AnswerPanel
          availableHeight={availableHeight}
          editedPrompt={editedStep?.prompts.at(-1)}
          editInput={
            editedStep && <StepInput key={editedStep.id} step={editedStep} {...inputProps} />
          }
          onStopEditing={() => setEditedStepId(null)}
        >
          <StepInput key={chat.currentStep.id} step={chat.currentStep} {...inputProps} />
        </AnswerPanel>
      </Column>
      <DiscardGuard
        hasUnsavedChanges={state.type !== undefined && !creation.isSuccess}
        {...t('newPact.discard', { returnObjects: true })}
      />
      {creation.isSuccess && <Redirect href={`/pact/${creation.data.id}/invite?isNew=true`} />}
    </Screen>
  );
}
