import type { ReactNode } from 'react';

import { PetNameField } from '@/features/pet/ui/PetNameField';
import { StepHeading } from '@/features/session/ui/StepHeading';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import { t } from '@/shared/i18n/i18n';
import { Chip } from '@/shared/ui/Chip';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { updateDraft, type OnboardingDraft } from '../model/onboardingDraft';
import { useDraftNameForm } from '../model/useDraftNameForm';
import { OptionalArt } from './OptionalArt';
import { StepScreen } from './StepScreen';

type Props = { draft: OnboardingDraft };

export function PetNameStep({ draft: { species, petName } }: Props): ReactNode {
  const { control, handleSubmit, setValue } = useDraftNameForm('petName', petName);
  const submitName = handleSubmit(({ name }) =>
    updateDraft({ petName: name.trim(), step: 'hatch' }),
  );
  const suggestions = t(`onboarding.petName.suggestions.${species}`, { returnObjects: true });

  return (
    <StepScreen step="petName" action={{ title: t('common.continue'), onPress: submitName }}>
      <StepHeading
        title={t(`onboarding.petName.title.${species}`)}
        message={t('onboarding.petName.message')}
      />
      <PetNameField control={control} onSubmit={submitName} />
      <Column gap="sm">
        <Text tone="neutral">{t('onboarding.petName.suggestionsTitle')}</Text>
        <Row wrap role="radiogroup" aria-label={t('onboarding.petName.suggestionsTitle')}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              role="radio"
              text={suggestion}
              isSelected={suggestion === petName}
              onPress={() => setValue('name', suggestion, { shouldValidate: true })}
            />
          ))}
        </Row>
      </Column>
      <OptionalArt>
        <AnimatedPet species={species} size={180} expression={petName ? 'happy' : 'idle'} />
      </OptionalArt>
    </StepScreen>
  );
}
