import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { completeOnboarding } from '@/features/session/model/sessionStore';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Schemas } from '@/shared/api/types';
import { Confetti } from '@/shared/art/Confetti';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import { t } from '@/shared/i18n/i18n';

import { HatchStage } from './HatchStage';
import { StepScreen } from './StepScreen';

type Props = { displayName: string; pet: Schemas['Pet'] };

export function HatchedStep({ displayName, pet }: Props): ReactNode {
  const { secureStorage } = useAdapters();
  const completion = useMutation({ mutationFn: () => completeOnboarding(secureStorage) });

  return (
    <StepScreen
      step="hatch"
      isFinal
      action={{
        title: t('onboarding.hatched.submit'),
        isLoading: completion.isPending,
        onPress: () => completion.mutate(),
      }}
    >
      <HatchStage
        title={t('onboarding.hatched.title', { petName: pet.name })}
        message={t('onboarding.hatched.message', { displayName })}
        renderArt={(size) => (
          <AnimatedPet
            species={pet.species}
            size={size}
            expression="happy"
            accessibilityLabel={pet.name}
          />
        )}
      />
      <Confetti />
    </StepScreen>
  );
}
