import { useState, type ReactNode } from 'react';

import { PlacePickerSheet } from '@/features/places/ui/PlacePickerSheet';
import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { Column } from '@/shared/ui/Stack';

import { OptionCard } from '../setup/OptionCard';
import type { AnswerInputProps } from '../setup/PactSetup';
import { TextAnswerForm } from '../setup/TextAnswerForm';

type Props = AnswerInputProps<'ontime'>;

export function PlaceNameInput({ draft, onAnswer }: Props): ReactNode {
  return (
    <TextAnswerForm
      strings={t('newPact.ontime.place', { returnObjects: true })}
      characterLimit={LIMITS.placeNameLength}
      initialText={draft.habit.placeName}
      onSubmit={(placeName) => onAnswer({ habit: { placeName } })}
    />
  );
}

export function PlacePinInput({ draft, onAnswer }: Props): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Column gap="sm">
      <OptionCard
        icon="location"
        tone="teal"
        {...t('newPact.ontime.pinNow', { returnObjects: true })}
        onPress={() => setIsPickerOpen(true)}
      />
      <OptionCard
        icon="time"
        tone="neutral"
        {...t('newPact.ontime.pinLater', { returnObjects: true })}
        onPress={() => onAnswer({ placePin: undefined })}
      />
      {isPickerOpen && (
        <PlacePickerSheet
          placeName={draft.habit.placeName}
          initialValue={draft.placePin}
          onConfirm={(placePin) => onAnswer({ placePin })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

export function ManualArrivalInput({ onAnswer }: Props): ReactNode {
  return (
    <Column gap="sm">
      <OptionCard
        icon="hand-left"
        tone="warning"
        {...t('newPact.ontime.manualAllowed', { returnObjects: true })}
        onPress={() => onAnswer({ habit: { allowManualArrival: true } })}
      />
      <OptionCard
        icon="navigate"
        tone="teal"
        {...t('newPact.ontime.manualRefused', { returnObjects: true })}
        onPress={() => onAnswer({ habit: { allowManualArrival: false } })}
      />
    </Column>
  );
}
