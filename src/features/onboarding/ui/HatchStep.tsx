import type { ReactNode } from 'react';

import { cacheCurrentUser } from '@/features/session/model/useCurrentUser';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { HatchingEgg } from '@/shared/art/pet/HatchingEgg';
import { t } from '@/shared/i18n/i18n';
import { Touchable } from '@/shared/ui/Touchable';

import type { OnboardingDraft } from '../model/onboardingDraft';
import { useSaveProfile } from '../model/useSaveProfile';
import { HatchStage } from './HatchStage';
import { StepScreen } from './StepScreen';

type Props = { draft: OnboardingDraft };

export function HatchStep({ draft }: Props): ReactNode {
  const { haptics } = useAdapters();
  const { mutate: saveProfile, data: savedUser, error, isPending, isSuccess } = useSaveProfile();
  const isStarted = isPending || isSuccess;
  const { species, petName } = draft;

  function startHatching(): void {
    haptics.playEffect('stamp');
    saveProfile(draft);
  }

  // Caching the user opens the next step, so it waits for the end of the animation.
  function finishHatching(): void {
    haptics.playEffect('success');
    if (savedUser) cacheCurrentUser(savedUser);
  }

  return (
    <StepScreen
      step="hatch"
      isFinal={isStarted}
      error={error}
      action={{
        title: t('onboarding.hatch.submit', { petName }),
        isLoading: isStarted,
        onPress: startHatching,
      }}
    >
      <HatchStage
        title={t(isSuccess ? 'onboarding.hatch.hatchingTitle' : 'onboarding.hatch.title')}
        message={t('onboarding.hatch.message', { petName })}
        renderArt={(size) => (
          <Touchable
            label={t('onboarding.hatch.eggLabel')}
            disabled={isStarted}
            onPress={startHatching}
          >
            <HatchingEgg
              species={species}
              size={size}
              isHatching={isSuccess}
              onHatched={finishHatching}
            />
          </Touchable>
        )}
      />
    </StepScreen>
  );
}
